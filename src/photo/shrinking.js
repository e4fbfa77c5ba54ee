const WORKING_EDGE_PX = 2048;

// Android and browsers resize bilinearly, which turns fine patterns into broad bands as a step nears 2×: one-pixel
// stripes 4032 pixels wide come out swinging 96 gray levels in one step, and about 10 in steps of this size.
const LARGEST_STEP = 4 / 3;

/** The sizes to resize through, ending at the working copy's. There is always one, and none enlarges. */
export function shrinkSteps({ width, height }) {
    const scale = Math.min(1, WORKING_EDGE_PX / Math.max(width, height));
    const steps = Math.max(1, Math.ceil(-Math.log(scale) / Math.log(LARGEST_STEP)));
    return Array.from({ length: steps }, (_, i) => {
        const shrink = (pixels) => Math.max(1, Math.round(pixels * scale ** ((i + 1) / steps)));
        return { width: shrink(width), height: shrink(height) };
    });
}
