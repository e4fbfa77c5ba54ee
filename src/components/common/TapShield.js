import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH } from '../../styles/theme';
import { createObservable } from '../../utilities/observable';

const DOUBLE_TAP_MS = 400;

// One for the whole app, since a tap in one window must be shielded in the next.
const covered = createObservable(null);
let lifting;

function cover(area) {
    covered.set(area);
    clearTimeout(lifting);
    lifting = setTimeout(() => covered.set(null), DOUBLE_TAP_MS);
}

export const shieldAround = ({ x, y }) =>
    cover({ left: x - TOUCH, top: y - TOUCH, width: 2 * TOUCH, height: 2 * TOUCH });

export const shieldScreen = () => cover(StyleSheet.absoluteFill);

/**
 * Takes, for a moment, a tap that was meant for what has just gone: the second half of a double tap, or a Cancel that
 * came as its dialog closed. The app has one on top, and so does each dialog, being a window of its own.
 */
export default function TapShield() {
    const area = useSyncExternalStore(covered.subscribe, covered.get);
    return area && <View collapsable={false} style={[styles.shield, area]} onStartShouldSetResponder={() => true} />;
}

const styles = StyleSheet.create({
    shield: { position: 'absolute' },
});
