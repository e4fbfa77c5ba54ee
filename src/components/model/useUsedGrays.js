import { useMemo } from 'react';

import { borderSamples } from '../../engine/relief';
import { exportSize } from '../../engine/sizing';
import { toneAdvice, usedGrays, usedThickness } from '../../engine/usedThickness';
import { mmRange } from '../../utilities/format';
import useSamples from './useSamples';

/** The thickness used as a `label`, with any tone `advice`. From the export's samples, so that the kit says the same. */
export default function useThicknessUsed(photo, params) {
    const size = exportSize(photo, params);
    const { gridW, gridH } = size;
    const { columns, rows } = borderSamples(size, params);
    const { value: grays } = useSamples(photo, size);
    const used = useMemo(
        () => grays && usedGrays(grays, { gridW, gridH }, { columns, rows }),
        [grays, gridW, gridH, columns, rows],
    );
    return used ? { label: mmRange(usedThickness(used, params)), advice: toneAdvice(used, params) } : { label: '–' };
}
