// The export's pipeline, from a picture to a closed mesh and its figures. The kit, the tests and the benchmark run it.
import { boundingBox, meshCounts, meshPositions, meshStrips } from './mesh';
import { borderSamples, makeRelief, midSection } from './relief';
import { sampleGrid } from './sampling';
import { usedGrays, usedThickness } from './usedThickness';

/** Slices of work that give the `relief` and the `mesh`, from the samples for `size`. */
export function* meshSlices(grays, size, params) {
    const relief = makeRelief(grays, size, params);
    yield;
    const positions = meshPositions(relief, params);
    yield;
    return { relief, mesh: { positions, strips: meshStrips(size) } };
}

/** Slices of work that give the `mesh`, its `section` at mid-height and its measured `stats`. */
export function* modelSlices(picture, size, params) {
    const grays = yield* sampleGrid(picture, size);
    const { relief, mesh } = yield* meshSlices(grays, size, params);
    yield;
    const usedThicknessMm = usedThickness(usedGrays(grays, size, borderSamples(size, params)), params);
    yield;
    const { widthMm, heightMm, gridW, gridH, spacingMm } = size;
    const bbox = boundingBox(mesh.positions);
    const stats = { widthMm, heightMm, gridW, gridH, spacingMm, ...meshCounts(size), bbox, usedThicknessMm };
    return { mesh, section: midSection(relief), stats };
}
