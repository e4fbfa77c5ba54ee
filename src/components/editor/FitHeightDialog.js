import { useMemo, useRef, useState } from 'react';

import { exactHeightLabel, heightAt, validHeights, widthForHeight } from '../../engine/sizing';
import { heightParser } from '../../projects/fieldParsers';
import { mm, mmRange } from '../../utilities/format';
import AppText from '../common/AppText';
import ConfirmDialog from '../common/ConfirmDialog';
import Fact from '../common/Fact';
import Field from '../common/Field';
import useEntryForm from '../common/useEntryForm';

/** Finds the width for a height, such as a frame's opening. Height itself is never stored. */
export default function FitHeightDialog({ photo, onWidth, onClose }) {
    const input = useRef();
    const parsers = useMemo(() => ({ height: heightParser(photo) }), [photo]);
    const [asked, setAsked] = useState({ height: '' });
    const { form, values, inError, isTyping } = useEntryForm(asked, parsers, setAsked);
    const widthMm = inError.length === 0 && values.height && widthForHeight(photo, values.height);

    function submit() {
        if (widthMm) {
            onWidth(widthMm);
            onClose();
        } else if (inError.length === 0) {
            // Nothing was typed, which the field has not yet had reason to flag.
            form.draftTyped('height', '');
        }
    }

    return (
        <ConfirmDialog
            title="Fit height"
            confirmLabel="Set width"
            isTyping={isTyping}
            focusRef={input}
            onConfirm={submit}
            onCancel={onClose}
        >
            <Field
                compact
                ref={input}
                form={form}
                name="height"
                value={values.height}
                label="Height"
                unit="mm"
                hint={`${mmRange(validHeights(photo))} for this photo`}
                keyboardType="decimal-pad"
                autoCorrect={false}
                onSubmitEditing={submit}
            />
            <Fact label="Width" testID="fitted-width" value={widthMm ? mm(widthMm) : '–'} />
            <Fact
                label="Height"
                testID="fitted-height"
                value={widthMm ? exactHeightLabel(heightAt(photo, widthMm)) : '–'}
            />
            <AppText kind="small">
                The widest panel that is no taller than you ask. To fill a frame, crop the photo to its shape in a photo
                app, use Replace photo under Notes, then Fit height again.
            </AppText>
        </ConfirmDialog>
    );
}
