// How much of the thickness range a picture really uses. Tone keeps or reverses the order of grays, so the darkest and
// lightest are found once, and a slider step works on those two alone.
import { rangeOf } from './range';
import { applyTone } from './tone';

// A lamp or a glint would otherwise make a dark picture look as if it used the whole range.
const EXTREME_SHARE = 0.01;
// With this share of it within this many levels of the median, a picture is a subject on a plain ground.
const GROUND = { share: 0.8, levels: 3 };
const BINS_PER_LEVEL = 16;

function countRow(counts, grays, from, to) {
    for (let i = from; i < to; i++) counts[(grays[i] * BINS_PER_LEVEL + 0.5) | 0]++;
}

/**
 * The `darkest` and `lightest` sample inside the border's columns and rows. A photo also has a `median`, and loses the
 * extreme 1% at each end. On a plain ground that 1% may be the whole subject, as a signature is, so it stays.
 */
export function usedGrays(grays, { gridW, gridH }, { columns, rows }) {
    const counts = new Uint32Array(255 * BINS_PER_LEVEL + 1);
    for (let row = rows; row < gridH - rows; row++) {
        countRow(counts, grays, row * gridW + columns, (row + 1) * gridW - columns);
    }
    const total = (gridW - 2 * columns) * (gridH - 2 * rows);

    /** The bin of the sample that follows `skipped` others, counting up (1) or down (−1). */
    function binAfter(skipped, step) {
        let bin = step > 0 ? 0 : counts.length - 1;
        for (let passed = counts[bin]; passed <= skipped; passed += counts[bin]) bin += step;
        return bin;
    }

    const middle = binAfter(Math.floor(total / 2), 1);
    const reach = GROUND.levels * BINS_PER_LEVEL;
    const nearMiddle = counts.subarray(Math.max(0, middle - reach), middle + reach + 1);
    const isOnGround = nearMiddle.reduce((sum, count) => sum + count) >= GROUND.share * total;
    const extreme = isOnGround ? 0 : Math.floor(EXTREME_SHARE * total);
    return {
        darkest: binAfter(extreme, 1) / BINS_PER_LEVEL,
        lightest: binAfter(extreme, -1) / BINS_PER_LEVEL,
        median: isOnGround ? null : middle / BINS_PER_LEVEL,
    };
}

/** The thinnest and thickest that those grays come out, as { min, max } in mm. */
export const usedThickness = ({ darkest, lightest }, params) =>
    rangeOf(applyTone([darkest, lightest], params, params.maxThkMm, params.minThkMm));
