import { SAMPLE_CHOICES } from '../../engine/params';
import { exportSize, previewSize } from '../../engine/sizing';
import { gridSize, mm } from '../../utilities/format';
import Copy from '../common/Copy';
import Fact from '../common/Fact';
import Group from '../common/Group';
import Segmented from '../common/Segmented';

const OPTIONS = SAMPLE_CHOICES.map((samples) => [samples, String(samples)]);

const spacing = (size) => `${mm(size.spacingMm)} (${gridSize(size)})`;

export default function DetailSettings({ form, photo, params }) {
    return (
        <Group heading="Samples">
            <Copy kind="small">On the longest edge. More give finer detail and a larger file.</Copy>
            <Segmented
                label="Samples"
                options={OPTIONS}
                value={params.samples}
                onChange={(samples) => form.save({ samples })}
            />
            <Fact label="Export spacing" value={spacing(exportSize(photo, params))} />
            <Fact label="Preview spacing" value={spacing(previewSize(photo, params))} />
        </Group>
    );
}
