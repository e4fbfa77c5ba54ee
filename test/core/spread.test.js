import * as fc from 'fast-check';

import { DEFAULT_PARAMS } from '../../src/engine/params';
import { sampleGrid } from '../../src/engine/sampling';
import { adviceFor, findSpread } from '../../src/engine/spread';
import * as toneCurve from '../../src/engine/tone';
import { usedGrays } from '../../src/engine/usedThickness';
import { NUMBER_PARSERS } from '../../src/projects/fieldParsers';
import { runNow } from '../../src/utilities/pacing';
import { anyPicture, anyTone } from '../support/anyPicture';
import { draw } from '../support/pictures';
import { scene, TONE_PICTURES } from '../support/tones';

// The spec's formula, written apart from the engine's.
const beforeClamp = (gray, { brightness, contrast }) => (gray / 255 - 0.5) * contrast + 0.5 + brightness;
const toned = (gray, tone) => Math.min(1, Math.max(0, beforeClamp(gray, tone))) ** (1 / tone.gamma);
const shareOf = ({ darkest, lightest }, tone) => toned(lightest, tone) - toned(darkest, tone);

function measured(picture) {
    const grid = { gridW: picture.width, gridH: picture.height };
    const grays = runNow(sampleGrid(picture, grid));
    return { grays, used: usedGrays(grays, grid, { columns: 0, rows: 0 }) };
}

const usedBy = (shade) => measured(draw(400, 300, shade)).used;

function advised(used, params = DEFAULT_PARAMS) {
    const { kind = null, tone } = adviceFor(used, params) ?? {};
    const after = { ...params, ...tone };
    return { kind, tone, after, adviceAfter: adviceFor(used, after) };
}

test.each(TONE_PICTURES)('$kind is told $advice, and then uses $leastShare', ({ picture, advice, leastShare }) => {
    const { used } = measured(picture);
    const { kind, after } = advised(used);
    expect(kind).toBe(advice);
    expect(shareOf(used, after)).toBeGreaterThanOrEqual(leastShare);
});

test('the percentiles are those of the samples', () => {
    const { low, median, high } = usedBy((x) => x / 2);
    expect([low, median, high].map((gray) => Math.round(gray / 5))).toEqual([8, 20, 32]);
});

test("a night scene's median is raised, while a drawing's paper stays white", () => {
    expect(toned(20, findSpread({ darkest: 0, low: 8, median: 20, high: 40, lightest: 255 }))).toBeGreaterThan(0.28);
    expect(toned(255, findSpread({ darkest: 180, low: 255, median: 255, high: 255, lightest: 255 }))).toBeGreaterThan(
        0.9,
    );
});

test('a black ground is not lifted along with its dim subject', () => {
    expect(toned(2, findSpread({ darkest: 0, low: 1, median: 2, high: 3, lightest: 110 }))).toBeLessThan(0.1);
});

test('a dull photo is not made a silhouette by an extreme gamma', () => {
    const { gamma } = findSpread({ darkest: 70, low: 110, median: 150, high: 165, lightest: 180 });
    expect(gamma).toBeGreaterThanOrEqual(0.6);
});

test('with Invert on, a dark photo that spans the range is light, and gets no offer', () => {
    const used = { darkest: 0, low: 8, median: 20, high: 40, lightest: 255 };
    expect([advised(used).kind, advised(used, { ...DEFAULT_PARAMS, invert: true }).kind]).toEqual(['dark', null]);
});

test.each([25, 10])('a photo of %i levels ends with most of the range, or is sent to a photo app', (levels) => {
    const used = usedBy(scene(0, levels));
    const { tone, after, adviceAfter } = advised(used);
    expect(tone).toBeDefined();
    expect(adviceAfter).toEqual(shareOf(used, after) < 0.5 ? { kind: 'photoApp' } : null);
});

test('the search runs only where an offer is possible, and once for a picture', () => {
    const curve = jest.spyOn(toneCurve, 'applyTone');
    function curvesFor(used) {
        curve.mockClear();
        adviceFor(used, DEFAULT_PARAMS);
        return curve.mock.calls.length;
    }
    const [ordinary, dark] = [usedBy(scene(0, 255)), usedBy(scene(0, 64))];
    expect([ordinary, dark, dark].map((used) => curvesFor(used) > 10)).toEqual([false, true, false]);
    curve.mockRestore();
});

test('each notice is true, and a tap gains a tenth, clips nothing, is valid and is not offered twice', () => {
    const told = { dark: 0, faint: 0, photoApp: 0 };
    const property = fc.property(anyPicture, anyTone, (picture, params) => {
        const { grays, used } = measured(picture);
        const sorted = grays.slice().sort();
        const [darkest, high, lightest] = [sorted[0], sorted[Math.floor(0.8 * sorted.length)], sorted.at(-1)];
        const share = (tone) => shareOf({ darkest, lightest }, tone);
        const { kind, tone, after, adviceAfter } = advised(used, params);
        told[kind]++;
        expect(kind === 'dark' || share(params) < 0.5).toBe(kind !== null);
        if (kind === 'faint') expect(share(after) - share(params)).toBeGreaterThan(0.0999);
        if (kind === 'dark') {
            expect([toned(high, params) < 0.26, params.invert]).toEqual([true, false]);
            expect(toned(high, after) - toned(high, params)).toBeGreaterThan(0.09);
        }
        if (!tone) return;
        expect(beforeClamp(darkest, after)).toBeGreaterThan(-1e-9);
        expect(beforeClamp(lightest, after)).toBeLessThan(1 + 1e-9);
        expect(adviceAfter?.tone).toBeUndefined();
        for (const [name, value] of Object.entries(tone))
            expect(NUMBER_PARSERS[name](String(value))).toEqual({ value });
    });
    fc.assert(property, { seed: 21, numRuns: 300 });
    expect(Math.min(told.dark, told.faint, told.photoApp)).toBeGreaterThan(5);
});
