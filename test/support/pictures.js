// The tests draw their own pictures.
import { encode as encodeJpeg } from 'jpeg-js';
import { PNG } from 'pngjs';

import { u16, u32 } from './bigEndian';

/** A gray picture. `shade` gets each pixel's centre. */
export function draw(width, height, shade) {
    const data = new Uint8Array(width * height);
    for (let i = 0; i < data.length; i++) data[i] = shade((i % width) + 0.5, Math.floor(i / width) + 0.5);
    return { data, width, height };
}

/** White, with a black block in the top-left corner and a mid-gray circle in the middle. */
export const card = (width, height) =>
    draw(width, height, (x, y) => {
        if (x < width / 4 && y < height / 4) return 0;
        return Math.hypot(x - width / 2, y - height / 2) < Math.min(width, height) / 5 ? 128 : 255;
    });

export const pngOf = (picture) =>
    PNG.sync.write(picture, { colorType: 0, inputColorType: 0, inputHasAlpha: false, filterType: 0 });

export function jpegOf({ data, width, height }) {
    const rgba = new Uint32Array(data.length).map((_, i) => data[i] * 0x010101 + 0xff000000);
    return encodeJpeg({ data: new Uint8Array(rgba.buffer), width, height }, 90).data;
}

/** One row of RGBA pixels, or of whichever channels `options` name. */
export function pixelsPng(pixels, options = {}) {
    const data = (options.bitDepth === 16 ? Uint16Array : Uint8Array).from(pixels.flat());
    return PNG.sync.write({ width: pixels.length, height: 1, data }, { ...options });
}

export const bytesOf = (...parts) =>
    Buffer.concat(parts.map((part) => (typeof part === 'string' ? Buffer.from(part, 'latin1') : Buffer.from(part))));

export const withSegment = (jpeg, marker, body) =>
    bytesOf(jpeg.subarray(0, 2), [0xff, marker], u16(body.length + 2), body, jpeg.subarray(2));

export const PRIVATE_TEXT = 'GPS 12.3456N 65.4321E';

/** An EXIF block that holds an orientation, a private description, and optionally a size and density. */
export function exifOf({ orientation = 1, dpi = [72, 72], statedSize = [1, 1] }) {
    const entry = (tag, type, count, value) => bytesOf(u16(tag), u16(type), u32(count), value);
    const short = (tag, value) => entry(tag, 3, 1, [...u16(value), 0, 0]);
    const [densityAt, sizesAt, textAt] = [86, 102, 132];
    return bytesOf(
        'MM\0*',
        u32(8),
        u16(6),
        entry(0x010e, 2, PRIVATE_TEXT.length + 1, u32(textAt)),
        short(0x0112, orientation),
        entry(0x011a, 5, 1, u32(densityAt)),
        entry(0x011b, 5, 1, u32(densityAt + 8)),
        short(0x0128, 2),
        entry(0x8769, 4, 1, u32(sizesAt)),
        u32(0),
        ...dpi.flatMap((value) => [u32(value), u32(1)]),
        u16(2),
        short(0xa002, statedSize[0]),
        short(0xa003, statedSize[1]),
        u32(0),
        `${PRIVATE_TEXT}\0`,
    );
}

export const withExif = (jpeg, fields) => withSegment(jpeg, 0xe1, bytesOf('Exif\0\0', exifOf(fields)));

/** How a camera with this EXIF orientation stores an upright picture. */
export function storedAs({ data, width, height }, orientation) {
    const turned = orientation > 4;
    return draw(turned ? height : width, turned ? width : height, (column, row) => {
        const [x, y] = turned ? [row, column] : [column, row];
        const uprightX = [2, 3, 6, 7].includes(orientation) ? width - x : x;
        const uprightY = [3, 4, 7, 8].includes(orientation) ? height - y : y;
        return data[Math.floor(uprightY) * width + Math.floor(uprightX)];
    });
}
