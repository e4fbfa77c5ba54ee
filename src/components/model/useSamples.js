import { sampleGrid } from '../../engine/sampling';
import { createPace, runPaced } from '../../utilities/pacing';
import useLoaded from '../common/useLoaded';
import { useStore } from '../projects/ProjectsProvider';

/** The photo's samples on a grid, from useLoaded. They are taken once for each grid, not at each slider step. */
export default function useSamples(photo, grid) {
    const store = useStore();
    return useLoaded(`${photo.workingPath} ${grid.gridW} ${grid.gridH}`, async () =>
        runPaced(sampleGrid(await store.picture(photo), grid), createPace()),
    );
}
