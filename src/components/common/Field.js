import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { fonts, palette, shared, TOUCH } from '../../styles/theme';
import AppText from './AppText';
import { useKeepInView } from './FormScroll';
import useLayout from './useLayout';

/**
 * A labelled text field of a `form` from useEntryForm, with its error beneath. It shows `value` unless it has a draft.
 * A `compact` field sits beside its label. A `multiline` one saves as it is typed.
 */
export default function Field({ form, name, value, label, hint, unit, compact, multiline, ...inputProps }) {
    const box = useRef();
    const keepInView = useKeepInView();
    const { isSideways } = useLayout();
    const { value: draft } = useController({ control: form.control, name }).field;
    const { text, error } = draft ?? { text: String(value) };

    function focus() {
        form.setTyping(true);
        keepInView(box);
    }

    function type(typed) {
        keepInView(box);
        form.draftTyped(name, typed);
        if (multiline) form.saveTyped();
    }

    function leave() {
        form.setTyping(false);
        keepInView(null);
        form.saveTyped();
    }

    return (
        <View ref={box} collapsable={false} style={styles.stack}>
            <View style={compact ? shared.row : styles.stack}>
                <View style={compact && shared.fill}>
                    <AppText>{unit ? `${label} (${unit})` : label}</AppText>
                    {hint && <AppText kind="small">{hint}</AppText>}
                </View>
                <TextInput
                    aria-label={unit ? `${label} in ${unit}` : label}
                    aria-invalid={Boolean(error)}
                    value={text}
                    multiline={multiline}
                    returnKeyType={multiline ? undefined : 'done'}
                    // Held sideways, Android would otherwise cover the field and its error with an editor of its own.
                    disableFullscreenUI
                    maxFontSizeMultiplier={compact ? 1.6 : undefined}
                    style={[
                        styles.input,
                        compact && styles.compact,
                        multiline && [styles.tall, isSideways && styles.lessTall],
                        error && styles.invalid,
                    ]}
                    onFocus={focus}
                    onChangeText={type}
                    onSubmitEditing={form.saveTyped}
                    onBlur={leave}
                    {...inputProps}
                />
            </View>
            {error && (
                <AppText kind="error" role="alert" aria-live="polite">
                    {error}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    stack: { gap: 4 },
    input: {
        backgroundColor: palette.offWhite,
        borderColor: palette.grey,
        borderRadius: 5,
        borderWidth: 1,
        color: palette.charcoal,
        fontFamily: fonts.regular,
        fontSize: 16,
        minHeight: TOUCH,
        padding: 8,
    },
    // Aligned right, its text would count as scrollable on Android, and keep a swipe from the list.
    compact: { fontFamily: fonts.bold, width: 96 },
    tall: { height: 140, textAlignVertical: 'top' },
    lessTall: { height: 70 },
    invalid: { borderColor: palette.deepRaspberry },
});
