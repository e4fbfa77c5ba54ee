import { pngChunks } from '../../src/photo/chunks';
import { readGray } from '../../src/photo/readPng';
import { runNow } from '../../src/utilities/pacing';
import { u32 } from '../support/bigEndian';
import { bytesOf, card, pngOf } from '../support/pictures';
import { chunkOf } from '../support/pngChunk.mjs';

const picture = card(40, 30);
const png = pngOf(picture);

test('a PNG is read wherever its data is split into chunks', () => {
    const chunks = Array.from(pngChunks(png).get('IDAT'), (byte) => chunkOf('IDAT', [byte]));
    expect(runNow(readGray(bytesOf(png.subarray(0, 33), ...chunks, chunkOf('IEND', []))))).toEqual(picture);
});

test('a PNG with fewer rows than it states is not filled up with black', () => {
    const taller = bytesOf(
        png.subarray(0, 8),
        chunkOf('IHDR', [...u32(40), ...u32(31), 8, 0, 0, 0, 0]),
        png.subarray(33),
    );
    expect(() => runNow(readGray(taller))).toThrow('ends before its last row');
});
