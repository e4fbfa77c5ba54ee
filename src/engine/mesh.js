// The closed panel. Its vertices are the front grid, top row first, then the rim of the back. Seen from +Z with Y up
// the front shows the picture; X is centred, and the back's two side edges lie on Z = 0.
import { rangeOf } from './range';
import { arcOf } from './sizing';
import { band, fan, sequence } from './strips';

const rimLength = ({ gridW, gridH }) => 2 * (gridW + gridH - 2);

export function meshCounts(grid) {
    const vertices = grid.gridW * grid.gridH + rimLength(grid);
    // Euler's formula, for one shell with no holes.
    return { vertices, triangles: 2 * vertices - 4 };
}

/** The front's outer vertices, clockwise from the top left. Back vertex k lies behind the k-th of these. */
function rimOf({ gridW, gridH }) {
    const rim = [];
    let vertex = 0;
    for (const [steps, stride] of [
        [gridW - 1, 1],
        [gridH - 1, gridW],
        [gridW - 1, -1],
        [gridH - 1, -gridW],
    ]) {
        for (let i = 0; i < steps; i++, vertex += stride) rim.push(vertex);
    }
    return rim;
}

/** For each column, where the back is and which way is outward. */
function columnsOf(xs, params) {
    const arc = arcOf(params);
    return Array.from(xs, (x) => {
        const along = x - params.widthMm / 2;
        if (!arc) return { x: along, z: 0, outX: 0, outZ: 1 };
        const outX = Math.sin(along / arc.radiusMm);
        const outZ = Math.cos(along / arc.radiusMm);
        return { x: arc.radiusMm * outX, z: arc.radiusMm * (outZ - Math.cos(arc.angle / 2)), outX, outZ };
    });
}

function placeColumn(positions, thickness, heights, gridW, column, { x, z, outX, outZ }) {
    for (let row = 0, rows = heights.length, vertex = column; row < rows; row++, vertex += gridW) {
        const t = thickness[vertex];
        const at = 3 * vertex;
        positions[at] = x + t * outX;
        positions[at + 1] = heights[row];
        positions[at + 2] = z + t * outZ;
    }
}

export function meshPositions(relief, params) {
    const { gridW, gridH, xs, ys, thickness } = relief;
    const positions = new Float32Array(3 * meshCounts(relief).vertices);
    const columns = columnsOf(xs, params);
    const heights = ys.map((down) => ys[gridH - 1] - down);
    columns.forEach((column, i) => placeColumn(positions, thickness, heights, gridW, i, column));
    let at = 3 * gridW * gridH;
    for (const vertex of rimOf(relief)) {
        const { x, z } = columns[vertex % gridW];
        positions[at++] = x;
        positions[at++] = positions[3 * vertex + 1];
        positions[at++] = z;
    }
    return positions;
}

/** The panel's silhouette from above, as [x, z] along the front and then along the back. */
export function topOutline({ gridW, xs, thickness }, params) {
    const columns = columnsOf(xs, params);
    const front = columns.map(({ x, z, outX, outZ }, column) => {
        const thickest = rangeOf(thickness, column, gridW).max;
        return [x + thickest * outX, z + thickest * outZ];
    });
    return [...front, ...columns.map(({ x, z }) => [x, z]).reverse()];
}

function frontStrip(row, gridW) {
    const strip = new Uint32Array(2 * gridW);
    for (let at = 0, vertex = row * gridW, end = vertex + gridW; vertex < end; vertex++, at += 2) {
        strip[at] = vertex;
        strip[at + 1] = vertex + gridW;
    }
    return strip;
}

/** The front, the walls and the back as triangle strips. They depend on the grid alone. */
export function meshStrips(grid) {
    const { gridW, gridH } = grid;
    const rim = rimOf(grid);
    const front = (k) => rim[k % rim.length];
    const back = (k) => gridW * gridH + (k % rim.length);
    const topRight = gridW - 1;
    const bottomLeft = 2 * topRight + gridH - 1;
    const alongBack = (from, length, step = 1) => sequence(length, (i) => back(from + step * i));
    return [
        ...sequence(gridH - 1, (row) => frontStrip(row, gridW)),
        band(sequence(rim.length + 1, back), sequence(rim.length + 1, front)),
        // The back has two triangles for each column. Its end columns fan out to meet every vertex of their side wall.
        band(alongBack(bottomLeft - 1, gridW - 2, -1), alongBack(1, gridW - 2)),
        ...fan(back(topRight - 1), alongBack(topRight, gridH + 1)),
        ...fan(back(bottomLeft - 1), alongBack(bottomLeft, gridH + 1)),
    ];
}

export function boundingBox(positions) {
    const [x, y, z] = [0, 1, 2].map((axis) => rangeOf(positions, axis, 3)).map(({ min, max }) => max - min);
    return { x, y, z };
}
