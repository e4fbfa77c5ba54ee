import { decimal } from '../utilities/format';
import { INK } from './drawing';
import { widthLabel } from './facts';

const X_STEPS_MM = [10, 20, 25, 50, 100];

const multiples = (step, end) => Array.from({ length: Math.floor(end / step + 1e-9) + 1 }, (_, i) => i * step);

/**
 * The mid-height section as a drawing of the given size, for the screen and the report.
 * While `isWidthRefused`, that axis has no figures.
 */
export function sectionPlot(section, params, { width, height, fontSize, isWidthRefused }) {
    const { widthMm, maxThkMm } = params;
    const left = 2.4 * fontSize;
    const right = width - 1.4 * fontSize;
    const top = 2.2 * fontSize;
    const bottom = height - 3.2 * fontSize;
    const topMm = Math.ceil(maxThkMm);
    const x = (along) => left + ((right - left) * along) / widthMm;
    const y = (thickness) => bottom - ((bottom - top) * thickness) / topMm;

    const xStep = X_STEPS_MM.find((step) => x(step) - left >= 3.2 * fontSize) ?? widthMm;
    // The far edge always gets its own figure, so a tick that would crowd it is left out.
    const innerTicks = multiples(xStep, widthMm).filter((at) => right - x(at) >= 2.8 * fontSize);
    const xTicks = isWidthRefused ? [] : [...innerTicks, widthMm];
    const yTicks = multiples(bottom - y(1) >= 1.1 * fontSize ? 1 : topMm, topMm);
    const label = (text, labelX, labelY, align) => ({ text, x: labelX, y: labelY, size: fontSize, align });

    return {
        width,
        height,
        outline: [[x(0), bottom], ...section.map(([along, t]) => [x(along), y(t)]), [x(widthMm), bottom]],
        lines: [
            ...yTicks.map((at) => [left, y(at), right, y(at), INK.rule]),
            ...xTicks.map((at) => [x(at), bottom, x(at), bottom + 0.35 * fontSize, INK.text]),
            [left, top, left, bottom, INK.text],
            [left, bottom, right, bottom, INK.text],
        ],
        labels: [
            ...xTicks.map((at) => label(decimal(at), x(at), bottom + 1.4 * fontSize, 'center')),
            ...yTicks.map((at) => label(decimal(at), left - 0.5 * fontSize, y(at) + 0.35 * fontSize, 'right')),
            label('Thickness (mm)', 0.5 * fontSize, 1.2 * fontSize, 'left'),
            label(`${widthLabel(params)} (mm)`, (left + right) / 2, height - 0.5 * fontSize, 'center'),
        ],
    };
}
