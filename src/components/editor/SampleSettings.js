import { memo } from 'react';

import { SAMPLE_CHOICES } from '../../engine/params';
import { gridSize, mm } from '../../utilities/format';
import AppText from '../common/AppText';
import Fact from '../common/Fact';
import TitledCard from '../common/TitledCard';
import Segmented from '../common/Segmented';

const OPTIONS = SAMPLE_CHOICES.map((samples) => [samples, String(samples)]);

const spacing = (size) => (size ? `${mm(size.spacingMm)} (${gridSize(size)})` : '–');

/** The sizes are null while the typed width is refused. */
function SampleSettings({ form, samples, size, previewSize }) {
    return (
        <TitledCard heading="Samples">
            <AppText kind="small">On the longest edge. More give finer detail and a larger file.</AppText>
            <Segmented
                label="Samples"
                options={OPTIONS}
                value={samples}
                onChange={(chosen) => form.saveValues({ samples: chosen })}
            />
            <Fact label="Export spacing" value={spacing(size)} />
            <AppText kind="small">A spacing of about the nozzle’s width or less looks sharp.</AppText>
            <Fact label="Preview spacing" value={spacing(previewSize)} />
        </TitledCard>
    );
}

export default memo(SampleSettings);
