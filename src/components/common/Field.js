import { useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { fonts, palette, shared, TOUCH } from '../../styles/theme';
import AppText from './AppText';
import { useKeepInView } from './FormScroll';
import { focusedField } from './useKeyboardSqueeze';
import useLayout from './useLayout';

/**
 * A labelled text field, with its error beneath. `form` is from useEntryForm, or just a `control` and `parsers` where
 * a button does the saving. A `compact` field sits beside its label. A `multiline` one saves as it is typed.
 */
export default function Field({ form, name, label, hint, unit, compact, multiline, ...inputProps }) {
    const box = useRef();
    const keepInView = useKeepInView();
    const { isSideways } = useLayout();
    const rules = { validate: (text) => form.parsers[name](text).error };
    const { field, fieldState } = useController({ control: form.control, name, rules });

    // A field that goes while it has the focus is never blurred.
    useEffect(() => {
        const view = box.current;
        return () => focusedField.get() === view && focusedField.set(null);
    }, []);

    function setFocus(view) {
        focusedField.set(view);
        keepInView(view);
    }

    function type(text) {
        field.onChange(text);
        form.enter?.(name);
        if (multiline) form.end();
    }

    function leave() {
        if (focusedField.get() === box.current) setFocus(null);
        form.end?.();
    }

    return (
        <View
            ref={box}
            collapsable={false}
            style={styles.stack}
            onLayout={() => focusedField.get() === box.current && keepInView(box.current)}
        >
            <View style={compact ? shared.row : styles.stack}>
                <View style={compact && shared.fill}>
                    <AppText>{unit ? `${label} (${unit})` : label}</AppText>
                    {hint && <AppText kind="small">{hint}</AppText>}
                </View>
                <TextInput
                    aria-label={unit ? `${label} in ${unit}` : label}
                    aria-invalid={fieldState.invalid}
                    value={field.value}
                    multiline={multiline}
                    returnKeyType={multiline ? undefined : 'done'}
                    // Held sideways, Android would otherwise cover the field and its error with an editor of its own.
                    disableFullscreenUI
                    maxFontSizeMultiplier={compact ? 1.6 : undefined}
                    style={[
                        styles.input,
                        compact && styles.compact,
                        multiline && [styles.tall, isSideways && styles.lessTall],
                        fieldState.invalid && styles.invalid,
                    ]}
                    onFocus={() => setFocus(box.current)}
                    onChangeText={type}
                    onSubmitEditing={form.end}
                    onBlur={leave}
                    {...inputProps}
                />
            </View>
            {fieldState.error && (
                <AppText kind="error" role="alert" aria-live="polite">
                    {fieldState.error.message}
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
    compact: { fontFamily: fonts.bold, textAlign: 'right', width: 96 },
    tall: { height: 140, textAlignVertical: 'top' },
    lessTall: { height: 70 },
    invalid: { borderColor: palette.deepRaspberry },
});
