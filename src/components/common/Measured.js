import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

/** Takes the room that it is given, and calls `children` with that size in whole points once it is known. */
export default function Measured({ children, ...props }) {
    const [size, setSize] = useState(null);

    function measure({ nativeEvent: { layout } }) {
        // A screen that is covered by another measures zero on the web.
        if (layout.width >= 1 && layout.height >= 1) {
            setSize({ width: Math.floor(layout.width), height: Math.floor(layout.height) });
        }
    }

    return (
        <View style={styles.room} onLayout={measure} {...props}>
            <View style={StyleSheet.absoluteFill}>{size && children(size)}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    room: { flex: 1, overflow: 'hidden' },
});
