import TitledCard from '../common/TitledCard';
import NumberSetting from './NumberSetting';
import ThicknessUsed from './ThicknessUsed';
import ToggleSetting from './ToggleSetting';

export default function ToneSettings({ form, photo, params }) {
    return (
        <TitledCard heading="Picture">
            <NumberSetting form={form} name="brightness" value={params.brightness} />
            <NumberSetting form={form} name="contrast" value={params.contrast} />
            <NumberSetting form={form} name="gamma" value={params.gamma} />
            <ThicknessUsed photo={photo} params={params} />
            <ToggleSetting form={form} name="flipH" label="Flip" hint="Mirror left to right" value={params.flipH} />
            <ToggleSetting
                form={form}
                name="invert"
                label="Invert"
                hint="Make light tones thick"
                value={params.invert}
            />
        </TitledCard>
    );
}
