import { StyleSheet } from 'react-native';

import { palette, RADIUS, TOUCH } from '../../styles/theme';
import Copy from './Copy';
import Tappable from './Tappable';

export default function Button({ label, quiet, style, ...props }) {
    return (
        <Tappable aria-label={label} style={[styles.shape, quiet && styles.quiet, style]} {...props}>
            <Copy kind="strong" style={[styles.label, !quiet && styles.onRaspberry]}>
                {label}
            </Copy>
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
