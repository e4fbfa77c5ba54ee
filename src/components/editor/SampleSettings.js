import { SAMPLE_CHOICES } from '../../engine/params';
import { exportSize, previewSize } from '../../engine/sizing';
import { gridSize, mm } from '../../utilities/format';
import AppText from '../common/AppText';
import Fact from '../common/Fact';
import TitledCard from '../common/TitledCard';
import Segmented from '../common/Segmented';

const OPTIONS = SAMPLE_CHOICES.map((samples) => [samples, String(samples)]);

const spacing = (size) => `${mm(size.spacingMm)} (${gridSize(size)})`;

export default function SampleSettings({ form, photo, params }) {
    return (
        <TitledCard heading="Samples">
            <AppText kind="small">On the longest edge. More give finer detail and a larger file.</AppText>
            <Segmented
                label="Samples"
                options={OPTIONS}
                value={params.samples}
                onChange={(samples) => form.save({ samples })}
            />
            <Fact label="Export spacing" value={spacing(exportSize(photo, params))} />
            <Fact label="Preview spacing" value={spacing(previewSize(photo, params))} />
        </TitledCard>
    );
}
