// The pieces of a gray JPEG, as plain arrays of bytes.
import { u16 } from './bigEndian';

const codes = (part) => (typeof part === 'string' ? Array.from(part, (letter) => letter.charCodeAt(0)) : part);
export const flat = (parts) => parts.flatMap(codes);

export const SOI = [0xff, 0xd8];
export const segment = (marker, ...body) => flat([[0xff, marker], u16(flat(body).length + 2), ...body]);
export const frame = (marker, width = 8000, height = 5000) =>
    segment(marker, [8], u16(height), u16(width), [1, 1, 0x11, 0]);
/** A table whose one code is a single zero bit. */
export const table = (id, symbol) => segment(0xc4, [id, 1], Array(15).fill(0), [symbol]);
export const scan = (first, last, bits) => segment(0xda, [1, 1, 0, first, last, bits]);

/** A square with no end marker, `across` blocks wide, in which each block takes one byte. */
export function bytePerBlockJpeg(across, restartInterval) {
    const data = Array.from({ length: across * across }, (_, i) => {
        const isRestart = i > 0 && i % restartInterval === 0;
        return [...(isRestart ? [0xff, 0xd0 + ((i / restartInterval - 1) % 8)] : []), i % 2 ? 0x3e : 0x40];
    });
    const head = [SOI, frame(0xc0, 8 * across, 8 * across), table(0, 6), table(0x10, 0)];
    return Uint8Array.from(flat([...head, segment(0xdd, u16(restartInterval)), scan(0, 63, 0), ...data]));
}
