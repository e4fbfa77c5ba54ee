import { StyleSheet } from 'react-native';

import { palette, RADIUS, TOUCH } from '../../styles/theme';
import AppText from './AppText';
import Tappable from './Tappable';

export default function Button({ label, quiet, style, ...props }) {
    return (
        <Tappable aria-label={label} style={[styles.shape, quiet && styles.quiet, style]} {...props}>
            <AppText kind="strong" style={[styles.label, !quiet && styles.onRaspberry]}>
                {label}
            </AppText>
        </Tappable>
    );
}

const styles = StyleSheet.create({
    shape: {
        alignItems: 'center',
        backgroundColor: palette.raspberry,
        borderRadius: RADIUS,
        justifyContent: 'center',
        minHeight: TOUCH,
        paddingHorizontal: 10,
        paddingVertical: 6,
    },
    quiet: { backgroundColor: palette.offWhite },
    label: { textAlign: 'center' },
    onRaspberry: { color: palette.white },
});
