import * as fc from 'fast-check';
import { PNG } from 'pngjs';

import { pngChunks } from '../../src/photo/chunks';
import { colourSpaceOf } from '../../src/photo/colourSpace';
import { shrinkSteps } from '../../src/photo/shrinking';
import { workingCopyFrom } from '../../src/photo/workingCopy';
import { Cancelled, UserError } from '../../src/utilities/errors';
import { createPace } from '../../src/utilities/pacing';
import { graysOf, iccProfile, P3_PROFILE, withProfile } from '../support/colour';
import { card, draw, pngOf } from '../support/pictures';
import { withChunk } from '../support/pngChunk.mjs';
import { randomFrom } from '../support/random.mjs';

const random = randomFrom(5);
const noisy = draw(700, 500, () => 256 * random());
const small = pngOf(card(4, 3));
const copyOf = (png, onProgress = () => {}, signal) => workingCopyFrom(png, createPace(signal), onProgress);

test('the working copy keeps every pixel and no metadata, and its progress moves', async () => {
    const progress = [];
    const { picture, png } = await copyOf(withChunk(pngOf(noisy), 'eXIf', [1, 2, 3]), (done) => progress.push(done));
    expect(Buffer.from(picture.data).equals(noisy.data)).toBe(true);
    expect(Buffer.from(graysOf(png)).equals(noisy.data)).toBe(true);
    expect([...pngChunks(png).keys()]).toEqual(['IHDR', 'IDAT', 'IEND']);
    expect(new Set(progress).size).toBeGreaterThan(8);
    expect(progress).toEqual([...progress].sort((a, b) => a - b));
});

test.each([8, 16])('a large %i-bit RGBA picture is read whole', async (bitDepth) => {
    const white = 2 ** bitDepth - 1;
    const data = new (bitDepth === 8 ? Uint8Array : Uint16Array)(4 * noisy.data.length);
    data.forEach((_, i) => (data[i] = i % 4 === 3 ? white : (noisy.data[i >> 2] * white) / 255));
    const { picture } = await copyOf(PNG.sync.write({ ...noisy, data }, { bitDepth }));
    expect(Buffer.from(picture.data).equals(noisy.data)).toBe(true);
});

test('an import stops when it is cancelled', async () => {
    const controller = new AbortController();
    await expect(copyOf(pngOf(noisy), () => controller.abort(), controller.signal)).rejects.toThrow(Cancelled);
});

test.each([
    ['an HDR transfer curve', withChunk(small, 'cICP', [9, 16, 0, 1])],
    ['a profile with no matrix', withProfile(small, iccProfile('RGB ', {}))],
])('%s is refused rather than misread', async (_, png) => {
    await expect(copyOf(png)).rejects.toMatchObject({
        message: 'Unsupported image',
        detail: expect.stringContaining('colour profile'),
    });
});

test('a truncated or mutated colour profile gives a usable space or a message', () => {
    const edits = fc.array(fc.tuple(fc.integer({ min: 128, max: P3_PROFILE.length - 1 }), fc.nat(255)), {
        maxLength: 4,
    });
    const property = fc.property(edits, fc.nat(2 * P3_PROFILE.length), (changes, length) => {
        const profile = Uint8Array.from(P3_PROFILE);
        for (const [at, value] of changes) profile[at] = value;
        try {
            const { curves, matrix } = colourSpaceOf(pngChunks(withProfile(small, profile.subarray(0, length))));
            return [...matrix, ...curves.map((curve) => curve(1))].every(Number.isFinite);
        } catch (error) {
            return error instanceof UserError;
        }
    });
    fc.assert(property, { seed: 6, numRuns: 2000 });
});

test.each([
    [4000, 3000, 2048, 1536],
    [4000, 6000, 1365, 2048],
    [10000, 1000, 2048, 205],
    [30000, 1, 2048, 1],
    [16, 12, 16, 12],
])('%i × %i shrinks to %i × %i', (width, height, workingWidth, workingHeight) => {
    expect(shrinkSteps({ width, height }).at(-1)).toEqual({ width: workingWidth, height: workingHeight });
});

test.each([2600, 3840, 4000, 4032, 4080, 6001, 8000])(
    'a bilinear resizer does not turn fine stripes %i pixels wide into bands',
    (width) => {
        const bilinear = (line, { width: length }) =>
            Array.from({ length }, (_, i) => {
                const at = Math.max(0, ((i + 0.5) * line.length) / length - 0.5);
                const left = line[Math.floor(at)];
                return left + (at % 1) * ((line[Math.ceil(at)] ?? left) - left);
            });
        const shrunk = shrinkSteps({ width, height: 1 }).reduce(
            bilinear,
            Array.from({ length: width }, (_, x) => 255 * (x % 2)),
        );
        const averages = Array.from(
            { length: 128 },
            (_, i) => shrunk.slice(16 * i, 16 * i + 16).reduce((a, b) => a + b) / 16,
        );
        expect(Math.max(...averages.map((gray) => Math.abs(gray - 127.5)))).toBeLessThan(12);
    },
);
