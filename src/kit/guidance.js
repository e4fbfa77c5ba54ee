// The printing guidance, for the kit and the About screen, in the order that it is followed. The recipe comes from
// PrusaSlicer's toolpaths for this app's models: docs/printing.md has the measurements.
import { COUPON } from '../engine/coupon';
import { RANGES } from '../engine/params';
import { mm } from '../utilities/format';

const { minThkMm, maxThkMm } = RANGES;

const numbered = (steps) => steps.map((step, i) => `${i + 1}. ${step}`);

const COUPON_FIRST = {
    heading: 'Print the coupon first',
    paragraphs: [
        'A panel takes hours to print, and the coupon about half an hour. Slice and print the coupon, read it, and only then do the panel.',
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
        'PrusaSlicer: Seam position Rear; Perimeters 10; Perimeter generator Arachne; Brim width 5.',
        'OrcaSlicer and Bambu Studio: Seam position Back (not Aligned back); Wall loops 10; Wall generator Arachne (an advanced setting); Brim type Outer brim only; Brim width 5.',
        'Cura: Z Seam Alignment User Specified, then Z Seam Position Back; Wall Line Count 10; Build Plate Adhesion Type Brim; Brim Width 5.',
        'Only PrusaSlicer was tried, in its toolpaths for a 0.4 mm nozzle. Nothing made with this app has been printed.',
    ],
};

export const READING_THE_COUPON = {
    heading: 'Reading the coupon',
    paragraphs: [
        ...numbered([
            "Read both values from this coupon's own report before you change anything: a change deletes it, and the next has other steps.",
            `Hold the coupon in front of the light that you will use. Step 0 is the thin end: count ${mm(COUPON.stepMm)} a step from there.`,
            `Minimum is the thinnest step that glows evenly, with no glare or pinholes. If step 0 already does, keep that. Use at most ${mm(minThkMm.max)}.`,
            `Maximum is the first step as dark as you want black to be. If that is under ${mm(maxThkMm.min)}, use ${maxThkMm.min}. If none is dark enough, use more, up to ${maxThkMm.max}, and print the new coupon.`,
            'Only now type both thicknesses, to two decimals, and Build.',
        ]),
        'These values describe geometry only, not measured light transmission.',
    ],
};

const THE_PANEL = {
    heading: 'The panel',
    paragraphs: [
        'A pale or tall flat panel stands on a thin wall, so turn on Border and use a wider brim.',
        "The border's top band overhangs the picture by up to the difference between the two thicknesses, and its underside may droop.",
        'Put the relief toward you and the light behind. If you will look at the smooth side, turn on Flip before you build.',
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

export const GUIDANCE = [COUPON_FIRST, RECIPE, READING_THE_COUPON, THE_PANEL, SIZES];
