// Some phones save a whole JPEG with no end marker, and a download that stopped part-way has none either. Decoders
// show both without complaint, each with filler of its own, so the two are told apart by counting the coded blocks.
import { spliced } from './bytes';
import { huffmanTables, skipScans } from './jpegScans';
import { cutShort } from './refusals';

const [TABLES, START, END, SCAN, RESTART_INTERVAL] = [0xc4, 0xd8, 0xd9, 0xda, 0xdd];
// Baseline, extended and progressive. Cameras write no other kind.
const FRAMES = [0xc0, 0xc1, 0xc2];
const PROGRESSIVE = 0xc2;
const COEFFICIENTS = 64;
const END_OF_BLOCK = 0;
const BYTES_PER_SLICE = 262_144;
// A picture's last bytes may happen to be zero. More than this many are the padding of an unfinished download.
const MOST_FINAL_ZEROS = 4;

const u16At = (bytes, at) => 256 * bytes[at] + bytes[at + 1];

/** Where the next marker is, apart from restart markers, or the file's length. */
function* nextMarker(bytes, from) {
    for (let start = from; start < bytes.length; start += BYTES_PER_SLICE) {
        const slice = bytes.subarray(start, start + BYTES_PER_SLICE);
        for (let at = slice.indexOf(0xff); at >= 0; at = slice.indexOf(0xff, at + 1)) {
            const code = bytes[start + at + 1];
            if (code > 1 && code < 0xff && (code < 0xd0 || code >= START)) return start + at;
        }
        yield;
    }
    return bytes.length;
}

function readFrame(body, marker) {
    const components = Array.from({ length: body[5] }, (_, i) => {
        const [id, sampling] = body.subarray(6 + 3 * i);
        return { id, across: sampling >> 4, down: sampling & 15, unfinished: new Uint8Array(COEFFICIENTS).fill(1) };
    });
    return { height: u16At(body, 1), width: u16At(body, 3), isProgressive: marker === PROGRESSIVE, components };
}

function readScan(body, frame, tables) {
    const parts = Array.from({ length: body[0] }, (_, i) => {
        const [id, choice] = body.subarray(1 + 2 * i);
        const component = frame.components.find((each) => each.id === id);
        return { component, dc: tables[choice >> 4], ac: tables[16 + (choice & 15)] };
    });
    const [first, last, bits] = frame.isProgressive ? body.subarray(1 + 2 * parts.length) : [0, COEFFICIENTS - 1, 0];
    if ((bits & 15) === 0) parts.forEach(({ component }) => component?.unfinished.fill(0, first, last + 1));
    return { parts, first, last: Math.min(last, COEFFICIENTS - 1), refines: bits >> 4 > 0 };
}

/** The main picture's `frame` and `scans`, or null if its end marker is met. Throws if the file ends before them. */
function* readUnlessEnded(bytes) {
    const tables = {};
    const scans = [];
    let frame;
    let restartInterval = 0;
    const hasLastScan = () => scans.length > 0 && !frame.components.some(({ unfinished }) => unfinished.includes(1));
    for (let at = yield* nextMarker(bytes, 2); at < bytes.length;) {
        const marker = bytes[at + 1];
        if (marker === END) return null;
        // Whatever follows the last scan may be a maker's trailer, not a segment.
        if (hasLastScan()) break;
        const bodyEnd = at + 2 + u16At(bytes, at + 2);
        const body = bytes.subarray(at + 4, bodyEnd);
        at = yield* nextMarker(bytes, bodyEnd);
        if (FRAMES.includes(marker)) frame ??= readFrame(body, marker);
        if (marker === TABLES) Object.assign(tables, huffmanTables(body));
        if (marker === RESTART_INTERVAL) restartInterval = u16At(body, 0);
        if (marker === SCAN && frame) {
            scans.push({ ...readScan(body, frame, tables), restartInterval, start: bodyEnd, end: at });
        }
    }
    if (!hasLastScan()) throw cutShort();
    return { frame, scans };
}

/** Slices of work that give the file `mended` with an end marker, if it is whole without one. Throws if cut short. */
export function* mendJpegEnd(bytes) {
    const picture = yield* readUnlessEnded(bytes);
    if (!picture) return {};
    const end = yield* skipScans(bytes, picture);
    const endsInZeros = bytes.subarray(end - MOST_FINAL_ZEROS - 1, end + 1).every((byte) => byte === 0);
    // With tables fitted to the picture, zeros can code a plain area. Those stop exactly where the file does.
    const zerosArePlain = picture.scans[picture.scans.length - 1].parts.every(
        ({ ac }) => ac?.symbols[0] === END_OF_BLOCK,
    );
    if (endsInZeros && !(zerosArePlain && end === bytes.length)) throw cutShort();
    return { mended: spliced(bytes, end, bytes.length, [0xff, END]) };
}
