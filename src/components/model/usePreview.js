import { useMemo } from 'react';

import { makePreview } from '../../engine/preview';
import { previewSize } from '../../engine/sizing';
import useSamples from './useSamples';

// React's development build lists every element of an array that it finds in changed props, which takes far longer
// than the drawing. It does not find what is not enumerable.
const withReliefHidden = ({ relief, ...preview }) => Object.defineProperty(preview, 'relief', { value: relief });

/** The `params`, and once the photo has loaded, their `size` and `relief` or an `error`. Pass it on whole. */
export default function usePreview({ photo, params }) {
    const { value: grays, error } = useSamples(photo, previewSize(photo, params));
    return useMemo(
        () => (grays ? withReliefHidden(makePreview(grays, photo, params)) : { params, error }),
        [grays, error, photo, params],
    );
}
