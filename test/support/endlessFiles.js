// Files of about `size` bytes that would keep an unbounded header check busy, each with the verdict that it should get.
// The benchmark times them on Hermes, so they are made with typed arrays alone.
import { u16, u32 } from './bigEndian';
import { flat, frame, scan, segment, SOI, table } from './jpegParts';

/** `head`, then `unit` as often as fits, then `tail`. */
function filled(size, head, unit, tail = []) {
    const [start, piece, end] = [head, unit, tail].map(flat);
    const middle = piece.length * Math.floor((size - start.length - end.length) / piece.length);
    const bytes = new Uint8Array(start.length + middle + end.length);
    bytes.set([...start, ...piece]);
    for (let done = piece.length; done < middle; done *= 2) {
        bytes.set(bytes.subarray(start.length, start.length + Math.min(done, middle - done)), start.length + done);
    }
    bytes.set(end, start.length + middle);
    return bytes;
}

const PNG_HEAD = ['\x89PNG\r\n\x1a\n', u32(13), 'IHDR', u32(8000), u32(5000), [8, 2, 0, 0, 0], u32(0)];
const emptyChunk = (type) => [u32(0), type, u32(0)];
const webpHead = (size) => [
    'RIFF',
    u32(size - 20).reverse(),
    'WEBPVP8X',
    [10, 0, 0, 0],
    [0, 0, 0, 0, 9, 0, 0, 9, 0, 0],
];
const GIF_HEAD = ['GIF89a', [1, 0, 1, 0, 0, 0, 0], [0x2c, 0, 0, 0, 0, 1, 0, 1, 0, 0, 2]];
const HEIF_HEAD = [u32(16), 'ftypheic', u32(0)];

const BASELINE_HEAD = [SOI, frame(0xc0), table(0, 0), table(0x10, 0x01), scan(0, 63, 0)];

/** 40 megapixels in `count` scans, the last cut short. Nearly all are empty: 15 zero bits pass over 16,384 blocks. */
function emptyScans(count) {
    const empty = (bits) => flat([scan(1, 63, bits), Array(74).fill(0)]);
    const dc = flat([scan(0, 0, 0), Array(78_125).fill(0)]);
    const refining = Array(count - 3).fill(empty(0x21));
    return Uint8Array.from(
        flat([
            SOI,
            frame(0xc2),
            table(0, 0),
            table(0x10, 0xe0),
            dc,
            empty(0x02),
            ...refining,
            empty(0x10).slice(0, -20),
            [1],
        ]),
    );
}

const TOO_MANY = 'more than';
const CUT_SHORT = 'cut short';

export const ENDLESS_FILES = [
    [
        'PNG whose download stopped, then zeros',
        CUT_SHORT,
        (size) => filled(size, [...PNG_HEAD, u32(8192), 'IDAT'], [[0]]),
    ],
    ['JPEG whose download stopped, then zeros', CUT_SHORT, (size) => filled(size, BASELINE_HEAD, [[0]])],
    ['PNG of tiny chunks', TOO_MANY, (size) => filled(size, PNG_HEAD, emptyChunk('IDAT'), emptyChunk('IEND'))],
    ['WebP of tiny chunks', TOO_MANY, (size) => filled(size, webpHead(size), ['JUNK', u32(0)])],
    ['GIF of tiny data blocks', TOO_MANY, (size) => filled(size, GIF_HEAD, [[1, 0]], [[0], ';'])],
    ['HEIC of tiny boxes', TOO_MANY, (size) => filled(size, [...HEIF_HEAD, u32(0), 'meta', u32(0)], [u32(8), 'free'])],
    ['HEIC of endless brands', TOO_MANY, (size) => filled(size, [u32(size - 8), 'ftyp'], ['heic'])],
    ['JPEG of empty comments', TOO_MANY, (size) => filled(size, [SOI], [segment(0xfe)], BASELINE_HEAD.slice(1))],
    ['JPEG of fill bytes', CUT_SHORT, (size) => filled(size, BASELINE_HEAD, [[0xff]])],
    [
        'JPEG that lacks its restart markers',
        CUT_SHORT,
        (size) => filled(size, [SOI, segment(0xdd, u16(1)), ...BASELINE_HEAD.slice(1)], [Array(30).fill(0), [1]]),
    ],
    ['JPEG of 100 empty scans', TOO_MANY, () => emptyScans(100)],
    ['JPEG of 64 empty scans', CUT_SHORT, () => emptyScans(64)],
].map(([kind, verdict, make]) => ({ kind, verdict, make }));
