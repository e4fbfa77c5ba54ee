import { StyleSheet, View } from 'react-native';

import { palette, RADIUS } from '../../styles/theme';
import AppText from './AppText';

/** Something that is wrong or in the way. Children are the buttons that deal with it. */
export default function Notice({ title, detail, children }) {
    return (
        <View role="alert" aria-live="polite" style={styles.box}>
            <AppText kind="strong" style={styles.title}>
                {title}
            </AppText>
            {detail ? <AppText style={styles.detail}>{detail}</AppText> : null}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    box: { backgroundColor: palette.blush, borderRadius: RADIUS, gap: 6, padding: 10 },
    title: { color: palette.deepRaspberry },
    detail: { fontSize: 14 },
});
