import { StyleSheet, View } from 'react-native';

import { palette, RADIUS, TOUCH } from '../../styles/theme';
import AppText from './AppText';
import Tappable from './Tappable';

/** One choice among `options`, which are [value, label] pairs. */
export default function Segmented({ label, options, value, onChange }) {
    return (
        <View role="radiogroup" aria-label={label} style={styles.track}>
            {options.map(([option, name]) => (
                <Tappable
                    key={option}
                    role="radio"
                    aria-label={name}
                    aria-checked={option === value}
                    style={[styles.segment, option === value && styles.chosen]}
                    onPress={() => onChange(option)}
                >
                    <AppText kind="strong" style={option === value && styles.chosenLabel}>
                        {name}
                    </AppText>
                </Tappable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    track: { backgroundColor: palette.offWhite, borderRadius: RADIUS, flexDirection: 'row', flexWrap: 'wrap' },
    segment: {
        alignItems: 'center',
        borderRadius: RADIUS,
        flexGrow: 1,
        justifyContent: 'center',
        minHeight: TOUCH,
        minWidth: TOUCH,
        paddingHorizontal: 8,
    },
    chosen: { backgroundColor: palette.raspberry },
    chosenLabel: { color: palette.white },
});
