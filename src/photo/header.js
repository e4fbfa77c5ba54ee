// Judges a picked file from its size and header. A decoder would first spend 160 MB on 40 megapixels, and would show
// an animation or half a download without complaint.
import { imageDimensionsFromData } from 'image-dimensions';
import isAnimated from 'is-animated';

import { decimal } from '../utilities/format';
import { asciiAt, pngChunks, viewOf } from './bytes';
import { tooLarge, unsupported } from './refusals';

const LIMIT = 40_000_000;
const HEIF_SEQUENCE_BRANDS = ['msf1', 'hevc', 'hevx', 'hevm', 'hevs'];
const BMP_HEADER_SIZES = [12, 40, 52, 56, 64, 108, 124];

function checkLimit(amount, unit) {
    if (amount <= LIMIT) return;
    // Just over the limit must not read as the limit itself.
    const millions = Math.max(amount / 1e6, 40.1);
    throw tooLarge(`${decimal(millions, 1)} ${unit}; the limit is ${LIMIT / 1e6}.`);
}

export const checkFileSize = (bytes) => checkLimit(bytes, 'MB');

export const checkPixelCount = ({ width, height }) => checkLimit(width * height, 'megapixels');

function bmpSize(bytes) {
    if (bytes.length < 26 || asciiAt(bytes, 0, 2) !== 'BM') return undefined;
    const view = viewOf(bytes);
    const headerSize = view.getUint32(14, true);
    if (!BMP_HEADER_SIZES.includes(headerSize)) return undefined;
    if (headerSize === 12) return { type: 'bmp', width: view.getUint16(18, true), height: view.getUint16(20, true) };
    return { type: 'bmp', width: view.getInt32(18, true), height: Math.abs(view.getInt32(22, true)) };
}

function isHeifSequence(bytes) {
    const end = Math.min(viewOf(bytes).getUint32(0), bytes.length);
    for (let at = 8; at < end; at += 4) {
        if (HEIF_SEQUENCE_BRANDS.includes(asciiAt(bytes, at))) return true;
    }
    return false;
}

/** Whether an end marker follows the main picture's first scan. A thumbnail inside an EXIF segment does not count. */
function jpegEnds(bytes) {
    let at = 2;
    while (at < bytes.length && !(bytes[at] === 0xff && bytes[at + 1] === 0xda)) {
        const isSegment = bytes[at] === 0xff && bytes[at + 1] >= 0xc0 && bytes[at + 1] < 0xff;
        at += isSegment ? 2 + ((bytes[at + 2] << 8) | bytes[at + 3]) : 1;
    }
    for (let end = bytes.lastIndexOf(0xd9); end > at; end = bytes.lastIndexOf(0xd9, end - 1)) {
        if (bytes[end - 1] === 0xff) return true;
    }
    return false;
}

const IS_WHOLE = {
    jpeg: jpegEnds,
    png: (bytes) => pngChunks(bytes).has('IEND'),
    webp: (bytes) => viewOf(bytes).getUint32(4, true) + 8 <= bytes.length,
};

function whyUnknown(bytes) {
    if (bytes.length === 0) return 'The file is empty.';
    if (/^(II|MM)/.test(asciiAt(bytes, 0))) return 'TIFF and RAW files are not read. Save it as JPEG or PNG.';
    return 'The file is damaged, or is not a JPEG, PNG, WebP, GIF, BMP, HEIC or AVIF picture.';
}

/** The stored size and type of a still image within the limits. Throws the refusal for anything else. */
export function checkHeader(bytes) {
    const image = imageDimensionsFromData(bytes) ?? bmpSize(bytes);
    if (!(image?.width > 0 && image.height > 0)) throw unsupported(whyUnknown(bytes));
    checkPixelCount(image);
    // is-animated needs an ArrayBuffer of exactly the file: given a Uint8Array, it always answers no.
    const exact = bytes.length === bytes.buffer.byteLength ? bytes : new Uint8Array(bytes);
    if (isAnimated(exact.buffer) || (image.type === 'heic' && isHeifSequence(bytes))) {
        throw unsupported('It is animated. Choose a still picture.');
    }
    if (IS_WHOLE[image.type]?.(bytes) === false) throw unsupported('The file is cut short. Save or download it again.');
    return image;
}
