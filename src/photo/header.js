// Judges a picked file from its size and structure. A decoder would first spend 160 MB on 40 megapixels, and would show
// an animation or half a download without complaint.
import { asciiAt } from '../utilities/bytes';
import { decimal } from '../utilities/format';
import { readStructure } from './formats';
import { withEndMarker } from './jpegEnd';
import { takeOrientation } from './orientation';
import { cutShort, tooLarge, unsupported } from './refusals';

const LIMIT = 40_000_000;
const TIFF_STARTS = /^(II[*+U]\0|IIR[OS]|MM\0[*+]|MMOR)/;

function checkLimit(amount, unit) {
    if (amount <= LIMIT) return;
    // Just over the limit must not read as the limit itself.
    const millions = Math.max(amount / 1e6, 40.1);
    throw tooLarge(`${decimal(millions, 1)} ${unit}; the limit is ${LIMIT / 1e6}.`);
}

export const checkFileSize = (bytes) => checkLimit(bytes, 'MB');

export const checkPixelCount = ({ width, height }) => checkLimit(width * height, 'megapixels');

function whyUnknown(bytes) {
    if (bytes.length === 0) return 'The file is empty.';
    if (TIFF_STARTS.test(asciiAt(bytes, 0))) return 'TIFF and RAW files are not read. Save it as JPEG or PNG.';
    return 'The file is damaged, or is not a JPEG, PNG, WebP, GIF, BMP, HEIC or AVIF picture.';
}

/**
 * Slices of work that give a still image's stored size and whether it `isOpaquePhoto`, or throw the refusal. Where the
 * decoder needs other bytes than the file's, they are `bytesToDecode`, and an `orientation` is one that the decoder
 * will then not apply.
 */
export function* checkHeader(bytes) {
    const { type, width, height, isAnimated, isCutShort, isOpaquePhoto, exif, unended } = yield* readStructure(bytes);
    if (isAnimated) throw unsupported('It is animated. Choose a still picture.');
    if (!(width > 0 && height > 0)) throw unsupported(whyUnknown(bytes));
    checkPixelCount({ width, height });
    if (isCutShort) throw cutShort();
    const image = { width, height, isOpaquePhoto: Boolean(isOpaquePhoto) };
    if (unended) return { ...image, bytesToDecode: yield* withEndMarker(bytes, unended) };
    yield;
    return { ...image, ...takeOrientation(bytes, type, exif) };
}
