// The printing guidance, for the kit and the About screen, in the order that it is followed. The recipe comes from
// PrusaSlicer's toolpaths for this app's models: docs/printing.md has the measurements.
import { COUPON } from '../engine/coupon';
import { RANGES } from '../engine/params';
import { mm } from '../utilities/format';
import { KIT_FILES } from './fileNames';

const { minThkMm, maxThkMm } = RANGES;

const numbered = (steps) => steps.map((step, i) => `${i + 1}. ${step}`);

/** A paragraph's `words`, and its `number` if it is a step, such as "1.". */
export function splitStep(paragraph) {
    const [, number, words] = /^(?:(\d+\.) )?(.*)$/.exec(paragraph);
    return { number, words };
}

export const COUPON_PURPOSE =
    'The coupon is a test strip for choosing thicknesses. Print one for your filament and lamp, and reuse its result in later projects.';

const COUPON_FIRST = {
    heading: 'Print the coupon first',
    paragraphs: [
        COUPON_PURPOSE,
        `Build makes it, as the file that ends in ${KIT_FILES.coupon.suffix}. At 0.2 mm layers it prints in about 20 minutes to an hour. Read it before you print the panel, which takes hours.`,
    ],
};

const RECIPE = {
    heading: 'Slicing the coupon and the panel',
    paragraphs: [
        ...numbered([
            'Import the STL in millimetres at 100%.',
            'It loads lying down, which loses about half of its levels. Rotate it 90° about X to stand it up.',
            'Then turn it 90° about Z, so that it runs from the front of the bed to the back.',
            'Put the seam at the rear. It then runs down one side edge, not through the picture.',
            'Make it solid with walls, not infill: 10 walls of variable width.',
            'Add a 5 mm brim. Makers suggest white PLA, 0.12 to 0.2 mm layers and 25 to 45 mm/s.',
        ]),
        'The settings for steps 4 to 6 follow. Only PrusaSlicer was tried, in its toolpaths for a 0.4 mm nozzle. Nothing made with this app has been printed.',
    ],
};

const SLICERS = [
    {
        heading: 'PrusaSlicer',
        paragraphs: ['Seam position: Rear', 'Perimeters: 10', 'Perimeter generator: Arachne', 'Brim width: 5'],
    },
    {
        heading: 'OrcaSlicer and Bambu Studio',
        paragraphs: [
            'Seam position: Back (not Aligned back)',
            'Wall loops: 10',
            'Wall generator: Arachne (advanced)',
            'Brim type: Outer brim only',
            'Brim width: 5',
        ],
    },
    {
        heading: 'Cura',
        paragraphs: [
            'Z Seam Alignment: User Specified',
            'Z Seam Position: Back',
            'Wall Line Count: 10',
            'Build Plate Adhesion Type: Brim',
            'Brim Width: 5',
        ],
    },
];

export const READING_THE_COUPON = {
    heading: 'Reading the coupon',
    paragraphs: [
        ...numbered([
            `Hold the printed coupon in front of your lamp. Step 0 is the thin end: count ${mm(COUPON.stepMm)} a step from there.`,
            `For Maximum thickness, pick the first step as dark as you want black. If none is, raise it (up to ${mm(maxThkMm.max)}), Build, and print the new coupon.`,
            'For Minimum thickness, use only the last coupon that you printed. Pick its thinnest step that glows evenly, with no glare or pinholes.',
            'Look up both steps in the Z column on page 2 of the PDF report. Each Build gives the same table until you change a thickness.',
            `Only then type both thicknesses. Use a Minimum of at most ${mm(minThkMm.max)} and a Maximum of at least ${mm(maxThkMm.min)}.`,
            'For a pale or tall flat panel, turn on Border to steady its thin wall. The top band then overhangs the picture, and may droop.',
            'Turn on Flip if you will look at the smooth side. Then Build.',
        ]),
        'Coupon values describe geometry only, not measured light transmission.',
    ],
};

const THE_PANEL = {
    heading: 'The panel',
    paragraphs: [
        'Slice and print it like the coupon, but give a pale or tall flat panel a wider brim.',
        'Put the light behind it. It matches the photo from the relief side, or with Flip on, from the smooth side.',
        'Light it with an LED, since PLA softens near a hot bulb.',
    ],
};

export const UNITS_AND_AXES =
    'An STL has no unit tag, so import it in millimetres at 100%. X is the width, Y is the image height and Z is the depth.';

const SIZES = {
    heading: 'Units and sizes',
    paragraphs: [
        UNITS_AND_AXES,
        'The width of an arc is its developed length, measured along the back, not the chord. Its bounding box is usually narrower, though that of a small or shallow arc can be slightly wider.',
        'For email or CAD tools, 256 samples gives an STL a quarter of the size of one at 512, where a square kit is over 25 MB.',
    ],
};

export const GUIDANCE = [COUPON_FIRST, RECIPE, ...SLICERS, READING_THE_COUPON, THE_PANEL, SIZES];
