import { triangleCount } from './strips';

const HEADER = 'Lithophane Maker binary STL, millimetres';
const HEADER_BYTES = 84;
const TRIANGLE_BYTES = 50;
// Two records are a whole number of floats. Shifted by two bytes, the second of them starts on a float too.
const SHIFT_BYTES = 2;
const FLOATS_PER_PAIR = (2 * TRIANGLE_BYTES) / 4;
const SECOND_RECORD_FLOAT = (SHIFT_BYTES + TRIANGLE_BYTES) / 4;
const TRIANGLES_PER_CHUNK = 10_000;

export const stlSize = (triangles) => HEADER_BYTES + TRIANGLE_BYTES * triangles;

function header(triangles) {
    const bytes = new Uint8Array(HEADER_BYTES);
    bytes.set(Array.from(HEADER, (letter) => letter.charCodeAt(0)));
    new DataView(bytes.buffer).setUint32(80, triangles, true);
    return bytes;
}

/** Writes a strip's triangles from `first` up to `end`, into every second record, starting at float `at`. */
function writeStrip(floats, at, positions, strip, first, end) {
    const { sqrt } = Math;
    const stride = FLOATS_PER_PAIR;
    let [ax, ay, az] = positions.subarray(3 * strip[first], 3 * strip[first] + 3);
    let [bx, by, bz] = positions.subarray(3 * strip[first + 1], 3 * strip[first + 1] + 3);
    let ux = bx - ax;
    let uy = by - ay;
    let uz = bz - az;
    let turn = first & 1 ? -1 : 1;
    for (let k = first + 2, stop = end + 2; k < stop; k++, at += stride) {
        const c = 3 * strip[k];
        const cx = (floats[at + 9] = positions[c]);
        const cy = (floats[at + 10] = positions[c + 1]);
        const cz = (floats[at + 11] = positions[c + 2]);
        const aAt = turn > 0 ? at + 3 : at + 6;
        const bAt = turn > 0 ? at + 6 : at + 3;
        floats[aAt] = ax;
        floats[aAt + 1] = ay;
        floats[aAt + 2] = az;
        floats[bAt] = ax = bx;
        floats[bAt + 1] = ay = by;
        floats[bAt + 2] = az = bz;
        const vx = cx - bx;
        const vy = cy - by;
        const vz = cz - bz;
        const nx = uy * vz - uz * vy;
        const ny = uz * vx - ux * vz;
        const nz = ux * vy - uy * vx;
        const length = turn * sqrt(nx * nx + ny * ny + nz * nz);
        floats[at] = nx / length;
        floats[at + 1] = ny / length;
        floats[at + 2] = nz / length;
        bx = cx;
        by = cy;
        bz = cz;
        ux = vx;
        uy = vy;
        uz = vz;
        turn = -turn;
    }
}

/** Returns a function that writes the mesh's next `count` triangles into every second record. */
function createWriter({ positions, strips }) {
    let strip = 0;
    let first = 0;
    return (floats, start, count) => {
        for (let written = 0; written < count;) {
            const whole = strips[strip].length - 2;
            const end = Math.min(whole, first + count - written);
            writeStrip(floats, start + FLOATS_PER_PAIR * written, positions, strips[strip], first, end);
            written += end - first;
            first = end % whole;
            if (first === 0) strip++;
        }
    };
}

/**
 * The binary STL of a mesh, in chunks. A chunk is valid only until the next is asked for.
 *
 * On Hermes a Float32Array store is several times cheaper than a DataView call, but records are 50 bytes, so only every
 * second one is aligned for it. The even records are written to a staging buffer and copied two bytes along, which
 * aligns the gaps between them for the odd ones. Every platform that the app runs on is little-endian.
 */
export function* stlChunks(mesh) {
    const triangles = triangleCount(mesh.strips);
    yield header(triangles);
    const write = createWriter(mesh);
    const pairs = Math.ceil(Math.min(triangles, TRIANGLES_PER_CHUNK) / 2);
    const staged = new Float32Array(FLOATS_PER_PAIR * pairs);
    const joined = new Float32Array(FLOATS_PER_PAIR * pairs + 1);
    const bytes = new Uint8Array(joined.buffer, SHIFT_BYTES);
    for (let left = triangles; left > 0; left -= TRIANGLES_PER_CHUNK) {
        const count = Math.min(left, TRIANGLES_PER_CHUNK);
        write(staged, 0, Math.ceil(count / 2));
        bytes.set(new Uint8Array(staged.buffer));
        write(joined, SECOND_RECORD_FLOAT, Math.floor(count / 2));
        yield bytes.subarray(0, TRIANGLE_BYTES * count);
    }
}
