import { useMemo } from 'react';

import { makePreview } from '../../engine/preview';
import { sampleGrid } from '../../engine/sampling';
import { previewSize } from '../../engine/sizing';
import { createPace, runPaced } from '../../utilities/pacing';
import useLoaded from '../common/useLoaded';
import { useStore } from '../projects/ProjectsProvider';

/**
 * { params, size, relief } at the preview's samples, { error }, or {} while the photo loads. The photo is sampled once
 * for each grid, so a slider step redoes only the tone and thickness.
 */
export default function usePreview({ photo, params }) {
    const store = useStore();
    const grid = previewSize(photo, params);
    const { value: grays, error } = useLoaded(`${photo.workingPath} ${grid.gridW} ${grid.gridH}`, async () =>
        runPaced(sampleGrid(await store.picture(photo), grid), createPace()),
    );
    return useMemo(() => (grays ? makePreview(grays, photo, params) : { error }), [grays, error, photo, params]);
}
