import { StyleSheet, View } from 'react-native';

import { palette, shared, TOUCH } from '../../styles/theme';
import AppText from './AppText';
import Tappable from './Tappable';

/** A switch whose whole row is the touch target. */
export default function Toggle({ label, hint, value, onChange }) {
    return (
        <Tappable
            role="switch"
            aria-label={label}
            aria-checked={value}
            accessibilityHint={hint}
            style={[shared.row, styles.line]}
            onPress={() => onChange(!value)}
        >
            <View style={shared.fill}>
                <AppText>{label}</AppText>
                <AppText kind="small">{hint}</AppText>
            </View>
            <View style={[styles.track, value && styles.on]}>
                <View style={styles.knob} />
            </View>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    line: { minHeight: TOUCH },
    track: { backgroundColor: palette.slate, borderRadius: 15, padding: 3, width: 52 },
    on: { alignItems: 'flex-end', backgroundColor: palette.raspberry },
    knob: { backgroundColor: palette.white, borderRadius: 12, height: 24, width: 24 },
});
