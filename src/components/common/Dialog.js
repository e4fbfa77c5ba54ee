import { useEffect, useLayoutEffect, useState } from 'react';
import { KeyboardAvoidingView, Modal, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette } from '../../styles/theme';
import AppText from './AppText';
import FormScroll from './FormScroll';
import TapShield, { shieldScreen } from './TapShield';
import useKeyboardSqueeze from './useKeyboardSqueeze';
import useKeyboardTop from './useKeyboardTop';
import useLayout from './useLayout';
import useWhenCovered from './useWhenCovered';

const HANDOVER_MS = 50;
// Android reports that a dialog is shown before its window can have a keyboard.
const WINDOW_FOCUS_MS = 150;

/** iOS may show neither of two dialogs that are swapped in one commit, so each lets any other go first. */
function useHandover() {
    const [isOwnTurn, setOwnTurn] = useState(Platform.OS !== 'ios');
    useEffect(() => {
        const timer = setTimeout(() => setOwnTurn(true), HANDOVER_MS);
        return () => clearTimeout(timer);
    }, []);
    return isOwnTurn;
}

/**
 * Shown for as long as it is mounted. `buttons` stay in view while the rest scrolls, unless the keyboard needs their
 * room. `onDismiss` is Android's back button, Escape on the web, and its screen being covered. The input of `focusRef`
 * gets the focus once the dialog is shown: `autoFocus` comes too soon for Android's keyboard, and selects no text on iOS.
 */
export default function Dialog({ title, buttons, isTyping, focusRef, onDismiss, children }) {
    const { top, bottom } = useSafeAreaInsets();
    const { isSideways } = useLayout();
    const { isSqueezed, onLayout } = useKeyboardSqueeze(isTyping);
    const keyboardTop = useKeyboardTop();
    const isOwnTurn = useHandover();
    const margins = { marginTop: top + 6, marginBottom: isSqueezed ? 6 : bottom + 6 };
    const isLow = isSideways || isSqueezed;
    const focus = () => focusRef?.current?.focus();
    useLayoutEffect(() => shieldScreen, []);
    useWhenCovered(onDismiss);

    return (
        <Modal
            visible={isOwnTurn}
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            supportedOrientations={['portrait', 'landscape']}
            onShow={Platform.OS === 'android' ? () => setTimeout(focus, WINDOW_FOCUS_MS) : focus}
            onRequestClose={onDismiss}
        >
            <KeyboardAvoidingView behavior="padding" style={styles.dim}>
                <View style={[styles.room, { maxHeight: keyboardTop }]} onLayout={onLayout}>
                    <View style={[styles.outerStripes, isLow && styles.thin, margins]}>
                        <View style={[styles.innerStripes, isLow && styles.thin]}>
                            <FormScroll style={styles.paper} contentStyle={[styles.content, isLow && styles.tight]}>
                                <AppText kind="title" style={styles.title}>
                                    {title}
                                </AppText>
                                {children}
                                {isSqueezed && buttons}
                            </FormScroll>
                            {!isSqueezed && <View style={[styles.paper, styles.buttons]}>{buttons}</View>}
                        </View>
                    </View>
                </View>
            </KeyboardAvoidingView>
            <TapShield />
        </Modal>
    );
}

const styles = StyleSheet.create({
    dim: { backgroundColor: palette.dim, flex: 1 },
    room: { alignItems: 'center', flex: 1, justifyContent: 'center' },
    outerStripes: {
        backgroundColor: palette.raspberry,
        flexShrink: 1,
        maxWidth: 420,
        paddingVertical: 20,
        width: '88%',
    },
    innerStripes: { backgroundColor: palette.mint, flexShrink: 1, paddingVertical: 8 },
    thin: { paddingVertical: 4 },
    paper: { backgroundColor: palette.white },
    content: { gap: 12, padding: 16, paddingBottom: 12 },
    tight: { gap: 6, paddingTop: 8 },
    buttons: { paddingBottom: 16, paddingHorizontal: 16 },
    title: { textAlign: 'center' },
});
