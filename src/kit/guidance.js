/** The printing guidance, for the kit's notes and the About screen. */
export const GUIDANCE = [
    {
        heading: 'Units and axes',
        paragraphs: [
            'An STL has no unit tag. Import it in millimetres at 100%.',
            'X is the width, Y is the image height and Z is the depth.',
        ],
    },
    {
        heading: 'Curved panels',
        paragraphs: [
            'The width of an arc is its developed length, measured along the back, not the chord. Its bounding box is usually narrower, though that of a small or shallow arc can be slightly wider.',
        ],
    },
    {
        heading: 'Printing',
        paragraphs: [
            'These are starting points that makers publish, not tested results.',
            'The model loads lying down: rotate it 90° about X to stand it up. On a moving bed, let it run front to back.',
            'Print it solid (all walls, or 100% infill) in white PLA, with 0.12 to 0.2 mm layers and a 5 mm brim. Go slowly: 25 to 45 mm/s.',
        ],
    },
    {
        heading: 'The coupon',
        paragraphs: [
            'The coupon has 21 steps from the minimum thickness to the maximum. Print it the same way as the model, and judge it under the light that you will use.',
            'Its values describe geometry, not measured light transmission.',
        ],
    },
    {
        heading: 'Viewing',
        paragraphs: [
            'Put the relief toward you and the light behind. If you will look at the smooth side, turn on Flip before you build.',
        ],
    },
];
