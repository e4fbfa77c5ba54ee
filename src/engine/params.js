export const SHAPES = {
    flat: { label: 'Flat', degrees: 0 },
    arc30: { label: '30°', degrees: 30 },
    arc60: { label: '60°', degrees: 60 },
    arc90: { label: '90°', degrees: 90 },
};

export const SAMPLE_CHOICES = [128, 256, 512];

/** Limits are inclusive. The two thickness ranges do not meet, so min < max holds for any valid pair. */
export const RANGES = {
    widthMm: { min: 50, max: 180, decimals: 1, unit: 'mm' },
    minThkMm: { min: 0.6, max: 1.6, decimals: 2, unit: 'mm' },
    maxThkMm: { min: 2, max: 5, decimals: 2, unit: 'mm' },
    brightness: { min: -1, max: 1, decimals: 2 },
    contrast: { min: 0.5, max: 2, decimals: 2 },
    gamma: { min: 0.3, max: 3, decimals: 2 },
};

export const NEUTRAL_TONE = { brightness: 0, contrast: 1, gamma: 1 };

export const DEFAULT_PARAMS = {
    widthMm: 100,
    shape: 'flat',
    minThkMm: 0.8,
    maxThkMm: 3,
    border: false,
    ...NEUTRAL_TONE,
    flipH: false,
    invert: false,
    samples: 512,
};

export const isArc = (shape) => SHAPES[shape].degrees > 0;

export const shapeName = (shape) => (isArc(shape) ? `${SHAPES[shape].label} arc` : SHAPES[shape].label);
