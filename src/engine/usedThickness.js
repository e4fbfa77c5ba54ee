// How much of the thickness range a picture really uses. Tone keeps or reverses the order of grays, so the darkest and
// lightest are found once, and a slider step works on those two alone.
import { RANGES } from './params';
import { rangeOf } from './range';
import { applyTone } from './tone';

// A lamp or a glint would otherwise make a dark picture look as if it used the whole range.
const EXTREME_SHARE = 0.01;
const BINS_PER_LEVEL = 16;

function countRow(counts, grays, from, to) {
    for (let i = from; i < to; i++) counts[(grays[i] * BINS_PER_LEVEL + 0.5) | 0]++;
}

/** The darkest and lightest sample, leaving out the border's columns and rows and the extreme 1% at each end. */
export function usedGrays(grays, { gridW, gridH }, { columns, rows }) {
    const counts = new Uint32Array(255 * BINS_PER_LEVEL + 1);
    for (let row = rows; row < gridH - rows; row++) {
        countRow(counts, grays, row * gridW + columns, (row + 1) * gridW - columns);
    }
    const extreme = Math.floor(EXTREME_SHARE * (gridW - 2 * columns) * (gridH - 2 * rows));
    function inwardFrom(bin, step) {
        for (let passed = counts[bin]; passed <= extreme; passed += counts[bin]) bin += step;
        return bin / BINS_PER_LEVEL;
    }
    return [inwardFrom(0, 1), inwardFrom(counts.length - 1, -1)];
}

/** The thinnest and thickest that those grays come out, as { min, max } in mm. */
export const usedThickness = (grays, params) => rangeOf(applyTone(grays, params, params.maxThkMm, params.minThkMm));

const ADVISED_SHARE = 0.9;
const toTwentieths = (value) => Math.round(20 * value) / 20 + 0;

/**
 * Null if the picture uses half the range or more. Otherwise the tone settings that differ from those which centre
 * and spread it. Contrast alone would not do: it spreads about mid-gray, and so turns a dark picture black.
 */
export function toneAdvice([darkest, lightest], params) {
    const used = usedThickness([darkest, lightest], params);
    if (used.max - used.min >= (params.maxThkMm - params.minThkMm) / 2) return null;
    const spread = (ADVISED_SHARE * 255) / (lightest - darkest);
    const contrast = toTwentieths(Math.min(RANGES.contrast.max, Math.max(1, spread)));
    const brightness = toTwentieths(contrast * (0.5 - (darkest + lightest) / 2 / 255));
    const advised = Object.entries({ brightness, contrast, gamma: 1 });
    return Object.fromEntries(advised.filter(([name, value]) => value !== params[name]));
}
