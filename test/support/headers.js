// The smallest files that each format's header check can judge. Only the GIFs would decode.
import { u16, u32 } from './bigEndian';
import { bytesOf } from './pictures';

const little = (bytes) => [...bytes].reverse();

/** Its screen is one pixel, whatever size its frames state. */
export function gif(frames, width = 1, height = 1) {
    const control = [0x21, 0xf9, 4, 0, 0x2c, 0, 0, 0];
    const frame = [...control, 0x2c, 0, 0, 0, 0, ...little(u16(width)), ...little(u16(height)), 0, 2, 2, 0x44, 1, 0];
    return bytesOf('GIF89a', [1, 0, 1, 0, 0x80, 0, 0, 0, 0, 0, 255, 255, 255], ...Array(frames).fill(frame), ';');
}

const riffChunk = (type, data) => bytesOf(type, little(u32(data.length)), data, Array(data.length % 2).fill(0));

/** With `frames`, an animation container. It decodes if `picture` is the image chunk of a real WebP. */
export function webp(width, height, { frames = 0, exif, picture = riffChunk('VP8 ', bytesOf('odd')) } = {}) {
    const size = [width, height].flatMap((pixels) => little(u32(pixels - 1)).slice(0, 3));
    const frame = riffChunk('ANMF', bytesOf(Array(6).fill(0), size, [0, 0, 0, 0], picture));
    const body = bytesOf(
        'WEBP',
        riffChunk('VP8X', bytesOf([(frames ? 2 : 0) + (exif ? 8 : 0), 0, 0, 0], size)),
        ...(frames ? [riffChunk('ANIM', Buffer.alloc(6)), ...Array(frames).fill(frame)] : [picture]),
        exif ? riffChunk('EXIF', exif) : [],
    );
    return riffChunk('RIFF', body);
}

export const bmp = (width, height) =>
    bytesOf('BM', Array(12).fill(0), little(u32(40)), little(u32(width)), little(u32(height)), Array(28).fill(0));

export const box = (type, ...parts) => bytesOf(u32(8 + bytesOf(...parts).length), type, ...parts);

/** A HEIF or AVIF whose first item is a tile, and whose second is the picture. `plane` names a further image. */
export function heif(brands, width, height, plane = 'urn:mpeg:hevc:2015:auxid:2') {
    const size = (w, h) => box('ispe', u32(0), u32(w), u32(h));
    const links = box('ipma', u32(0), u32(2), u16(1), [1, 1], u16(2), [1, 2]);
    const properties = box(
        'iprp',
        box('ipco', size(512, 512), size(width, height), box('auxC', u32(0), plane, [0])),
        links,
    );
    return bytesOf(
        box('ftyp', brands[0], u32(0), ...brands),
        box('meta', u32(0), box('pitm', u32(0), u16(2)), properties),
    );
}
