// The parts that PNG, WebP and HEIF files are made of. A part's `start` and `end` include its framing.
import CRC32 from 'crc-32';

import { asciiAt, viewOf } from './bytes';

/** Each whole chunk of a PNG, in order, as { type, data, checksum, start, end }. */
export function* eachPngChunk(bytes) {
    const view = viewOf(bytes);
    for (let at = 8; at + 12 <= bytes.length;) {
        const end = at + 8 + view.getUint32(at);
        if (end + 4 > bytes.length) return;
        const type = asciiAt(bytes, at + 4);
        yield { type, data: bytes.subarray(at + 8, end), checksum: view.getInt32(end), start: at, end: end + 4 };
        if (type === 'IEND') return;
        at = end + 4;
    }
}

export const pngChecksum = (type, data) => CRC32.buf(data, CRC32.str(type));

/** A PNG's chunks by type (the first of each), as far as they are whole. */
export function pngChunks(bytes) {
    const chunks = new Map();
    for (const { type, data } of eachPngChunk(bytes)) if (!chunks.has(type)) chunks.set(type, data);
    return chunks;
}

/** Each chunk of a WebP, as { type, data, start, end }. */
export function* eachWebpChunk(bytes) {
    const view = viewOf(bytes);
    const riffEnd = Math.min(bytes.length, 8 + view.getUint32(4, true));
    for (let at = 12; at + 8 <= riffEnd;) {
        const length = view.getUint32(at + 4, true);
        const end = Math.min(riffEnd, at + 8 + length + (length % 2));
        yield { type: asciiAt(bytes, at), data: bytes.subarray(at + 8, at + 8 + length), start: at, end };
        at = end;
    }
}

/** The top-level boxes of a HEIF or AVIF by type. A second `ftyp` starts a motion photo's clip, and ends them. */
export function heifBoxes(bytes) {
    const view = viewOf(bytes);
    const boxes = new Map();
    for (let at = 0; at + 8 <= bytes.length;) {
        const type = asciiAt(bytes, at + 4);
        if ((type === 'ftyp') !== (at === 0)) break;
        // A size of 1 is followed by one of 64 bits, whose upper half is zero within the limit on files.
        const stated = view.getUint32(at);
        const size = stated === 1 && at + 16 <= bytes.length ? view.getUint32(at + 12) : stated;
        const end = size < 8 ? bytes.length : at + size;
        boxes.set(type, bytes.subarray(at + 8, end));
        at = end;
    }
    return boxes;
}
