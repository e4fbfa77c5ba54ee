import * as fc from 'fast-check';

import { DEFAULT_PARAMS } from '../../src/engine/params';
import {
    coarsePixelMm,
    exportSize,
    heightAt,
    heightFits,
    heightProblem,
    heightText,
    nearestValidWidth,
    previewSize,
    validHeights,
    validWidths,
    widthForHeight,
} from '../../src/engine/sizing';

const photo = (originalWidthPx, originalHeightPx) => ({ originalWidthPx, originalHeightPx });
const anyPhoto = fc
    .tuple(fc.integer({ min: 1, max: 12000 }), fc.integer({ min: 1, max: 12000 }))
    .map((size) => photo(...size));
const check = (...parts) => fc.assert(fc.property(...parts), { seed: 1, numRuns: 500 });

test.each([
    [4000, 6000, 160, 240],
    [4500, 1000, 90, 20],
    [1000, 4800, 50, 240],
    [5030, 2000, 50.3, 20],
    [1109, 2400, 110.9, 240],
])('%i × %i at %f mm is exactly %i mm high, and builds', (width, height, widthMm, heightMm) => {
    expect(heightAt(photo(width, height), widthMm)).toBe(heightMm);
    expect(heightProblem(heightMm)).toBeNull();
});

test.each([
    [4000, 3000, { min: 50, max: 180 }],
    [6000, 2000, { min: 60, max: 180 }],
    [1170, 2532, { min: 50, max: 110.9 }],
    [10000, 3000, { min: 66.7, max: 180 }],
    [9000, 1000, { min: 180, max: 180 }],
    [9001, 1000, null],
    [1000, 4801, null],
])('%i × %i allows the widths %j', (width, height, widths) => {
    expect(validWidths(photo(width, height))).toEqual(widths);
});

test('the widths shown are exactly those that build', () => {
    check(anyPhoto, (any) => {
        const building = Array.from({ length: 1301 }, (_, i) => (500 + i) / 10).filter((widthMm) =>
            heightFits(heightAt(any, widthMm)),
        );
        const widths = validWidths(any);
        expect(widths).toEqual(building.length ? { min: building[0], max: building.at(-1) } : null);
        expect([nearestValidWidth(any, 1), nearestValidWidth(any, 999)]).toEqual([
            widths?.min ?? null,
            widths?.max ?? null,
        ]);
    });
});

test.each([
    [75, '75'],
    [50 / 3, '16.7'],
    [19.9667, '19.97'],
    [19.9999, '19.9999'],
    [20.04, '20'],
    [239.96, '240'],
    [240.04, '240.04'],
    [0.004, '0.004'],
])('a height of %f reads %s', (heightMm, text) => {
    expect(heightText(heightMm)).toBe(text);
});

test('the height shown never contradicts the verdict, just beside either limit', () => {
    check(anyPhoto, (any) => {
        const { min, max } = validWidths(any) ?? { min: 50, max: 180 };
        for (const heightMm of [min - 0.1, min, max, max + 0.1].map((widthMm) => heightAt(any, widthMm))) {
            expect(heightFits(Number(heightText(heightMm)))).toBe(heightFits(heightMm));
        }
    });
});

test.each([
    [4000, 3000, 512, [512, 384], [192, 144]],
    [4000, 6000, 256, [171, 256], [128, 192]],
    [3000, 3000, 128, [128, 128], [128, 128]],
    [9000, 1000, 128, [128, 16], [128, 16]],
])(
    '%i × %i at %i samples has the export grid %j and the preview grid %j',
    (width, height, samples, grid, previewGrid) => {
        const sizes = [exportSize, previewSize].map((sizeOf) =>
            sizeOf(photo(width, height), { ...DEFAULT_PARAMS, samples }),
        );
        const longestMm = Math.max(100, (100 * height) / width);
        expect(sizes.map(({ gridW, gridH }) => [gridW, gridH])).toEqual([grid, previewGrid]);
        expect(sizes.map(({ spacingMm }) => spacingMm)).toEqual([
            longestMm / (samples - 1),
            longestMm / (Math.min(samples, 192) - 1),
        ]);
    },
);

describe('fitting a height', () => {
    test.each([
        [3000, 4000, 150, 112.5],
        [4000, 3000, 135, 180],
        [4000, 3000, 37.5, 50],
        [4000, 6000, 200, 133.3],
        [1170, 2532, 240, 110.9],
        [9000, 1000, 20, 180],
        [4000, 3000, 135.1, null],
        [4000, 3000, 37.4, null],
        [3000, 4000, 240.1, null],
        [10000, 1000, 20, null],
    ])('%i × %i at %f mm is %s mm wide', (width, height, heightMm, widthMm) => {
        expect(widthForHeight(photo(width, height), heightMm)).toBe(widthMm);
    });

    test('any height stated for a photo gives a width that builds, is not too tall, and could not be wider', () => {
        check(anyPhoto, fc.oneof(fc.constantFrom(0, 1000), fc.nat(1000)), (each, thousandths) => {
            const heights = validHeights(each);
            fc.pre(heights !== null);
            const asked = Number((heights.min + ((heights.max - heights.min) * thousandths) / 1000).toFixed(2));
            const widthMm = widthForHeight(each, asked);
            const builds = (width) => width >= 50 && width <= 180 && heightFits(heightAt(each, width));
            const wider = Number((widthMm + 0.1).toFixed(1));
            expect([builds(widthMm), Number(widthMm.toFixed(1))]).toEqual([true, widthMm]);
            expect(heightAt(each, widthMm)).toBeLessThanOrEqual(asked);
            expect(heightAt(each, wider) > asked || !builds(wider)).toBe(true);
            expect([heights.min - 0.1, heights.max + 0.01].map((mm) => widthForHeight(each, mm))).toEqual([null, null]);
        });
    });
});

test.each([
    [90, 150, 512, 150 / 90],
    [200, 100, 128, null],
    [200, 100, 512, 0.5],
    [250, 100, 512, null],
])('%i pixels across %i mm at %i samples are coarse by %s', (pixels, widthMm, samples, expected) => {
    const photo = { originalWidthPx: pixels, originalHeightPx: pixels };
    expect(coarsePixelMm(photo, exportSize(photo, { ...DEFAULT_PARAMS, widthMm, samples }))).toBe(expected);
});
