// Judges a picked file from its size and header. A decoder would first spend 160 MB on 40 megapixels, and would show
// an animation or half a download without complaint.
import { imageDimensionsFromData } from 'image-dimensions';
import isAnimated from 'is-animated';

import { decimal } from '../utilities/format';
import { asBuffer, asciiAt, viewOf } from './bytes';
import { eachWebpChunk, heifBoxes, pngChunks } from './chunks';
import { mendJpegEnd } from './jpegEnd';
import { takeOrientation } from './orientation';
import { cutShort, tooLarge, unsupported } from './refusals';

const LIMIT = 40_000_000;
const SEQUENCE_BRANDS = ['msf1', 'avis', 'hevc', 'hevx', 'hevm', 'hevs'];
// How HEIC and AVIF name an alpha plane, as against a depth or gain map.
const ALPHA_PLANES = ['urn:mpeg:hevc:2015:auxid:1', 'urn:mpeg:mpegB:cicp:systems:auxiliary:alpha'];
const TIFF_STARTS = /^(II[*+U]\0|IIR[OS]|MM\0[*+]|MMOR)/;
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

/** Decoders enlarge a GIF's screen to hold its first frame. */
function gifSize(bytes, screen) {
    const [EXTENSION, FRAME] = [0x21, 0x2c];
    let at = 13 + (bytes[10] & 0x80 ? 6 << (bytes[10] & 7) : 0);
    for (; at < bytes.length && bytes[at] !== FRAME; at++) {
        if (bytes[at] === EXTENSION) for (at += 2; bytes[at];) at += bytes[at] + 1;
    }
    if (at + 9 > bytes.length) throw cutShort();
    const [left, top, width, height] = [1, 3, 5, 7].map((offset) => viewOf(bytes).getUint16(at + offset, true));
    return { ...screen, width: Math.max(screen.width, left + width), height: Math.max(screen.height, top + height) };
}

function statedSize(bytes) {
    const image = imageDimensionsFromData(bytes) ?? bmpSize(bytes);
    return image?.type === 'gif' ? gifSize(bytes, image) : image;
}

/** A brand only says what a file may hold: the frames are in a track. A sequence need not state a picture's size. */
function isHeifSequence(boxes) {
    return boxes.has('moov') && SEQUENCE_BRANDS.some((brand) => asBuffer(boxes.get('ftyp')).includes(brand));
}

const HAS_FRAMES = {
    // is-animated needs an ArrayBuffer of exactly the file: given a Uint8Array, it always answers no.
    gif: (bytes) => isAnimated(new Uint8Array(bytes).buffer),
    png: (bytes) => ['acTL', 'fdAT'].every((type) => pngChunks(bytes).has(type)),
    webp: (bytes) => [...eachWebpChunk(bytes)].filter(({ type }) => type === 'ANMF').length > 1,
};

const IS_WHOLE = {
    png: (bytes) => pngChunks(bytes).has('IEND'),
    webp: (bytes) => viewOf(bytes).getUint32(4, true) + 8 <= bytes.length,
};

function whyUnknown(bytes) {
    if (bytes.length === 0) return 'The file is empty.';
    if (TIFF_STARTS.test(asciiAt(bytes, 0))) return 'TIFF and RAW files are not read. Save it as JPEG or PNG.';
    return 'The file is damaged, or is not a JPEG, PNG, WebP, GIF, BMP, HEIC or AVIF picture.';
}

const isOpaqueHeif = (boxes) =>
    boxes.has('meta') && !ALPHA_PLANES.some((name) => asBuffer(boxes.get('meta')).includes(name));

/**
 * Slices of work that give a still image's `type` and stored size, or throw the refusal. `isOpaquePhoto` marks a
 * camera's format with no transparency. Where the decoder needs other bytes than the file's, they are `mended`, and
 * an `orientation` is one that the decoder will then not apply.
 */
export function* checkHeader(bytes) {
    const image = statedSize(bytes);
    const boxes = heifBoxes(bytes);
    if (isHeifSequence(boxes) || HAS_FRAMES[image?.type]?.(bytes)) {
        throw unsupported('It is animated. Choose a still picture.');
    }
    if (!(image?.width > 0 && image.height > 0)) throw unsupported(whyUnknown(bytes));
    checkPixelCount(image);
    yield;
    if (IS_WHOLE[image.type]?.(bytes) === false) throw cutShort();
    if (image.type === 'jpeg') return { ...image, isOpaquePhoto: true, ...(yield* mendJpegEnd(bytes)) };
    return { ...image, isOpaquePhoto: isOpaqueHeif(boxes), ...takeOrientation(bytes, image.type) };
}
