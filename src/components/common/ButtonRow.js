import { Children, cloneElement } from 'react';
import { StyleSheet, View } from 'react-native';

/** Buttons that share a line, and wrap when large text needs it. */
export default function ButtonRow({ children }) {
    return (
        <View style={styles.line}>
            {Children.map(children, (button) => cloneElement(button, { style: styles.share }))}
        </View>
    );
}

const styles = StyleSheet.create({
    line: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
    share: { flexGrow: 1 },
});
