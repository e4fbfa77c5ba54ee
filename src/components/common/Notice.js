import { StyleSheet, View } from 'react-native';

import { palette, RADIUS } from '../../styles/theme';
import AppText from './AppText';

/** Something that is wrong or in the way. Children are the buttons that deal with it, beneath or `beside` the text. */
export default function Notice({ title, detail, beside, children }) {
    return (
        <View role="alert" aria-live="polite" style={[styles.box, beside && styles.across]}>
            <View style={[styles.words, beside && styles.besideButtons]}>
                <AppText kind="strong" style={[styles.title, beside && styles.small]}>
                    {title}
                </AppText>
                {detail ? <AppText style={styles.small}>{detail}</AppText> : null}
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    box: { backgroundColor: palette.blush, borderRadius: RADIUS, gap: 6, padding: 10 },
    across: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', paddingVertical: 6 },
    words: { gap: 4 },
    besideButtons: { flexBasis: 130, flexGrow: 1, gap: 0 },
    title: { color: palette.deepRaspberry },
    small: { fontSize: 14 },
});
