// The printing guidance, for the kit and the About screen. The recipe comes from PrusaSlicer's toolpaths for this
// app's models: docs/printing.md has the measurements.
import { COUPON } from '../engine/coupon';
import { RANGES } from '../engine/params';
import { mmRange } from '../utilities/format';

const numbered = (steps) => steps.map((step, i) => `${i + 1}. ${step}`);

const RECIPE = {
    heading: 'Printing',
    paragraphs: [
        'Nothing made with this app has been printed. These steps were checked in the toolpaths of PrusaSlicer, for a 0.4 mm nozzle.',
        ...numbered([
            'Import the model in millimetres at 100%.',
            'It loads lying down. Rotate it 90° about X to stand it up.',
            'Then turn it 90° about Z, so that it runs from the front of the bed to the back.',
            'Set the seam position to Rear. The seam then runs down one side edge, not through the picture.',
            'Make it solid with walls, not infill: 10 walls (perimeters) of variable width (Arachne).',
            'Add a 5 mm brim. Makers suggest white PLA, 0.12 to 0.2 mm layers and 25 to 45 mm/s.',
            'Print the coupon upright too, turned and sliced the same way. Lying down, about half of its steps merge.',
        ]),
        'With Border on, the top band overhangs the picture by up to the difference between the two thicknesses, and its underside may droop. Build without the border if your printer handles overhangs badly.',
    ],
};

export const READING_THE_COUPON = {
    heading: 'Reading the coupon',
    paragraphs: [
        ...numbered([
            `Hold the printed coupon in front of the light that you will use. Step 0 is the thin end: count ${COUPON.stepMm} mm a step from there.`,
            `Find the thinnest step that glows evenly, with no glare or pinholes. Type its thickness as Minimum thickness (${mmRange(RANGES.minThkMm)}).`,
            `Find the first step that looks as dark as you want black to be. Type its thickness as Maximum thickness (${mmRange(RANGES.maxThkMm)}). If none does, raise the maximum and print the new coupon.`,
            "The report's table gives each step's thickness. Round it to two decimals, then build again.",
        ]),
        'These values describe geometry only, not measured light transmission.',
    ],
};

export const UNITS_AND_AXES = {
    heading: 'Units and axes',
    paragraphs: [
        'An STL has no unit tag, so import it in millimetres at 100%. X is the width, Y is the image height and Z is the depth.',
    ],
};

const CURVED_PANELS = {
    heading: 'Curved panels',
    paragraphs: [
        'The width of an arc is its developed length, measured along the back, not the chord. Its bounding box is usually narrower, though that of a small or shallow arc can be slightly wider.',
    ],
};

const VIEWING = {
    heading: 'Viewing',
    paragraphs: [
        'Put the relief toward you and the light behind. If you will look at the smooth side, turn on Flip before you build.',
    ],
};

export const GUIDANCE = [RECIPE, READING_THE_COUPON, VIEWING, UNITS_AND_AXES, CURVED_PANELS];
