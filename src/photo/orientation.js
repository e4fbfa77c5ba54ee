// Every decoder applies a JPEG's EXIF orientation, but only some apply a WebP's or a PNG's. So those two reach the
// decoder without their EXIF, and are turned here: once, on every platform.
import { asciiAt, spliced, viewOf } from '../utilities/bytes';
import { PIXELS_PER_SLICE } from '../utilities/pacing';

const ORIENTATION_TAG = 0x0112;
const ENTRY_BYTES = 12;
const WEBP_FLAGS_AT = 20;
const WEBP_HAS_EXIF = 8;

// For each EXIF orientation that is not upright: whether stored rows are upright columns, and which stored axes run
// backwards.
const TURNS = {
    2: { reversesX: true },
    3: { reversesX: true, reversesY: true },
    4: { reversesY: true },
    5: { swaps: true },
    6: { swaps: true, reversesY: true },
    7: { swaps: true, reversesX: true, reversesY: true },
    8: { swaps: true, reversesX: true },
};

function orientationIn(exif) {
    // Some programs keep the prefix that EXIF has inside a JPEG.
    const tiff = asciiAt(exif, 0) === 'Exif' ? exif.subarray(6) : exif;
    if (tiff.length < 8) return undefined;
    const view = viewOf(tiff);
    const isLittle = asciiAt(tiff, 0, 2) === 'II';
    const first = view.getUint32(4, isLittle) + 2;
    const count = first <= tiff.length ? view.getUint16(first - 2, isLittle) : 0;
    const end = Math.min(tiff.length, first + ENTRY_BYTES * count);
    for (let at = first; at + ENTRY_BYTES <= end; at += ENTRY_BYTES) {
        if (view.getUint16(at, isLittle) === ORIENTATION_TAG) return view.getUint16(at + 8, isLittle);
    }
    return undefined;
}

/** For a WebP or PNG whose EXIF `chunk` is not upright: its `orientation`, and `bytesToDecode`, which state none. */
export function takeOrientation(bytes, type, chunk) {
    const orientation = chunk && orientationIn(chunk.data);
    if (!TURNS[orientation]) return {};
    const stripped = spliced(bytes, chunk.start, chunk.end);
    if (type === 'webp') {
        viewOf(stripped).setUint32(4, viewOf(bytes).getUint32(4, true) - (chunk.end - chunk.start), true);
        if (asciiAt(stripped, 12) === 'VP8X') stripped[WEBP_FLAGS_AT] &= ~WEBP_HAS_EXIF;
    }
    return { orientation, bytesToDecode: stripped };
}

export const uprightSize = ({ width, height }, orientation) =>
    TURNS[orientation]?.swaps ? { width: height, height: width } : { width, height };

function gather(source, from, stride, row) {
    for (let i = 0, at = from, end = row.length; i < end; i++, at += stride) row[i] = source[at];
}

/** Slices of work that give a gray picture upright. */
export function* turnUpright(stored, orientation) {
    if (!TURNS[orientation]) return stored;
    const { swaps, reversesX, reversesY } = TURNS[orientation];
    const { width, height } = uprightSize(stored, orientation);
    const corner = (reversesX ? stored.width - 1 : 0) + (reversesY ? stored.data.length - stored.width : 0);
    const strides = [reversesX ? -1 : 1, reversesY ? -stored.width : stored.width];
    const [across, down] = swaps ? strides.reverse() : strides;
    const data = new Uint8Array(stored.data.length);
    const rowsPerSlice = Math.ceil(PIXELS_PER_SLICE / width);
    for (let y = 0; y < height; y++) {
        gather(stored.data, corner + y * down, across, data.subarray(y * width, (y + 1) * width));
        if (y % rowsPerSlice === 0) yield;
    }
    return { data, width, height };
}
