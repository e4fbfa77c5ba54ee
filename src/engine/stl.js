const HEADER = 'Lithophane Maker binary STL, millimetres';
const HEADER_BYTES = 84;
const TRIANGLE_BYTES = 50;
const TRIANGLES_PER_CHUNK = 10_000;

export const stlSize = (triangles) => HEADER_BYTES + TRIANGLE_BYTES * triangles;

function header(triangles) {
    const bytes = new Uint8Array(HEADER_BYTES);
    bytes.set(Array.from(HEADER, (letter) => letter.charCodeAt(0)));
    new DataView(bytes.buffer).setUint32(80, triangles, true);
    return bytes;
}

/** Writes every second triangle from `first`, one for each 25 floats, starting at float `at`. */
function writeAlternate(floats, at, positions, indices, first, end) {
    const { sqrt } = Math;
    for (let i = 3 * first, stop = 3 * end; i < stop; i += 6, at += 25) {
        const a = 3 * indices[i];
        const b = 3 * indices[i + 1];
        const c = 3 * indices[i + 2];
        const ax = (floats[at + 3] = positions[a]);
        const ay = (floats[at + 4] = positions[a + 1]);
        const az = (floats[at + 5] = positions[a + 2]);
        const ux = (floats[at + 6] = positions[b]) - ax;
        const uy = (floats[at + 7] = positions[b + 1]) - ay;
        const uz = (floats[at + 8] = positions[b + 2]) - az;
        const vx = (floats[at + 9] = positions[c]) - ax;
        const vy = (floats[at + 10] = positions[c + 1]) - ay;
        const vz = (floats[at + 11] = positions[c + 2]) - az;
        const nx = uy * vz - uz * vy;
        const ny = uz * vx - ux * vz;
        const nz = ux * vy - uy * vx;
        const length = sqrt(nx * nx + ny * ny + nz * nz);
        floats[at] = nx / length;
        floats[at + 1] = ny / length;
        floats[at + 2] = nz / length;
    }
}

/**
 * The binary STL of a mesh, in chunks. A chunk is valid only until the next is asked for.
 *
 * On Hermes a Float32Array store is several times cheaper than a DataView call, but records are 50 bytes, so only every
 * second one is aligned for it. The even records are written to a staging buffer and copied two bytes along, which
 * aligns the gaps between them for the odd ones. Every platform that the app runs on is little-endian.
 */
export function* stlChunks({ positions, indices }) {
    const triangles = indices.length / 3;
    yield header(triangles);
    const pairs = Math.ceil(Math.min(triangles, TRIANGLES_PER_CHUNK) / 2);
    const staged = new Float32Array(25 * pairs);
    const joined = new Float32Array(25 * pairs + 1);
    const bytes = new Uint8Array(joined.buffer, 2);
    for (let first = 0; first < triangles; first += TRIANGLES_PER_CHUNK) {
        const end = Math.min(triangles, first + TRIANGLES_PER_CHUNK);
        writeAlternate(staged, 0, positions, indices, first, end);
        bytes.set(new Uint8Array(staged.buffer));
        writeAlternate(joined, 13, positions, indices, first + 1, end);
        yield bytes.subarray(0, TRIANGLE_BYTES * (end - first));
    }
}
