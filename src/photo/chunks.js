// The parts that PNG, WebP and HEIF files are made of. A part is { type, data, start, end }, and its `start` and `end`
// include its framing.
import CRC32 from 'crc-32';

import { asciiAt, viewOf } from '../utilities/bytes';
import { checkPartCount } from './refusals';

const PARTS_PER_SLICE = 256;
// The box that each of these lies in. The picture's size and its alpha plane are in the last.
const HEIF_NESTING = ['meta', 'iprp', 'ipco'];

/** Each whole chunk of a PNG, in order, with its `checksum`. */
export function* eachPngChunk(bytes) {
    const view = viewOf(bytes);
    for (let at = 8; at + 12 <= bytes.length;) {
        const end = at + 8 + view.getUint32(at);
        // No type starts with a zero: that is the padding of an unfinished download.
        if (end + 4 > bytes.length || bytes[at + 4] === 0) return;
        const type = asciiAt(bytes, at + 4);
        yield { type, data: bytes.subarray(at + 8, end), checksum: view.getInt32(end), start: at, end: end + 4 };
        if (type === 'IEND') return;
        at = end + 4;
    }
}

export const pngChecksum = (type, data) => CRC32.buf(data, CRC32.str(type));

/** The first data of each type in a PNG that the system or this app wrote, as far as its chunks are whole. */
export function pngChunks(bytes) {
    const chunks = new Map();
    for (const { type, data } of eachPngChunk(bytes)) if (!chunks.has(type)) chunks.set(type, data);
    return chunks;
}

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

/** Each box of a HEIF or AVIF, and those in HEIF_NESTING. A second `ftyp` starts a motion photo's clip, and ends them. */
export function* eachHeifBox(bytes, from = 0, to = bytes.length, depth = 0) {
    const view = viewOf(bytes);
    for (let at = from; at + 8 <= to;) {
        const type = asciiAt(bytes, at + 4);
        if (depth === 0 && type === 'ftyp' && at > 0) return;
        // A size of 1 is followed by one of 64 bits, whose upper half is zero within the limit on files.
        const isLong = view.getUint32(at) === 1 && at + 16 <= to;
        const size = view.getUint32(isLong ? at + 12 : at);
        const [dataAt, end] = [at + (isLong ? 16 : 8), size < 8 ? to : Math.min(to, at + size)];
        yield { type, data: bytes.subarray(dataAt, end), start: at, end };
        // Only `meta` has a version and flags before its boxes.
        if (type === HEIF_NESTING[depth]) yield* eachHeifBox(bytes, dataAt + (depth === 0 ? 4 : 0), end, depth + 1);
        at = end;
    }
}

/** Slices of work that walk a picked file's `parts` once, and give a function that lists those of a type. */
export function* listParts(parts, kind) {
    const byType = new Map();
    let count = 0;
    for (const part of parts) {
        checkPartCount(++count, kind);
        if (!byType.has(part.type)) byType.set(part.type, []);
        byType.get(part.type).push(part);
        if (count % PARTS_PER_SLICE === 0) yield;
    }
    return (type) => byType.get(type) ?? [];
}
