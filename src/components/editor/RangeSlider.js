import Slider from '@react-native-community/slider';
import { Platform, StyleSheet, View } from 'react-native';

import { palette, TOUCH } from '../../styles/theme';

const ARROW_KEYS = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1 };
// How far from its ends each platform's slider keeps the middle of its thumb.
const THUMB_INSET = Platform.select({ ios: 14, android: 16, default: 10 });

/** `band` marks a part of the range, as { min, max }. The slider still reaches all of it. */
export default function RangeSlider({ label, range, step, band, value, onChange }) {
    const { min, max, decimals } = range;
    const change = (to) => onChange(Number(Math.min(max, Math.max(min, to)).toFixed(decimals)) + 0);
    const share = (length) => `${(100 * length) / (max - min)}%`;

    // The slider's web version has no keys or spoken value of its own.
    const onKeyDown = (event) => {
        if (!ARROW_KEYS[event.key]) return;
        event.preventDefault();
        change(value + step * ARROW_KEYS[event.key]);
    };
    const webProps = { tabIndex: 0, onKeyDown, 'aria-valuemin': min, 'aria-valuemax': max, 'aria-valuenow': value };

    return (
        <View>
            {band && (
                <View style={styles.lane}>
                    <View
                        testID="valid-band"
                        style={[styles.band, { left: share(band.min - min), right: share(max - band.max) }]}
                    />
                </View>
            )}
            <Slider
                accessibilityLabel={label}
                minimumValue={min}
                maximumValue={max}
                step={step}
                // The slider takes zero for no value at all, and would show its minimum.
                value={value || Number.EPSILON}
                tapToSeek
                minimumTrackTintColor={band === undefined ? palette.raspberry : palette.slate}
                maximumTrackTintColor={band === undefined ? palette.grey : palette.slate}
                thumbTintColor={palette.raspberry}
                style={styles.slider}
                onValueChange={change}
                {...(Platform.OS === 'web' && webProps)}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    slider: { height: TOUCH },
    lane: { height: 18, left: THUMB_INSET, position: 'absolute', right: THUMB_INSET, top: (TOUCH - 18) / 2 },
    band: {
        backgroundColor: palette.mint,
        borderColor: palette.charcoal,
        borderRadius: 4,
        borderWidth: StyleSheet.hairlineWidth,
        height: '100%',
        // A photo that allows a single width still gets a mark.
        marginHorizontal: -3,
        position: 'absolute',
    },
});
