// One walk through a JPEG's segments, as far as its end marker or its last scan.
import { huffmanTables } from './jpegScans';
import { checkPartCount } from './refusals';

export const END = 0xd9;
const [TABLES, START, SCAN, RESTART_INTERVAL] = [0xc4, 0xd8, 0xda, 0xdd];
// Baseline, extended and progressive. Cameras write no other kind, so only these have their blocks counted.
const COUNTED_FRAMES = [0xc0, 0xc1, 0xc2];
const FRAMES = [...COUNTED_FRAMES, 0xc3, 0xc5, 0xc6, 0xc7, 0xc9, 0xca, 0xcb, 0xcd, 0xce, 0xcf];
const PROGRESSIVE = 0xc2;
const COEFFICIENTS = 64;
const BYTES_PER_SLICE = 65_536;

const u16At = (bytes, at) => 256 * bytes[at] + bytes[at + 1];

/** Where the next marker is, apart from restart markers, or the file's length. */
function* nextMarker(bytes, from) {
    for (let start = from; start < bytes.length; start += BYTES_PER_SLICE) {
        const slice = bytes.subarray(start, start + BYTES_PER_SLICE);
        for (let at = slice.indexOf(0xff); at >= 0; at = slice.indexOf(0xff, at + 1)) {
            while (slice[at + 1] === 0xff) at++;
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
    return { marker, height: u16At(body, 1), width: u16At(body, 3), isProgressive: marker === PROGRESSIVE, components };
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

/**
 * Slices of work that give the main picture's size. With no end marker, it `isCutShort` if scans are missing, and
 * otherwise has its `unended` frame and scans, whose blocks have yet to be counted.
 */
export function* readJpeg(bytes) {
    const tables = {};
    const scans = [];
    let frame;
    let restartInterval = 0;
    const size = () => ({ width: frame?.width, height: frame?.height });
    const hasLastScan = () => scans.length > 0 && !frame.components.some(({ unfinished }) => unfinished.includes(1));
    for (let at = yield* nextMarker(bytes, 2), count = 1; at < bytes.length; count++) {
        const marker = bytes[at + 1];
        if (marker === END) return size();
        // Whatever follows the last scan may be a maker's trailer, not a segment.
        if (hasLastScan()) break;
        checkPartCount(count, 'segments');
        const bodyEnd = at + 2 + u16At(bytes, at + 2);
        const body = bytes.subarray(at + 4, bodyEnd);
        at = yield* nextMarker(bytes, bodyEnd);
        if (FRAMES.includes(marker)) frame ??= readFrame(body, marker);
        if (marker === TABLES) Object.assign(tables, huffmanTables(body));
        if (marker === RESTART_INTERVAL) restartInterval = u16At(body, 0);
        if (marker === SCAN && COUNTED_FRAMES.includes(frame?.marker)) {
            scans.push({ ...readScan(body, frame, tables), restartInterval, start: bodyEnd, end: at });
            checkPartCount(scans.length, 'scans');
        }
        yield;
    }
    return hasLastScan() ? { ...size(), unended: { frame, scans } } : { ...size(), isCutShort: true };
}
