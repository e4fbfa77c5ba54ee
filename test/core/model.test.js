// The engine, measured in the bytes of its STL.
import * as fc from 'fast-check';

import { couponMesh } from '../../src/engine/coupon';
import { meshCounts } from '../../src/engine/mesh';
import { modelSlices } from '../../src/engine/model';
import { DEFAULT_PARAMS, SHAPES } from '../../src/engine/params';
import { sampleGrid } from '../../src/engine/sampling';
import { exportSize, validWidths } from '../../src/engine/sizing';
import { stlSize } from '../../src/engine/stl';
import { triangleIndices } from '../../src/engine/strips';
import { shrinkSteps } from '../../src/photo/shrinking';
import { runNow } from '../../src/utilities/pacing';
import { hundredths } from '../support/anyPicture';
import { card, draw } from '../support/pictures';
import { randomFrom } from '../support/random.mjs';
import { areaOf, frontOf, shellFaults, unroll, volumeOf } from '../support/stl';
import { stlOf } from '../support/stlOf';

const TOLERANCE_MM = 0.002;

const photoOf = ({ width, height }) => ({ originalWidthPx: width, originalHeightPx: height });

function model(picture, changes, original = picture) {
    const params = { ...DEFAULT_PARAMS, samples: 128, ...changes };
    const size = exportSize(photoOf(original), params);
    const { mesh, section, stats } = runNow(modelSlices(picture, size, params));
    const stl = stlOf(mesh);
    return { size, section, stats, mesh, stl, front: frontOf(stl, params.widthMm, SHAPES[params.shape].degrees) };
}

const expectNear = (actual, expected, tolerance = TOLERANCE_MM) =>
    expect(Math.abs(actual - expected)).toBeLessThanOrEqual(tolerance);

/** An original of any ratio that can be built, with any valid width, shape and border. */
const anyJob = (samples) =>
    fc
        .record({
            logRatio: fc.integer({ min: -156, max: 219 }),
            pixels: fc.integer({ min: 1000, max: 2200 }),
            share: fc.integer({ min: 0, max: 10 }),
            shape: fc.constantFrom(...Object.keys(SHAPES)),
            border: fc.boolean(),
        })
        .map(({ logRatio, pixels, share, ...params }) => {
            const [width, height] = [1, -1].map((side) => Math.round(pixels * Math.exp((side * logRatio) / 200)));
            const { min, max } = validWidths(photoOf({ width, height }));
            return {
                original: { width, height },
                params: { ...params, samples, widthMm: Math.round(10 * min + share * (max - min)) / 10 },
            };
        });

function expectRightModel({ original, params }) {
    const { widthMm, shape, samples, border } = params;
    const random = randomFrom(original.width);
    const { stl, front, size } = model(
        draw(301, 203, () => 256 * random()),
        params,
        original,
    );
    const heightMm = (widthMm * original.height) / original.width;
    expect(shellFaults(stl)).toEqual([]);
    expectNear(stl.size[1], heightMm);
    expectNear(front.xs[0], 0);
    expectNear(front.xs.at(-1), widthMm);
    const shorter = Math.max(
        16,
        Math.round((samples * Math.min(widthMm, heightMm)) / Math.max(widthMm, heightMm) + 1e-9),
    );
    expect([front.xs.length, front.ys.length]).toEqual(widthMm >= heightMm ? [samples, shorter] : [shorter, samples]);
    expect({ vertices: stl.vertices.length, triangles: stl.triangles.length }).toEqual(meshCounts(size));

    // Unrolled, a triangle of the front must face forward and one of the back backward, or it folds over a neighbour.
    const flat = unroll(stl, widthMm, SHAPES[shape].degrees);
    const folded = stl.triangles.filter((triangle) => {
        const onFront = triangle.corners.filter((corner) => flat[corner][2] > TOLERANCE_MM).length;
        return onFront % 3 === 0 && areaOf(flat, triangle)[2] * (onFront ? 1 : -1) <= 0;
    });
    expect(folded).toEqual([]);

    if (!border) return;
    const inBand = (at, length) => Math.min(at, length - at) < 2 + TOLERANCE_MM;
    for (const [lines, length] of [
        [front.xs, widthMm],
        [front.ys, heightMm],
    ]) {
        for (const edge of [2, length - 2]) expect(lines.some((at) => Math.abs(at - edge) < TOLERANCE_MM)).toBe(true);
    }
    const band = front.rows.flatMap((row, r) =>
        row.filter((_, c) => inBand(front.xs[c], widthMm) || inBand(front.ys[r], heightMm)),
    );
    expect(band.filter((thickness) => Math.abs(thickness - 3) > TOLERANCE_MM)).toEqual([]);
}

test.each([
    [128, 30],
    [256, 8],
    [512, 3],
])('at %i samples, any ratio, width and shape gives one closed shell of the right size', (samples, numRuns) => {
    fc.assert(fc.property(anyJob(samples), expectRightModel), { seed: samples, numRuns, endOnFailure: true });
});

test.each([
    [{ width: 9000, height: 1000 }, 180],
    [{ width: 1000, height: 4800 }, 50],
])('the extreme shape %j is right with a border, on the tightest arc', (original, widthMm) => {
    expectRightModel({ original, params: { widthMm, shape: 'arc90', samples: 128, border: true } });
});

test('a circle stays a circle, within half a sample of its place', () => {
    const place = fc.integer({ min: 35, max: 65 }).map((percent) => percent / 100);
    const property = fc.property(anyJob(128), place, place, ({ original, params }, u, v) => {
        const { width, height } = shrinkSteps(original).at(-1);
        const heightMm = (params.widthMm * original.height) / original.width;
        const radiusMm = Math.min(params.widthMm, heightMm) / 6;
        const inCircle = (x, y) => Math.hypot((x / width - u) * params.widthMm, (y / height - v) * heightMm) < radiusMm;
        const { front } = model(
            draw(width, height, (x, y) => (inCircle(x, y) ? 0 : 255)),
            { ...params, border: false },
            original,
        );

        const points = front.rows.flatMap((row, r) =>
            row.map((t, c) => ({ x: front.xs[c], y: front.ys[r], weight: t - 0.8 })),
        );
        const mean = (value) =>
            points.reduce((sum, p) => sum + p.weight * value(p), 0) / points.reduce((sum, p) => sum + p.weight, 0);
        for (const [axis, centre, spacing] of [
            ['x', u * params.widthMm, front.xs[1]],
            ['y', v * heightMm, front.ys[1]],
        ]) {
            expectNear(
                mean((p) => p[axis]),
                centre,
                spacing / 10,
            );
            // A disc's standard deviation along any axis is half its radius.
            expectNear(2 * Math.sqrt(mean((p) => (p[axis] - centre) ** 2)), radiusMm, spacing / 4);
        }
    });
    fc.assert(property, { seed: 7, numRuns: 12, endOnFailure: true });
});

test.each(Object.keys(SHAPES))('seen from the front, %s shows the photo unmirrored, unless flipped', (shape) => {
    const corners = ({ front }) =>
        [front.at(0.1, 0.1), front.at(0.9, 0.1), front.at(0.1, 0.9)].map((t) => Number(t.toFixed(3)));
    expect(corners(model(card(400, 300), { shape }))).toEqual([3, 0.8, 0.8]);
    expect(corners(model(card(400, 300), { shape, flipH: true }))).toEqual([0.8, 3, 0.8]);
});

test.each([
    [255, {}, 0.8],
    [0, {}, 3],
    [255, { invert: true, gamma: 0.3 }, 3],
    [0, { gamma: 3, maxThkMm: 4.7 }, 4.7],
])('a picture of gray %i with %j is exactly %f mm all over', (gray, changes, thickness) => {
    const { front } = model(
        draw(333, 217, () => gray),
        changes,
    );
    expect([...new Set(front.rows.flat())]).toEqual([Math.fround(thickness)]);
});

test('tone is contrast and brightness, then gamma, then inversion, and leaves the border alone', () => {
    const { front } = model(
        draw(8, 8, () => 100),
        { contrast: 1.5, brightness: 0.2, gamma: 2, invert: true, border: true },
    );
    const v = 1 - Math.sqrt((100 / 255 - 0.5) * 1.5 + 0.5 + 0.2);
    expectNear(front.at(0.5, 0.5), 0.8 + (1 - v) * 2.2, 1e-6);
    expect(front.at(0, 0)).toBe(3);
});

test('samples are area averages, taken before tone', () => {
    const { front } = model(
        draw(2000, 1500, (x) => 255 * (Math.floor(x) % 2)),
        { gamma: 2 },
    );
    for (const thickness of front.rows[40]) expectNear(thickness, 3 - 2.2 * Math.SQRT1_2, 0.04);
});

test('a photo smaller than the grid is interpolated', () => {
    const grays = runNow(sampleGrid({ data: Uint8Array.of(0, 200), width: 2, height: 1 }, { gridW: 9, gridH: 2 }));
    expect([...grays.subarray(0, 9)]).toEqual([0, 0, 0, 50, 100, 150, 200, 200, 200]);
});

test('the section is the thickness at half the height', () => {
    const { section } = model(draw(256, 256, (_, y) => Math.floor(y)));
    expect([section.length, section[0][0], section.at(-1)[0]]).toEqual([128, 0, 100]);
    expectNear(section[60][1], 1.9, 1e-5);
});

test.each(Object.keys(SHAPES))('the largest box of %s is that of a black picture', (shape) => {
    const { size, stats, stl } = model(
        draw(4, 3, () => 0),
        { shape },
    );
    Object.values(size.largestBox).forEach((length, axis) => expectNear(length, stl.size[axis], 0.005));
    expect(Object.values(stats.bbox)).toEqual(stl.size);
});

test('the Solid view is given the same triangles as the file', () => {
    const { mesh, stl } = model(card(40, 30), { shape: 'arc60' });
    const indices = triangleIndices(mesh.strips);
    const corner = (i) => [...mesh.positions.subarray(3 * indices[i], 3 * indices[i] + 3)];
    const shown = stl.triangles.map((_, i) => [0, 1, 2].map((k) => corner(3 * i + k)).join());
    expect(shown.sort()).toEqual(stl.triangles.map(({ corners }) => corners.map((k) => stl.vertices[k]).join()).sort());
});

test('a 512 × 384 model stays under 20 MB', () => {
    expect(stlSize(meshCounts({ gridW: 512, gridH: 384 }).triangles)).toBeLessThan(20_000_000);
});

test('the coupon is one solid of 21 even steps, for any thickness range', () => {
    const property = fc.property(hundredths(60, 160), hundredths(200, 500), (minThkMm, maxThkMm) => {
        const stl = stlOf(couponMesh({ minThkMm, maxThkMm }));
        expect(shellFaults(stl)).toEqual([]);
        expect(stl.size).toEqual([105, 20, Math.fround(maxThkMm)]);
        const side = (105 * (minThkMm + maxThkMm)) / 2;
        expectNear(volumeOf(stl), 20 * side, 0.01);
        // An inner wall or a fold would add to the surface.
        const surface = stl.triangles.reduce(
            (sum, triangle) => sum + Math.hypot(...areaOf(stl.vertices, triangle)) / 2,
            0,
        );
        expectNear(surface, 2 * (105 * 20 + side + 20 * maxThkMm), 0.01);
    });
    fc.assert(property, { seed: 3, numRuns: 50 });
});
