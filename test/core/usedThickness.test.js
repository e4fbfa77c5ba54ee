import { modelSlices } from '../../src/engine/model';
import { DEFAULT_PARAMS } from '../../src/engine/params';
import { exportSize } from '../../src/engine/sizing';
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

test('on a plain ground nothing is left out, since the 1% may be the subject', () => {
    const dot = (x, y) => x < 30 && y < 30;
    expect(usedBy((x, y) => (dot(x, y) ? 0 : 255))).toBe('0.8–3 mm');
    expect(usedBy((x, y) => (dot(x, y) ? 255 : 50 + (Math.floor(x / 40) % 3)))).toBe('0.8–2.57 mm');
    expect(usedBy((x, y) => (dot(x, y) ? 255 : x < 300 ? 51 : 102))).toBe('2.12–2.56 mm');
});
