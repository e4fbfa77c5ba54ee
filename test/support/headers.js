// The smallest files that each format's header check can judge. Only the GIFs would decode.
import { bytesOf, u16, u32 } from './pictures';

const little = (bytes) => [...bytes].reverse();

export function gif(frames) {
    const frame = [0x2c, 0, 0, 0, 0, 1, 0, 1, 0, 0, 2, 2, 0x44, 1, 0];
    return bytesOf('GIF89a', [1, 0, 1, 0, 0x80, 0, 0, 0, 0, 0, 255, 255, 255], ...Array(frames).fill(frame), ';');
}

export function webp(width, height, { animated } = {}) {
    const size = [width, height].flatMap((pixels) => little(u32(pixels - 1)).slice(0, 3));
    return bytesOf('RIFF', little(u32(26)), 'WEBPVP8X', little(u32(10)), [animated ? 2 : 0, 0, 0, 0], size, 'rest');
}

export const bmp = (width, height) =>
    bytesOf('BM', Array(12).fill(0), little(u32(40)), little(u32(width)), little(u32(height)), Array(28).fill(0));

const box = (type, ...parts) => bytesOf(u32(8 + bytesOf(...parts).length), type, ...parts);

/** A HEIF or AVIF whose first item is a tile, and whose second is the picture. */
export function heif(brands, width, height) {
    const size = (w, h) => box('ispe', u32(0), u32(w), u32(h));
    const links = box('ipma', u32(0), u32(2), u16(1), [1, 1], u16(2), [1, 2]);
    const properties = box('iprp', box('ipco', size(512, 512), size(width, height)), links);
    return bytesOf(
        box('ftyp', brands[0], u32(0), ...brands),
        box('meta', u32(0), box('pitm', u32(0), u16(2)), properties),
    );
}
