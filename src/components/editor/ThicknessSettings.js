import { BORDER_MM } from '../../engine/relief';
import TitledCard from '../common/TitledCard';
import Toggle from '../common/Toggle';
import NumberSetting from './NumberSetting';

export default function ThicknessSettings({ form, params }) {
    return (
        <TitledCard heading="Thickness">
            <NumberSetting form={form} name="minThkMm" value={params.minThkMm} />
            <NumberSetting form={form} name="maxThkMm" value={params.maxThkMm} />
            <Toggle
                label="Border"
                hint={`${BORDER_MM} mm all round, at maximum thickness`}
                value={params.border}
                onChange={(border) => form.save({ border })}
            />
        </TitledCard>
    );
}
