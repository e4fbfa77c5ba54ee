import { Buffer } from 'buffer';

export const asBuffer = (bytes) => Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);

export const viewOf = (bytes) => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

export const asciiAt = (bytes, at, length = 4) => String.fromCharCode(...bytes.subarray(at, at + length));

/** The bytes with those from `start` to `end` replaced by `others`, as a plain Uint8Array. */
export function spliced(bytes, start, end, others = []) {
    const result = new Uint8Array(bytes.length - (end - start) + others.length);
    result.set(bytes.subarray(0, start));
    result.set(others, start);
    result.set(bytes.subarray(end), start + others.length);
    return result;
}
