import { applyTone, mirrorRows } from './tone';

export const BORDER_MM = 2;

/** Grid lines from 0 to `lengthMm`, and how many at each end lie in the border. */
function gridLines(lengthMm, samples, border) {
    const lines = Float64Array.from({ length: samples }, (_, i) => (lengthMm * i) / (samples - 1));
    // Only a size that cannot be built is too small for a border, but its preview is still drawn.
    if (!border || lengthMm < 3 * BORDER_MM) return { lines, band: 0 };
    // The nearest inner line moves onto the border's edge, so the band is exact at any spacing.
    const edge = Math.max(1, Math.round(BORDER_MM / lines[1]));
    lines[edge] = BORDER_MM;
    lines[samples - 1 - edge] = lengthMm - BORDER_MM;
    return { lines, band: edge + 1 };
}

/**
 * The front surface, unrolled: `thickness` in mm with the top row first, at `xs` from the left edge and `ys` down from
 * the top edge. `grays` are the samples for `size`.
 */
export function makeRelief(grays, size, params) {
    const { gridW, gridH } = size;
    const { minThkMm, maxThkMm } = params;
    const thickness = applyTone(grays, params, maxThkMm, minThkMm);
    if (params.flipH) mirrorRows(thickness, gridW);

    const across = gridLines(size.widthMm, gridW, params.border);
    const down = gridLines(size.heightMm, gridH, params.border);
    thickness.fill(maxThkMm, 0, down.band * gridW).fill(maxThkMm, (gridH - down.band) * gridW);
    for (let at = 0; across.band && at < thickness.length; at += gridW) {
        thickness.fill(maxThkMm, at, at + across.band).fill(maxThkMm, at + gridW - across.band, at + gridW);
    }
    return { gridW, gridH, xs: across.lines, ys: down.lines, thickness };
}

/** [x, thickness] across the width at half the height, which falls between two rows when their number is even. */
export function midSection({ gridW, gridH, xs, thickness }) {
    const above = Math.floor((gridH - 1) / 2) * gridW;
    const below = Math.ceil((gridH - 1) / 2) * gridW;
    return Array.from(xs, (x, i) => [x, (thickness[above + i] + thickness[below + i]) / 2]);
}

/** The relief as a gray picture, thinnest as white. An illustration: it says nothing of real light. */
export function reliefPicture({ gridW, gridH, thickness }, { minThkMm, maxThkMm }) {
    const data = new Uint8ClampedArray(thickness.length);
    const scale = 255 / (maxThkMm - minThkMm);
    for (let i = 0, end = data.length; i < end; i++) data[i] = (maxThkMm - thickness[i]) * scale;
    return { data: new Uint8Array(data.buffer), width: gridW, height: gridH };
}
