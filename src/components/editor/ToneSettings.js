import TitledCard from '../common/TitledCard';
import Toggle from '../common/Toggle';
import NumberSetting from './NumberSetting';
import ThicknessUsed from './ThicknessUsed';

export default function ToneSettings({ form, photo, params }) {
    return (
        <TitledCard heading="Picture">
            <NumberSetting form={form} name="brightness" value={params.brightness} />
            <NumberSetting form={form} name="contrast" value={params.contrast} />
            <NumberSetting form={form} name="gamma" value={params.gamma} />
            <ThicknessUsed photo={photo} params={params} />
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
