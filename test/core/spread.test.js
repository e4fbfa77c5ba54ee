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

const steps = (from, to, step) => Array.from({ length: (to - from) / step + 1 }, (_, i) => (from + i * step) / 100);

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

test('the percentile is that of the samples', () => {
    expect(usedBy((x) => x / 2).high).toBeCloseTo(159, 0);
});

test("a night scene is raised, while a drawing's paper stays white", () => {
    expect(toned(20, findSpread({ darkest: 0, high: 40, lightest: 255 }))).toBeGreaterThan(0.28);
    expect(toned(255, findSpread({ darkest: 180, high: 255, lightest: 255 }))).toBeGreaterThan(0.9);
});

test('black is not lifted along with a dim subject', () => {
    expect(toned(0, findSpread({ darkest: 0, high: 3, lightest: 110 }))).toBeLessThan(0.1);
});

test('the search finds the least of the documented miss', () => {
    function miss({ darkest, high, lightest }, tone) {
        const [dark, most, light] = [darkest, high, lightest].map((gray) => toned(gray, tone));
        const shortfall = Math.max(0, 0.55 - (most - dark));
        return (dark - 0.03) ** 2 + (light - 0.97) ** 2 + 0.5 * shortfall ** 2 + 0.02 * Math.log(tone.gamma) ** 2;
    }
    const tones = steps(-100, 100, 1).flatMap((brightness) =>
        steps(50, 200, 5).flatMap((contrast) => steps(30, 300, 10).map((gamma) => ({ brightness, contrast, gamma }))),
    );
    for (const used of [
        { darkest: 0, high: 18, lightest: 255 },
        { darkest: 12, high: 30, lightest: 70 },
        { darkest: 150, high: 170, lightest: 240 },
    ]) {
        const least = tones
            .filter((tone) => beforeClamp(used.darkest, tone) > -1e-9 && beforeClamp(used.lightest, tone) < 1 + 1e-9)
            .reduce((best, tone) => Math.min(best, miss(used, tone)), Infinity);
        expect(miss(used, findSpread(used))).toBeCloseTo(least, 5);
    }
});

test.each([
    ['its 80th percentile is just under a quarter', { darkest: 0, high: 63, lightest: 255 }, 'dark'],
    ['it is just over', { darkest: 0, high: 64, lightest: 255 }, null],
    ['a tap adds just over a tenth to the rise', { darkest: 0, high: 0.3, lightest: 255 }, 'dark'],
    ['it adds just under', { darkest: 0, high: 0.25, lightest: 255 }, null],
    ['it uses just under half of the range', { darkest: 100, high: 200, lightest: 227 }, 'faint'],
    ['it uses just over', { darkest: 100, high: 200, lightest: 228 }, null],
    ['a tap gains just over a tenth of the range', { darkest: 230, high: 231, lightest: 238 }, 'faint'],
    ['it gains just under', { darkest: 230, high: 231, lightest: 237.6 }, 'photoApp'],
])('where %s, %j is told %s', (_, used, kind) => {
    expect(advised(used).kind).toBe(kind);
});

test('a dull photo is not made a silhouette by an extreme gamma', () => {
    const { gamma } = findSpread({ darkest: 70, high: 165, lightest: 180 });
    expect(gamma).toBeGreaterThanOrEqual(0.6);
});

test('with Invert on, a dark photo that spans the range is light, and gets no offer', () => {
    const used = { darkest: 0, high: 40, lightest: 255 };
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
        const rise = (tone) => toned(high, tone) - toned(darkest, tone);
        const { kind, tone, after, adviceAfter } = advised(used, params);
        told[kind]++;
        expect(kind === 'dark' || share(params) < 0.5).toBe(kind !== null);
        if (kind === 'faint') expect(share(after) - share(params)).toBeGreaterThan(0.0999);
        if (kind === 'dark') {
            expect([toned(high, params) < 0.26, params.invert]).toEqual([true, false]);
            expect(rise(after) - rise(params)).toBeGreaterThan(0.09);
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
