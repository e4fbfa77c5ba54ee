import TitledCard from '../common/TitledCard';
import Toggle from '../common/Toggle';
import NumberSetting from './NumberSetting';

export default function ToneSettings({ form, params }) {
    return (
        <TitledCard heading="Picture">
            <NumberSetting form={form} name="brightness" label="Brightness" value={params.brightness} />
            <NumberSetting form={form} name="contrast" label="Contrast" value={params.contrast} />
            <NumberSetting form={form} name="gamma" label="Gamma" value={params.gamma} />
            <Toggle
                label="Flip"
                hint="Mirror left to right"
                value={params.flipH}
                onChange={(flipH) => form.save({ flipH })}
            />
            <Toggle
                label="Invert"
                hint="Make light tones thick"
                value={params.invert}
                onChange={(invert) => form.save({ invert })}
            />
        </TitledCard>
    );
}
