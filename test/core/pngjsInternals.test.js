// If one of these fails after pngjs is updated, its internals have changed: see src/photo/pngjsInternals.js.
import { inflateSync } from 'node:zlib';

import * as fc from 'fast-check';
import { PNG } from 'pngjs';

import { eachPngChunk, pngChunks } from '../../src/photo/chunks';
import { createUnfilter } from '../../src/photo/pngjsInternals';
import { readGray, readStoredGray } from '../../src/photo/readPng';
import { grayPng } from '../../src/photo/writePng';
import { runNow } from '../../src/utilities/pacing';
import { graysOf } from '../support/colour';
import { bytesOf, draw, pngOf } from '../support/pictures';
import { chunkOf } from '../support/pngChunk.mjs';
import { randomFrom } from '../support/random.mjs';

const random = randomFrom(7);
const noise = (width, height) => draw(width, height, () => 256 * random());

test.each([0, 1, 2, 3, 4])('rows with filter %i are handed over as soon as they are whole', (filterType) => {
    const picture = noise(5, 3);
    const png = PNG.sync.write(picture, { colorType: 0, inputColorType: 0, inputHasAlpha: false, filterType });
    const rows = [];
    const unfilter = createUnfilter(png, (row) => rows.push([...row]));
    const inflated = inflateSync(pngChunks(png).get('IDAT'));
    unfilter(inflated.subarray(0, 8));
    expect(rows).toHaveLength(1);
    unfilter(inflated.subarray(8));
    expect(rows.flat()).toEqual([...picture.data]);
});

test("what the packer writes in slices, pngjs's public reader reads", () => {
    const picture = noise(701, 300);
    expect(Buffer.from(graysOf(runNow(grayPng(picture)))).equals(picture.data)).toBe(true);
});

test('any depth, channels, compression and division into chunks reads as the same grays', () => {
    const forms = fc.record({
        width: fc.integer({ min: 1, max: 300 }),
        height: fc.integer({ min: 1, max: 130 }),
        isPlain: fc.boolean(),
        chunkBytes: fc.constantFrom(1, 7, 2050, 8192, 1e6),
        bitDepth: fc.constantFrom(8, 16),
        colorType: fc.constantFrom(0, 2, 4, 6),
        deflateLevel: fc.constantFrom(0, 1, 9),
    });
    const property = fc.property(forms, ({ width, height, isPlain, chunkBytes, ...options }) => {
        const picture = isPlain ? draw(width, height, () => 90) : noise(width, chunkBytes < 10 ? 2 : height);
        const white = 2 ** options.bitDepth - 1;
        const data = new (white > 255 ? Uint16Array : Uint8Array)(4 * picture.data.length);
        data.forEach((_, i) => (data[i] = i % 4 === 3 ? white : (picture.data[i >> 2] * white) / 255));
        const whole = PNG.sync.write({ ...picture, data }, { ...options });
        const compressed = pngChunks(whole).get('IDAT');
        const parts = Array.from({ length: Math.ceil(compressed.length / chunkBytes) }, (_, i) =>
            chunkOf('IDAT', compressed.subarray(i * chunkBytes, (i + 1) * chunkBytes)),
        );
        const png = Buffer.concat([whole.subarray(0, 33), ...parts, chunkOf('IEND', [])]);
        return Buffer.from(runNow(readGray(png)).data).equals(picture.data);
    });
    fc.assert(property, { seed: 8, numRuns: 120 });
});

test('a PNG that lacks rows, or a stored one with a changed byte, is an error and not a wrong picture', () => {
    const png = Buffer.from(runNow(grayPng(noise(700, 300))));
    const chunks = [...eachPngChunk(png)].map(({ type, data }) => chunkOf(type, data));
    const short = bytesOf(png.subarray(0, 8), ...chunks.slice(0, -2), chunks.at(-1));
    expect(() => runNow(readGray(short))).toThrow('before its last row');
    png[5000] ^= 1;
    expect(() => runNow(readStoredGray(png))).toThrow('damaged');
});

test('a plain picture, which compresses a thousandfold, is still read in small slices', () => {
    const rowsRead = [0];
    const slices = readGray(pngOf(draw(2048, 1024, () => 255)), () => rowsRead[0]++);
    while (!slices.next().done) rowsRead.unshift(0);
    expect(Math.max(...rowsRead)).toBeLessThan(20);
});
