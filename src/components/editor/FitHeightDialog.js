import { useForm, useWatch } from 'react-hook-form';

import { exactHeightLabel, heightAt, validHeights } from '../../engine/sizing';
import { heightParser } from '../../projects/fieldParsers';
import { mm, mmRange } from '../../utilities/format';
import AppText from '../common/AppText';
import ConfirmDialog from '../common/ConfirmDialog';
import Fact from '../common/Fact';
import Field from '../common/Field';

/** Finds the width for a height, such as a frame's opening. Height itself is never stored. */
export default function FitHeightDialog({ photo, onWidth, onClose }) {
    const parse = heightParser(photo);
    const { control, handleSubmit } = useForm({ mode: 'onChange', defaultValues: { height: '' } });
    const { value: widthMm } = parse(useWatch({ control, name: 'height' }));
    const submit = handleSubmit(({ height }) => {
        onWidth(parse(height).value);
        onClose();
    });

    return (
        <ConfirmDialog title="Fit height" confirmLabel="Set width" onConfirm={submit} onCancel={onClose}>
            <Field
                compact
                form={{ control, parsers: { height: parse } }}
                name="height"
                label="Height"
                unit="mm"
                hint={`${mmRange(validHeights(photo))} for this photo`}
                keyboardType="decimal-pad"
                autoCorrect={false}
                autoFocus
                onSubmitEditing={submit}
            />
            <Fact label="Width" testID="fitted-width" value={widthMm ? mm(widthMm) : '–'} />
            <Fact
                label="Height"
                testID="fitted-height"
                value={widthMm ? exactHeightLabel(heightAt(photo, widthMm)) : '–'}
            />
            <AppText kind="small">The widest panel that is no taller than you ask.</AppText>
        </ConfirmDialog>
    );
}
