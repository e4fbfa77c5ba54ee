import { Buffer } from 'buffer';

export const asBuffer = (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

export const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const asciiAt = (bytes, at, length = 4) => String.fromCharCode(...bytes.subarray(at, at + length));

/** Each whole chunk of a PNG, in order, as { type, data, checksum }. */
export function* eachPngChunk(bytes) {
    const view = viewOf(bytes);
    for (let at = 8; at + 12 <= bytes.length;) {
        const end = at + 8 + view.getUint32(at);
        if (end + 4 > bytes.length) return;
        const type = asciiAt(bytes, at + 4);
        yield { type, data: bytes.subarray(at + 8, end), checksum: view.getInt32(end) };
        if (type === 'IEND') return;
        at = end + 4;
    }
}

/** A PNG's chunks by type (the first of each), as far as they are whole. */
export function pngChunks(bytes) {
    const chunks = new Map();
    for (const { type, data } of eachPngChunk(bytes)) if (!chunks.has(type)) chunks.set(type, data);
    return chunks;
}
