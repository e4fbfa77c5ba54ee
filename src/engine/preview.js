import { makeRelief } from './relief';
import { previewSize } from './sizing';

/** What the screens draw, from the samples for the preview's grid. */
export function makePreview(grays, photo, params) {
    const size = previewSize(photo, params);
    return { params, size, relief: makeRelief(grays, size, params) };
}
