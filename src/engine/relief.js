import { applyTone, mirrorRows } from './tone';

export const BORDER_MM = 2;

/** How many of the grid lines at each end of `lengthMm` lie in the border. */
function linesInBorder(lengthMm, samples, border) {
    // Only a size that cannot be built is too small for a border, but its preview is still drawn.
    if (!border || lengthMm < 3 * BORDER_MM) return 0;
    return 1 + Math.max(1, Math.round(BORDER_MM / (lengthMm / (samples - 1))));
}

/** How many `columns` at each side, and `rows` at the top and bottom, the border covers. */
export const borderSamples = (size, { border }) => ({
    columns: linesInBorder(size.widthMm, size.gridW, border),
    rows: linesInBorder(size.heightMm, size.gridH, border),
});

function gridLines(lengthMm, samples, inBorder) {
    const lines = Float64Array.from({ length: samples }, (_, i) => (lengthMm * i) / (samples - 1));
    if (inBorder) {
        // The nearest inner line moves onto the border's edge, so the band is exact at any spacing.
        lines[inBorder - 1] = BORDER_MM;
        lines[samples - inBorder] = lengthMm - BORDER_MM;
    }
    return lines;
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

    const { columns, rows } = borderSamples(size, params);
    thickness.fill(maxThkMm, 0, rows * gridW).fill(maxThkMm, (gridH - rows) * gridW);
    for (let at = 0; columns && at < thickness.length; at += gridW) {
        thickness.fill(maxThkMm, at, at + columns).fill(maxThkMm, at + gridW - columns, at + gridW);
    }
    const xs = gridLines(size.widthMm, gridW, columns);
    return { gridW, gridH, xs, ys: gridLines(size.heightMm, gridH, rows), thickness };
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
