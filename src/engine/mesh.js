// The closed panel. Its vertices are the front grid, top row first, then the rim of the back. Seen from +Z with Y up
// the front shows the picture; X is centred, and the back's two side edges lie on Z = 0.
import { arcOf } from './sizing';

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

function joinFront(indices, gridW, gridH) {
    let at = 0;
    for (let start = 0, lastRow = (gridH - 1) * gridW; start < lastRow; start += gridW) {
        for (let vertex = start, end = start + gridW - 1; vertex < end; vertex++, at += 6) {
            const below = vertex + gridW;
            indices[at] = indices[at + 3] = vertex;
            indices[at + 1] = below;
            indices[at + 2] = indices[at + 4] = below + 1;
            indices[at + 5] = vertex + 1;
        }
    }
    return at;
}

/** Triangles, counter-clockwise seen from outside. They depend on the grid alone. */
export function meshIndices(grid) {
    const { gridW, gridH } = grid;
    const indices = new Uint32Array(3 * meshCounts(grid).triangles);
    let at = joinFront(indices, gridW, gridH);
    const add = (a, b, c) => {
        indices[at++] = a;
        indices[at++] = b;
        indices[at++] = c;
    };

    const rim = rimOf(grid);
    const back = (k) => gridW * gridH + (k % rim.length);
    rim.forEach((vertex, k) => {
        add(vertex, rim[(k + 1) % rim.length], back(k + 1));
        add(vertex, back(k + 1), back(k));
    });

    // The back is one strip for each column. The end strips fan out to meet every vertex of their side wall.
    const topRight = gridW - 1;
    const bottomLeft = 2 * topRight + gridH - 1;
    const top = (column) => back(column);
    const bottom = (column) => back(bottomLeft - column);
    for (let column = 0; column < topRight; column++) {
        if (column < topRight - 1) add(top(column), top(column + 1), bottom(column + 1));
        if (column > 0) add(top(column), bottom(column + 1), bottom(column));
    }
    for (let k = 0; k < gridH - 1; k++) {
        add(top(topRight - 1), back(topRight + k), back(topRight + k + 1));
        add(bottom(1), back(bottomLeft + k), back(bottomLeft + k + 1));
    }
    return indices;
}

function extent(positions, axis) {
    let low = Infinity;
    let high = -Infinity;
    for (let i = axis, end = positions.length; i < end; i += 3) {
        const value = positions[i];
        if (value < low) low = value;
        if (value > high) high = value;
    }
    return high - low;
}

export const boundingBox = (positions) => ({
    x: extent(positions, 0),
    y: extent(positions, 1),
    z: extent(positions, 2),
});
