// Every size in the app comes from here. `photo` is the upright original's pixel size, as
// { originalWidthPx, originalHeightPx }: the working copy's size is rounded, and would give a wrong height.
import { decimal, roundedUp } from '../utilities/format';
import { RANGES, SHAPES } from './params';

export const HEIGHT_MM = { min: 20, max: 240 };
export const PREVIEW_SAMPLES = 192;
const FEWEST_SAMPLES = 16;
const NOZZLE_MM = 0.4;

/** The widest and the tallest shape that some width can build, as width ÷ height and height ÷ width. */
export const EXTREME_RATIOS = {
    wide: RANGES.widthMm.max / HEIGHT_MM.min,
    tall: HEIGHT_MM.max / RANGES.widthMm.min,
};

// Multiplying in whole micrometres leaves one rounding, so a height that is exactly on a limit comes out exactly there.
export const heightAt = (photo, widthMm) =>
    (Math.round(widthMm * 1000) * photo.originalHeightPx) / (1000 * photo.originalWidthPx);

export const heightFits = (heightMm) => heightMm >= HEIGHT_MM.min && heightMm <= HEIGHT_MM.max;

/** With `fewest` decimals, or as many more as it takes for the figure to agree with the verdict. */
export function heightText(heightMm, fewest = 1) {
    let decimals = fewest;
    const misleads = (shown) => shown === 0 || heightFits(shown) !== heightFits(heightMm);
    while (decimals < 12 && misleads(Number(heightMm.toFixed(decimals)))) decimals++;
    return decimal(heightMm, decimals);
}

export const heightLabel = (heightMm) => `${heightText(heightMm)} mm`;

/** For a height that stands beside a bounding box, or is meant for a frame. */
export const exactHeightLabel = (heightMm) => `${heightText(heightMm, 2)} mm`;

export const heightProblem = (heightMm) =>
    heightFits(heightMm) ? null : `Adjust width: height ${heightLabel(heightMm)} out of range`;

/** The widths that build, rounded inward to 0.1 mm, or null if there are none. */
export function validWidths({ originalWidthPx, originalHeightPx }) {
    const tenthsAt = (heightMm) => (10 * heightMm * originalWidthPx) / originalHeightPx;
    const min = Math.max(RANGES.widthMm.min, Math.ceil(tenthsAt(HEIGHT_MM.min)) / 10);
    const max = Math.min(RANGES.widthMm.max, Math.floor(tenthsAt(HEIGHT_MM.max)) / 10);
    return min <= max ? { min, max } : null;
}

export function nearestValidWidth(photo, widthMm) {
    const widths = validWidths(photo);
    return widths && Math.min(widths.max, Math.max(widths.min, Math.round(widthMm * 10) / 10));
}

/** The heights that can be asked of this photo, rounded up to 0.1 mm, or null if no width builds. */
export function validHeights(photo) {
    const widths = validWidths(photo);
    return widths && { min: roundedUp(heightAt(photo, widths.min)), max: roundedUp(heightAt(photo, widths.max)) };
}

/** The largest width, in steps of 0.1 mm, whose height is not over `heightMm`. Null outside the photo's heights. */
export function widthForHeight(photo, heightMm) {
    const widths = validWidths(photo);
    if (!widths || heightMm < heightAt(photo, widths.min) || heightMm > validHeights(photo).max) return null;
    // From just above the answer, so that heightAt decides and no rounding here can cost a step.
    let tenths = Math.ceil((10 * heightMm * photo.originalWidthPx) / photo.originalHeightPx);
    while (heightAt(photo, tenths / 10) > heightMm) tenths--;
    return Math.min(widths.max, tenths / 10);
}

function gridAt({ originalWidthPx, originalHeightPx }, samples) {
    const longest = Math.max(originalWidthPx, originalHeightPx);
    const along = (pixels) => Math.max(FEWEST_SAMPLES, Math.round((samples * pixels) / longest));
    return { gridW: along(originalWidthPx), gridH: along(originalHeightPx) };
}

/** An arc's angle in radians and the radius of its back. A flat panel has neither. */
export function arcOf({ shape, widthMm }) {
    const angle = (SHAPES[shape].degrees * Math.PI) / 180;
    return angle ? { angle, radiusMm: widthMm / angle } : null;
}

/** The box that holds the model whatever the picture: it is reached where the picture is black. */
function largestBox(params, heightMm) {
    const arc = arcOf(params);
    if (!arc) return { x: params.widthMm, y: heightMm, z: params.maxThkMm };
    const outer = arc.radiusMm + params.maxThkMm;
    return { x: 2 * outer * Math.sin(arc.angle / 2), y: heightMm, z: outer - arc.radiusMm * Math.cos(arc.angle / 2) };
}

/** That box as every screen states it. Its height is exact, and the rest must not read lower than it is. */
export const statedBox = ({ largestBox: { x, y, z } }) => ({ x: roundedUp(x), y, z: roundedUp(z) });

export function exportSize(photo, params) {
    const { widthMm, samples } = params;
    const heightMm = heightAt(photo, widthMm);
    return {
        widthMm,
        heightMm,
        ...gridAt(photo, samples),
        spacingMm: Math.max(widthMm, heightMm) / (samples - 1),
        largestBox: largestBox(params, heightMm),
    };
}

/** The size of the photo's pixels on the panel, if they are coarser than both the spacing and the nozzle. */
export function coarsePixelMm(photo, { widthMm, spacingMm }) {
    const pixelMm = widthMm / photo.originalWidthPx;
    return pixelMm > Math.max(spacingMm, NOZZLE_MM) ? pixelMm : null;
}

export const previewSize = (photo, params) =>
    exportSize(photo, { ...params, samples: Math.min(params.samples, PREVIEW_SAMPLES) });
