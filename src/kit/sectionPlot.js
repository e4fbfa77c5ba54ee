import { decimal } from '../utilities/format';

export const PLOT_INK = { text: '#342E37', grid: '#DDDDDD', outline: '#E41366', fill: '#FBDCE8' };

const X_STEPS_MM = [10, 20, 25, 50, 100];

const multiples = (step, end) => Array.from({ length: Math.floor(end / step + 1e-9) + 1 }, (_, i) => i * step);

/**
 * The mid-height section as shapes in a box of the given size, Y down. The screen and both PDF writers draw these.
 * A line is [x1, y1, x2, y2, colour]; a label's y is its baseline.
 */
export function sectionPlot(section, { widthMm, maxThkMm }, { width, height, fontSize }) {
    const left = 2.4 * fontSize;
    const right = width - 1.4 * fontSize;
    const top = 2.2 * fontSize;
    const bottom = height - 3.2 * fontSize;
    const topMm = Math.ceil(maxThkMm);
    const x = (along) => left + ((right - left) * along) / widthMm;
    const y = (thickness) => bottom - ((bottom - top) * thickness) / topMm;

    const xStep = X_STEPS_MM.find((step) => x(step) - left >= 3.2 * fontSize) ?? widthMm;
    // The far edge always gets its own figure, so a tick that would crowd it is left out.
    const xTicks = [...multiples(xStep, widthMm).filter((at) => right - x(at) >= 2.8 * fontSize), widthMm];
    const yTicks = multiples(bottom - y(1) >= 1.1 * fontSize ? 1 : topMm, topMm);
    const label = (text, labelX, labelY, align) => ({ text, x: labelX, y: labelY, align });

    return {
        width,
        height,
        fontSize,
        outline: [[x(0), bottom], ...section.map(([along, t]) => [x(along), y(t)]), [x(widthMm), bottom]],
        lines: [
            ...yTicks.map((at) => [left, y(at), right, y(at), PLOT_INK.grid]),
            ...xTicks.map((at) => [x(at), bottom, x(at), bottom + 0.35 * fontSize, PLOT_INK.text]),
            [left, top, left, bottom, PLOT_INK.text],
            [left, bottom, right, bottom, PLOT_INK.text],
        ],
        labels: [
            ...xTicks.map((at) => label(decimal(at), x(at), bottom + 1.4 * fontSize, 'center')),
            ...yTicks.map((at) => label(decimal(at), left - 0.5 * fontSize, y(at) + 0.35 * fontSize, 'right')),
            label('Thickness (mm)', 0.5 * fontSize, 1.2 * fontSize, 'left'),
            label('Width (mm)', (left + right) / 2, height - 0.5 * fontSize, 'center'),
        ],
    };
}

const ANCHORS = { left: 'start', center: 'middle', right: 'end' };

export function plotSvg({ width, height, fontSize, outline, lines, labels }, fontFamily) {
    const points = outline.map(([x, y]) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
    const font = `font-family="${fontFamily}" font-size="${fontSize}" fill="${PLOT_INK.text}"`;
    return [
        `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">`,
        ...lines.map(([x1, y1, x2, y2, ink]) => `<line x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}" stroke="${ink}"/>`),
        `<polygon points="${points}" fill="${PLOT_INK.fill}" stroke="${PLOT_INK.outline}" stroke-linejoin="round"/>`,
        ...labels.map(
            ({ text, x, y, align }) => `<text x="${x}" y="${y}" text-anchor="${ANCHORS[align]}" ${font}>${text}</text>`,
        ),
        '</svg>',
    ].join('');
}
