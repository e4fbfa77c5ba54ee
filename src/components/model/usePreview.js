import { useMemo } from 'react';

import { makePreview } from '../../engine/preview';
import { previewSize } from '../../engine/sizing';
import useSamples from './useSamples';

/** The `params`, and once the photo has loaded, their `size` and `relief` or an `error`. */
export default function usePreview({ photo, params }) {
    const { value: grays, error } = useSamples(photo, previewSize(photo, params));
    return useMemo(
        () => (grays ? makePreview(grays, photo, params) : { params, error }),
        [grays, error, photo, params],
    );
}
