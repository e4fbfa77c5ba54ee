import { useRef } from 'react';
import { Controller } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';

import { fonts, palette, shared, TOUCH } from '../../styles/theme';
import AppText from './AppText';
import { useReportFocus } from './FormScroll';

/**
 * A labelled text field of a form, with its error beneath. `read` turns text into { value } or { error }, and
 * `onValue` hears of every value that reads. A `compact` field sits beside its label.
 */
export default function Field({ control, name, label, hint, unit, compact, read, onValue, ...inputProps }) {
    const box = useRef();
    const reportFocus = useReportFocus();

    const render = ({ field, fieldState: { error } }) => (
        <View ref={box} collapsable={false} style={styles.stack}>
            <View style={compact ? shared.row : styles.stack}>
                <View style={compact && shared.fill}>
                    <AppText>{unit ? `${label} (${unit})` : label}</AppText>
                    {hint && <AppText kind="small">{hint}</AppText>}
                </View>
                <TextInput
                    aria-label={unit ? `${label} in ${unit}` : label}
                    aria-invalid={Boolean(error)}
                    value={field.value}
                    maxFontSizeMultiplier={compact ? 1.6 : undefined}
                    style={[
                        styles.input,
                        compact && styles.compact,
                        inputProps.multiline && styles.tall,
                        error && styles.invalid,
                    ]}
                    onFocus={() => reportFocus(box.current)}
                    onBlur={() => reportFocus(null)}
                    onChangeText={(text) => {
                        field.onChange(text);
                        const result = read(text);
                        if (!result.error) onValue?.(result.value);
                    }}
                    {...inputProps}
                />
            </View>
            {error && (
                <AppText kind="error" role="alert" aria-live="polite">
                    {error.message}
                </AppText>
            )}
        </View>
    );

    return (
        <Controller control={control} name={name} rules={{ validate: (text) => read(text).error }} render={render} />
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
    invalid: { borderColor: palette.deepRaspberry },
});
