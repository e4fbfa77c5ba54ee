import { StyleSheet, View } from 'react-native';

import AppText from './AppText';

/** A read-only value beside its label. */
export default function Fact({ label, value, testID }) {
    return (
        <View accessible style={styles.line}>
            <AppText style={styles.label}>{label}</AppText>
            <AppText kind="strong" testID={testID} style={styles.value}>
                {value}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    line: { columnGap: 10, flexDirection: 'row', flexWrap: 'wrap' },
    label: { flexShrink: 1 },
    value: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
