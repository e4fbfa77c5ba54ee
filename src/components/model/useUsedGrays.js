import { useMemo } from 'react';

import { borderSamples } from '../../engine/relief';
import { exportSize } from '../../engine/sizing';
import { usedGrays, usedThickness } from '../../engine/usedThickness';
import { mmRange } from '../../utilities/format';
import useSamples from './useSamples';

/** The thickness used, as a Fact's `label` and `value`. */
export const usedThicknessFact = (used, params) => ({
    label: params.border ? 'Thickness used inside the border' : 'Thickness used',
    value: used ? mmRange(usedThickness(used, params)) : '–',
});

/** The used grays, once the photo has loaded. From the export's samples, so that the kit says the same. */
export default function useUsedGrays({ photo, params }) {
    const size = exportSize(photo, params);
    const { gridW, gridH } = size;
    const { columns, rows } = borderSamples(size, params);
    const { value: grays } = useSamples(photo, size);
    return useMemo(
        () => grays && usedGrays(grays, { gridW, gridH }, { columns, rows }),
        [grays, gridW, gridH, columns, rows],
    );
}
