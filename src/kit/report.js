import { COUPON, couponSteps } from '../engine/coupon';
import { boxSize, decimal, mm } from '../utilities/format';
import { modelFacts } from './facts';
import { GUIDANCE } from './guidance';
import { sectionPlot } from './sectionPlot';

/** A4, in points. */
export const PAGE = { width: 595, height: 842, margin: 48 };

const PLOT_BOX = { width: PAGE.width - 2 * PAGE.margin, height: 170, fontSize: 9 };

/**
 * What the PDF says, apart from how it is drawn: two pages of blocks. A block is one of `title`, `name` (the user's
 * text), `heading`, `text`, `rows` (with an optional `head`) or `plot`.
 */
export function reportPages({ name, params }, stats, section) {
    const couponBox = { x: COUPON.steps * COUPON.stepMm, y: COUPON.heightMm, z: params.maxThkMm };
    return [
        [
            { title: 'Lithophane report' },
            { name },
            { heading: 'Dimensions and settings' },
            { rows: modelFacts(params, stats) },
            { heading: 'Section at mid-height' },
            { plot: sectionPlot(section, params, PLOT_BOX) },
            { text: GUIDANCE[0].paragraphs.join(' ') },
        ],
        [
            { title: 'Thickness coupon' },
            { text: `One solid of ${COUPON.steps} steps, each ${mm(COUPON.stepMm)} wide: ${boxSize(couponBox)}.` },
            {
                head: ['Step', 'Position along X (mm)', 'Thickness (mm)'],
                rows: couponSteps(params).map(({ step, fromMm, toMm, thicknessMm }) => [
                    String(step),
                    `${fromMm}–${toMm}`,
                    decimal(thicknessMm, 4),
                ]),
            },
            { heading: 'Before you print' },
            { text: 'These values describe geometry only, not measured light transmission.' },
            { text: 'No print was performed. Print the coupon first, and judge it under the light that you will use.' },
        ],
    ];
}
