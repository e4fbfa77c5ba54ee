import { Buffer } from 'buffer';

export const asBuffer = (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

export const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const asciiAt = (bytes, at, length = 4) => String.fromCharCode(...bytes.subarray(at, at + length));

/** A PNG's chunks by type (the first of each), as far as they are whole. */
export function pngChunks(bytes) {
    const view = viewOf(bytes);
    const chunks = new Map();
    for (let at = 8; at + 12 <= bytes.length && !chunks.has('IEND');) {
        const end = at + 8 + view.getUint32(at);
        if (end + 4 > bytes.length) break;
        const type = asciiAt(bytes, at + 4);
        if (!chunks.has(type)) chunks.set(type, bytes.subarray(at + 8, end));
        at = end + 4;
    }
    return chunks;
}
