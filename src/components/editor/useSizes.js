import { useMemo } from 'react';

import { exportSize, previewSize } from '../../engine/sizing';

/** The `size` and the `previewSize`. A refused width has neither, so that nothing on the screen states one. */
export default function useSizes(photo, { widthMm, shape, maxThkMm, samples }, isRefused) {
    return useMemo(() => {
        const params = { widthMm, shape, maxThkMm, samples };
        if (isRefused) return { size: null, previewSize: null };
        return { size: exportSize(photo, params), previewSize: previewSize(photo, params) };
    }, [photo, widthMm, shape, maxThkMm, samples, isRefused]);
}
