import { BORDER_MM } from '../../engine/relief';
import TitledCard from '../common/TitledCard';
import NumberSetting from './NumberSetting';
import ToggleSetting from './ToggleSetting';

export default function ThicknessSettings({ form, params }) {
    return (
        <TitledCard heading="Thickness">
            <NumberSetting form={form} name="minThkMm" value={params.minThkMm} />
            <NumberSetting form={form} name="maxThkMm" value={params.maxThkMm} />
            <ToggleSetting
                form={form}
                name="border"
                label="Border"
                hint={`${BORDER_MM} mm all round, at maximum thickness`}
                value={params.border}
            />
        </TitledCard>
    );
}
