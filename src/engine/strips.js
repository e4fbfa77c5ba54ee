// A mesh is { positions, strips }. In a strip of vertex numbers, each one after the second makes a triangle with the
// two before it, which lets the STL writer read one vertex for each triangle instead of three. The first triangle is
// counter-clockwise seen from outside, and every second one has its first two corners swapped to match.

/** The strip between two lines of as many vertices. */
export const band = (left, right) => Uint32Array.from(left.flatMap((vertex, i) => [vertex, right[i]]));

/** The triangles from `pivot` to each segment of `line`. */
export const fan = (pivot, line) => line.slice(1).map((vertex, i) => Uint32Array.of(pivot, line[i], vertex));

export const sequence = (length, vertexAt) => Array.from({ length }, (_, i) => vertexAt(i));

export const triangleCount = (strips) => strips.reduce((sum, strip) => sum + strip.length - 2, 0);

/** Three vertex numbers for each triangle, as three.js takes them. */
export function triangleIndices(strips) {
    const indices = new Uint32Array(3 * triangleCount(strips));
    let at = 0;
    for (const strip of strips) {
        for (let k = 0; k < strip.length - 2; k++) {
            indices[at++] = strip[k + (k & 1)];
            indices[at++] = strip[k + 1 - (k & 1)];
            indices[at++] = strip[k + 2];
        }
    }
    return indices;
}
