import { NEUTRAL_TONE } from '../../engine/params';
import Button from '../common/Button';
import Fact from '../common/Fact';
import TitledCard from '../common/TitledCard';
import { usedThicknessFact } from '../model/useUsedGrays';
import NumberSetting from './NumberSetting';
import ToggleSetting from './ToggleSetting';

export default function ToneSettings({ form, used, params }) {
    const gammaHint = `Raising it lightens a dark photo${params.invert ? ', before Invert' : ''}`;
    return (
        <TitledCard heading="Picture">
            <NumberSetting form={form} name="brightness" value={params.brightness} />
            <NumberSetting form={form} name="contrast" value={params.contrast} />
            <NumberSetting form={form} name="gamma" value={params.gamma} hint={gammaHint} />
            <Button quiet label="Reset tones" onPress={() => form.saveValues(NEUTRAL_TONE)} />
            <Fact testID="thickness-used" {...usedThicknessFact(used, params)} />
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
