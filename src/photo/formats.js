// What each format's structure says of a picked file, in one walk of it. A reader gives the stated `width` and `height`
// and any of `isAnimated`, `isCutShort`, `isOpaquePhoto` (a camera's format, with no transparency) and its `exif` chunk.
import { imageDimensionsFromData } from 'image-dimensions';

import { asciiAt, viewOf } from '../utilities/bytes';
import { eachHeifBox, eachPngChunk, eachWebpChunk, listParts } from './chunks';
import { readJpeg } from './jpegSegments';
import { checkPartCount } from './refusals';

// A PNG, GIF or WebP states its size within these. image-dimensions copies and searches all that it is given.
const HEAD_BYTES = 64;
const BRAND_LIST_BYTES = 256;
const SEQUENCE_BRANDS = ['msf1', 'avis', 'hevc', 'hevx', 'hevm', 'hevs'];
// How HEIC and AVIF name an alpha plane, as against a depth or gain map.
const ALPHA_PLANES = ['urn:mpeg:hevc:2015:auxid:1', 'urn:mpeg:mpegB:cicp:systems:auxiliary:alpha'];
const BMP_HEADER_SIZES = [12, 40, 52, 56, 64, 108, 124];
const GIF = { extension: 0x21, frame: 0x2c, blocksPerSlice: 16_384 };

function* readPng(bytes) {
    const chunks = yield* listParts(eachPngChunk(bytes), 'chunks');
    const has = (type) => chunks(type).length > 0;
    return { isAnimated: has('acTL') && has('fdAT'), isCutShort: !has('IEND'), exif: chunks('eXIf')[0] };
}

function* readWebp(bytes) {
    const chunks = yield* listParts(eachWebpChunk(bytes), 'chunks');
    const isCutShort = viewOf(bytes).getUint32(4, true) + 8 > bytes.length;
    return { isAnimated: chunks('ANMF').length > 1, isCutShort, exif: chunks('EXIF')[0] };
}

/** Slices of work that give where a GIF's first two frames start. */
function* gifFrames(bytes) {
    const paletteBytes = (flags) => (flags & 0x80 ? 6 << (flags & 7) : 0);
    const frames = [];
    let isInData = false;
    for (let at = 13 + paletteBytes(bytes[10]), count = 1; at < bytes.length && frames.length < 2; count++) {
        const byte = bytes[at];
        if (isInData) {
            isInData = byte > 0;
            at += 1 + byte;
        } else if (byte === GIF.frame || byte === GIF.extension) {
            if (byte === GIF.frame) frames.push(at);
            isInData = true;
            at += byte === GIF.frame ? 11 + paletteBytes(bytes[at + 9]) : 2;
        } else {
            // Decoders step over stray bytes on the way to the first frame. After it, they are the end.
            at = frames.length > 0 ? bytes.length : at + 1;
        }
        if (count % GIF.blocksPerSlice === 0) yield checkPartCount(count, 'data blocks');
    }
    return frames;
}

function* readGif(bytes, screen) {
    const [first = Infinity, second] = yield* gifFrames(bytes);
    if (first + 9 > bytes.length) return { isCutShort: true };
    const [left, top, width, height] = [1, 3, 5, 7].map((offset) => viewOf(bytes).getUint16(first + offset, true));
    // Decoders enlarge the screen to hold the first frame.
    const size = { width: Math.max(screen.width, left + width), height: Math.max(screen.height, top + height) };
    return { ...size, isAnimated: second !== undefined };
}

function* readHeif(bytes) {
    const boxes = yield* listParts(eachHeifBox(bytes), 'boxes');
    // image-dimensions reads these lists in one go.
    const lists = [...boxes('ftyp'), ...boxes('ipma')];
    checkPartCount(
        lists.reduce((sum, { data }) => sum + data.length, 0),
        'bytes of brands and links',
    );

    const brands = asciiAt(boxes('ftyp')[0].data, 0, BRAND_LIST_BYTES);
    const namesAlpha = ({ data }) => ALPHA_PLANES.some((name) => asciiAt(data, 4, name.length) === name);
    return {
        ...imageDimensionsFromData(bytes.subarray(0, boxes('meta')[0]?.end ?? 0)),
        // A brand only says what a file may hold: the frames are in a track.
        isAnimated: boxes('moov').length > 0 && SEQUENCE_BRANDS.some((brand) => brands.includes(brand)),
        isOpaquePhoto: !boxes('auxC').some(namesAlpha),
    };
}

function readBmp(bytes) {
    const view = viewOf(bytes);
    const headerSize = bytes.length >= 26 && view.getUint32(14, true);
    if (!BMP_HEADER_SIZES.includes(headerSize)) return {};
    if (headerSize === 12) return { width: view.getUint16(18, true), height: view.getUint16(20, true) };
    return { width: view.getInt32(18, true), height: Math.abs(view.getInt32(22, true)) };
}

const READERS = { png: readPng, webp: readWebp, gif: readGif };

/** Slices of work that give what a file says of itself, with its `type`. An unknown one has no size. */
export function* readStructure(bytes) {
    if (asciiAt(bytes, 0, 3) === '\xff\xd8\xff')
        return { type: 'jpeg', isOpaquePhoto: true, ...(yield* readJpeg(bytes)) };
    if (asciiAt(bytes, 4) === 'ftyp') return yield* readHeif(bytes);
    if (asciiAt(bytes, 0, 2) === 'BM') return { type: 'bmp', ...readBmp(bytes) };
    const stated = imageDimensionsFromData(bytes.subarray(0, HEAD_BYTES));
    return stated ? { ...stated, ...(yield* READERS[stated.type](bytes, stated)) } : {};
}
