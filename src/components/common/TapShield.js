import { useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { TOUCH } from '../../styles/theme';
import { createObservable } from '../../utilities/observable';

export const DOUBLE_TAP_MS = 400;

const covered = createObservable(null);
let lifting;

/** Covers the place of a tap for a moment, or the whole screen if that place is not known. */
export function shieldFromSecondTap(tap) {
    const around = tap && { left: tap.pageX - TOUCH, top: tap.pageY - TOUCH, width: 2 * TOUCH, height: 2 * TOUCH };
    covered.set(around ?? StyleSheet.absoluteFill);
    clearTimeout(lifting);
    lifting = setTimeout(() => covered.set(null), DOUBLE_TAP_MS);
}

/**
 * A tap often puts another control under the finger: a new screen, a dialog, or what was behind one. This takes the
 * second half of a double tap in its place. The app has one on top, and so does each dialog, being a window of its own.
 */
export default function TapShield() {
    const area = useSyncExternalStore(covered.subscribe, covered.get);
    return area && <View collapsable={false} style={[styles.shield, area]} onStartShouldSetResponder={() => true} />;
}

const styles = StyleSheet.create({
    shield: { position: 'absolute' },
});
