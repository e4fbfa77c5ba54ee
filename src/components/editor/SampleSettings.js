import { memo } from 'react';

import { SAMPLE_CHOICES } from '../../engine/params';
import { coarsePixelMm } from '../../engine/sizing';
import { gridSize, mm } from '../../utilities/format';
import AppText from '../common/AppText';
import Fact from '../common/Fact';
import TitledCard from '../common/TitledCard';
import Segmented from '../common/Segmented';

const OPTIONS = SAMPLE_CHOICES.map((samples) => [samples, String(samples)]);

const spacing = (size) => (size ? `${mm(size.spacingMm)} (${gridSize(size)})` : '–');

function sharpness(photo, size) {
    const pixelMm = size && coarsePixelMm(photo, size);
    return pixelMm
        ? `The photo's pixels are ${mm(pixelMm, pixelMm < 1 ? 2 : 1)} at this size, so more samples add no detail. A larger photo would.`
        : 'A spacing of about the nozzle’s width or less looks sharp.';
}

/** The sizes are null while the typed width is refused. */
function SampleSettings({ form, photo, samples, size, previewSize }) {
    return (
        <TitledCard heading="Samples">
            <AppText kind="small">On the longest edge. Twice as many make an STL four times as large.</AppText>
            <Segmented
                label="Samples"
                options={OPTIONS}
                value={samples}
                onChange={(chosen) => form.saveValues({ samples: chosen })}
            />
            <Fact label="Export spacing" value={spacing(size)} />
            <AppText kind="small">{sharpness(photo, size)}</AppText>
            <Fact label="Preview spacing" value={spacing(previewSize)} />
        </TitledCard>
    );
}

export default memo(SampleSettings);
