import * as fc from 'fast-check';

import { modelSlices } from '../../src/engine/model';
import { DEFAULT_PARAMS, RANGES } from '../../src/engine/params';
import { exportSize } from '../../src/engine/sizing';
import { toneAdvice, usedThickness } from '../../src/engine/usedThickness';
import { mmRange } from '../../src/utilities/format';
import { runNow } from '../../src/utilities/pacing';
import { draw } from '../support/pictures';

function usedBy(shade, changes) {
    const params = { ...DEFAULT_PARAMS, samples: 128, ...changes };
    const size = exportSize({ originalWidthPx: 400, originalHeightPx: 400 }, params);
    return mmRange(runNow(modelSlices(draw(400, 400, shade), size, params)).stats.usedThicknessMm);
}

const halves = (x) => (x < 200 ? 51 : 102);

test('the thickness used follows the tone, and leaves out a glint but not a window', () => {
    expect(usedBy(halves)).toBe('2.12–2.56 mm');
    expect(usedBy(halves, { invert: true })).toBe('1.24–1.68 mm');
    expect(usedBy((x, y) => (x < 30 && y < 30 ? 255 : halves(x)))).toBe('2.12–2.56 mm');
    expect(usedBy((x, y) => (x < 60 && y < 60 ? 255 : halves(x)))).toBe('0.8–2.56 mm');
});

test('it leaves out the border, and the part of the picture that the border covers', () => {
    const whiteRim = (x, y) => (Math.min(x, y, 400 - x, 400 - y) < 7 ? 255 : halves(x));
    expect([usedBy(whiteRim), usedBy(whiteRim, { border: true })]).toEqual(['0.8–2.56 mm', '2.12–2.56 mm']);
});

test('advice comes under half the range, is valid, and spreads any picture without clipping it', () => {
    const tone = fc.record({
        brightness: fc.constantFrom(-0.5, 0, 0.5),
        contrast: fc.constantFrom(0.5, 1, 2),
        gamma: fc.constantFrom(0.5, 1, 2),
        invert: fc.boolean(),
    });
    const property = fc.property(fc.nat(255), fc.nat(255), tone, (a, b, changes) => {
        const grays = [Math.min(a, b), Math.max(a, b)];
        const params = { ...DEFAULT_PARAMS, ...changes };
        const shareOf = ({ min, max }) => (max - min) / 2.2;
        const advice = toneAdvice(grays, params);
        expect(advice === null).toBe(shareOf(usedThickness(grays, params)) >= 0.5);
        if (!advice) return;
        for (const [name, value] of Object.entries(advice)) {
            expect(Math.min(RANGES[name].max, Math.max(RANGES[name].min, value))).toBe(value);
        }
        const possible = Math.min(0.85, (2 * (grays[1] - grays[0])) / 255);
        expect(shareOf(usedThickness(grays, { ...params, ...advice }))).toBeGreaterThan(possible - 0.001);
    });
    fc.assert(property, { seed: 11, numRuns: 1000 });
});
