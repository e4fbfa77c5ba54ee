// How much of the thickness range a picture uses. Tone keeps or reverses the order of grays, so the darkest and
// lightest are found once, and a slider step works on those two alone.
import { rangeOf } from './range';
import { applyTone } from './tone';

const BINS_PER_LEVEL = 16;

/** The rows of samples that lie inside the border's `columns` and `rows`. */
const insideBorder = (grays, { gridW, gridH }, { columns, rows }) =>
    Array.from({ length: gridH - 2 * rows }, (_, i) =>
        grays.subarray((rows + i) * gridW + columns, (rows + i + 1) * gridW - columns),
    );

function countRow(counts, row) {
    for (let i = 0, end = row.length; i < end; i++) counts[(row[i] * BINS_PER_LEVEL + 0.5) | 0]++;
}

/** The gray that `share` of the counted samples do not exceed, to the nearest bin. */
function percentile(counts, total, share) {
    let bin = 0;
    for (let passed = counts[0]; passed < share * total; passed += counts[bin]) bin++;
    return bin / BINS_PER_LEVEL;
}

/** The `darkest` and `lightest` sample inside the border, exactly, and the 80th percentile as `high`. */
export function usedGrays(grays, size, border) {
    const rows = insideBorder(grays, size, border);
    const { min: darkest, max: lightest } = rangeOf(rows.flatMap((row) => Object.values(rangeOf(row))));
    const counts = new Uint32Array(255 * BINS_PER_LEVEL + 1);
    for (const row of rows) countRow(counts, row);
    return { darkest, lightest, high: percentile(counts, rows.length * rows[0].length, 0.8) };
}

/** The thinnest and thickest that those grays come out, as { min, max } in mm. */
export const usedThickness = ({ darkest, lightest }, params) =>
    rangeOf(applyTone([darkest, lightest], params, params.maxThkMm, params.minThkMm));
