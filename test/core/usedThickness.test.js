import * as fc from 'fast-check';

import { modelSlices } from '../../src/engine/model';
import { DEFAULT_PARAMS, SHAPES } from '../../src/engine/params';
import { exportSize } from '../../src/engine/sizing';
import { mmRange } from '../../src/utilities/format';
import { runNow } from '../../src/utilities/pacing';
import { anyPicture, anyTone } from '../support/anyPicture';
import { draw } from '../support/pictures';
import { frontOf } from '../support/stl';
import { stlOf } from '../support/stlOf';

function modelOf(picture, changes) {
    const params = { ...DEFAULT_PARAMS, samples: 128, ...changes };
    const size = exportSize({ originalWidthPx: picture.width, originalHeightPx: picture.height }, params);
    return runNow(modelSlices(picture, size, params));
}

const usedBy = (shade, changes) => mmRange(modelOf(draw(400, 400, shade), changes).stats.usedThicknessMm);

const halves = (x) => (x < 200 ? 51 : 102);

test('the thickness used follows the tone, and counts the smallest glint', () => {
    expect(usedBy(halves)).toBe('2.12–2.56 mm');
    expect(usedBy(halves, { invert: true })).toBe('1.24–1.68 mm');
    expect(usedBy((x, y) => (x < 2 && y < 2 ? 255 : halves(x)))).toBe('0.8–2.56 mm');
});

test('it leaves out the border, and the part of the picture that the border covers', () => {
    const whiteRim = (x, y) => (Math.min(x, y, 400 - x, 400 - y) < 7 ? 255 : halves(x));
    expect([usedBy(whiteRim), usedBy(whiteRim, { border: true })]).toEqual(['0.8–2.56 mm', '2.12–2.56 mm']);
});

test('a gray that is barely off black counts exactly, under a high gamma', () => {
    // One pixel of 1 in a sample of 3.15 × 3.15 is a gray of 0.1008.
    expect(usedBy((x, y) => Number(x === 199.5 && y === 199.5), { gamma: 3, maxThkMm: 5 })).toBe('4.69–5 mm');
});

test('ends that read the same are given once', () => {
    expect(usedBy((x, y) => 51 + Number(x === 199.5 && y === 199.5))).toBe('2.56 mm');
});

test('it is the range that the STL measures inside its border', () => {
    const anyPanel = fc.record({
        widthMm: fc.integer({ min: 60, max: 180 }),
        shape: fc.constantFrom(...Object.keys(SHAPES)),
        border: fc.boolean(),
        flipH: fc.boolean(),
    });
    const property = fc.property(anyPicture, anyTone, anyPanel, (picture, tone, panel) => {
        const { mesh, stats } = modelOf(picture, { ...tone, ...panel, maxThkMm: 5 });
        const { xs, ys, rows } = frontOf(stlOf(mesh), panel.widthMm, SHAPES[panel.shape].degrees);
        const isInside = (lines) => (_, i) => !panel.border || Math.min(lines[i], lines.at(-1) - lines[i]) > 2.001;
        const thicknesses = rows.filter(isInside(ys)).flatMap((row) => row.filter(isInside(xs)));
        expect(stats.usedThicknessMm.min).toBeCloseTo(Math.min(...thicknesses), 3);
        expect(stats.usedThicknessMm.max).toBeCloseTo(Math.max(...thicknesses), 3);
    });
    fc.assert(property, { seed: 21, numRuns: 60 });
});
