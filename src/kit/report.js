import { COUPON, couponSteps } from '../engine/coupon';
import { boxSize, decimal } from '../utilities/format';
import { modelFacts } from './facts';
import { COUPON_PURPOSE, READING_THE_COUPON, UNITS_AND_AXES } from './guidance';
import { sectionPlot } from './sectionPlot';
import { COLUMN_WIDTH, heading, paragraph, table, title, TYPE } from './typesetting';

const PLOT_BOX = { width: COLUMN_WIDTH, height: 165, fontSize: TYPE.small };
const FACT_OFFSETS = [0, 135];
const COUPON_OFFSETS = [0, 42, 116];

/** The PDF's two pages. Each part is a drawing, or the user's text as { name }, which its writer has to wrap. */
export function reportPages({ name, params }, stats, section) {
    const couponBox = { x: COUPON.steps * COUPON.stepMm, y: COUPON.heightMm, z: params.maxThkMm };
    const steps = couponSteps(params).map(({ step, fromMm, toMm, thicknessMm }) => [
        String(step),
        `${fromMm}–${toMm}`,
        decimal(thicknessMm),
    ]);
    return [
        [
            title('Lithophane report'),
            { name },
            heading('Dimensions and settings'),
            table(modelFacts(params, stats), FACT_OFFSETS),
            heading('Section at mid-height'),
            sectionPlot(section, params, PLOT_BOX),
            paragraph(UNITS_AND_AXES),
        ],
        [
            title('Thickness coupon'),
            paragraph(COUPON_PURPOSE),
            paragraph(
                `No print was performed. Print the coupon (${boxSize(couponBox)}) first, standing up, with the slicer settings in the kit's notes.`,
            ),
            heading("Each step's place (X) and thickness (Z)"),
            table(steps, COUPON_OFFSETS, { head: ['Step', 'X (mm)', 'Z (mm)'], groups: 3 }),
            heading(READING_THE_COUPON.heading),
            ...READING_THE_COUPON.paragraphs.map(paragraph),
        ],
    ];
}
