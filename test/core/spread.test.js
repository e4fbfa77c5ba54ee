import * as fc from 'fast-check';

import { DEFAULT_PARAMS } from '../../src/engine/params';
import { sampleGrid } from '../../src/engine/sampling';
import { adviceFor, findSpread } from '../../src/engine/spread';
import { usedGrays } from '../../src/engine/usedThickness';
import { NUMBER_PARSERS } from '../../src/projects/fieldParsers';
import { runNow } from '../../src/utilities/pacing';
import { TONE_PICTURES } from '../support/tones';

// The spec's formula, written apart from the engine's.
const beforeClamp = (gray, { brightness, contrast }) => (gray / 255 - 0.5) * contrast + 0.5 + brightness;
const toned = (gray, tone) => Math.min(1, Math.max(0, beforeClamp(gray, tone))) ** (1 / tone.gamma);
const shareOf = ({ darkest, lightest }, tone) => toned(lightest, tone) - toned(darkest, tone);

function advised(used, params = DEFAULT_PARAMS) {
    const spread = findSpread(used);
    const advice = adviceFor(used, spread, params);
    const after = advice === 'spread' ? { ...params, ...spread.tone } : params;
    return { advice, after, adviceAfter: adviceFor(used, spread, after) };
}

function usedBy(picture) {
    const grid = { gridW: 512, gridH: 384 };
    return usedGrays(runNow(sampleGrid(picture, grid)), grid, { columns: 0, rows: 0 });
}

test.each(TONE_PICTURES)(
    '$kind: offered $isOffered, and then uses $leastShare',
    ({ picture, isOffered, leastShare }) => {
        const used = usedBy(picture);
        const { advice, after } = advised(used);
        expect(advice === 'spread').toBe(isOffered);
        expect(shareOf(used, after)).toBeGreaterThanOrEqual(leastShare);
    },
);

test("a photo's median comes toward the middle, while a drawing's paper stays white", () => {
    expect(toned(20, advised({ darkest: 0, lightest: 100, median: 20 }).after)).toBeCloseTo(0.5, 1);
    expect(toned(255, advised({ darkest: 180, lightest: 255, median: null }).after)).toBeGreaterThan(0.9);
});

test('a dark photo that is already tuned to 49% is only ever taken up', () => {
    const used = { darkest: 1, lightest: 59, median: 26 };
    const tuned = { ...DEFAULT_PARAMS, gamma: 2.3, contrast: 1.25, brightness: 0.125 };
    expect(shareOf(used, tuned)).toBeCloseTo(0.49, 1);
    expect(shareOf(used, advised(used, tuned).after)).toBeGreaterThan(0.75);
});

test('a picture of one tone is not sent to a photo app, and a very faint one is, once spread', () => {
    expect(advised({ darkest: 137, lightest: 137, median: null }).advice).toBe('plain');
    expect(advised({ darkest: 0, lightest: 10, median: 4 })).toMatchObject({
        advice: 'spread',
        adviceAfter: 'photoApp',
    });
});

const anyUsed = fc
    .tuple(fc.nat(255 * 16), fc.oneof(fc.nat(40 * 16), fc.nat(255 * 16)), fc.option(fc.nat(100)))
    .map(([start, span, percent]) => {
        const [darkest, lightest] = [start / 16, Math.min(255, (start + span) / 16)];
        return {
            darkest,
            lightest,
            median: percent === null ? null : darkest + ((lightest - darkest) * percent) / 100,
        };
    });
const hundredths = (min, max) => fc.integer({ min, max }).map((value) => value / 100);
const anyTone = fc.record({
    brightness: hundredths(-100, 100),
    contrast: hundredths(50, 200),
    gamma: hundredths(30, 300),
});

test('a tap widens the range by a tenth, clips neither end, is valid and is not offered again, with Invert too', () => {
    let taps = 0;
    const property = fc.property(anyUsed, anyTone, (used, tone) => {
        const { advice, after, adviceAfter } = advised(used, { ...tone, invert: false });
        expect(advised(used, { ...tone, invert: true })).toEqual({
            advice,
            after: { ...after, invert: true },
            adviceAfter,
        });
        if (shareOf(used, tone) >= 0.5) expect(advice).toBeNull();
        if (advice !== 'spread') return;
        taps++;
        expect(shareOf(used, after) - shareOf(used, tone)).toBeGreaterThan(0.0999);
        expect(beforeClamp(used.darkest, after)).toBeGreaterThan(-1e-9);
        expect(beforeClamp(used.lightest, after)).toBeLessThan(1 + 1e-9);
        expect(adviceAfter).not.toBe('spread');
        for (const name of Object.keys(tone))
            expect(NUMBER_PARSERS[name](String(after[name]))).toEqual({ value: after[name] });
    });
    fc.assert(property, { seed: 17, numRuns: 200 });
    expect(taps).toBeGreaterThan(80);
});

test('where the user is sent to a photo app, no brightness, contrast and gamma reach half the range', () => {
    let sent = 0;
    const property = fc.property(anyUsed, (used) => {
        if (advised(used).adviceAfter !== 'photoApp') return;
        sent++;
        let widest = 0;
        for (let brightness = -100; brightness <= 100; brightness++) {
            for (let contrast = 50; contrast <= 200; contrast++) {
                for (const gamma of [0.3, 1, 3]) {
                    widest = Math.max(
                        widest,
                        shareOf(used, { brightness: brightness / 100, contrast: contrast / 100, gamma }),
                    );
                }
            }
        }
        expect(widest).toBeLessThan(0.52);
    });
    fc.assert(property, { seed: 17, numRuns: 150, examples: [[{ darkest: 0.56, lightest: 35.2, median: 15.7 }]] });
    expect(sent).toBeGreaterThan(3);
});
