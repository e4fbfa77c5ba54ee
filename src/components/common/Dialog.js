import { useLayoutEffect } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette } from '../../styles/theme';
import AppText from './AppText';
import FormScroll from './FormScroll';
import TapShield, { shieldScreen } from './TapShield';
import useKeyboardSqueeze from './useKeyboardSqueeze';
import useLayout from './useLayout';

/**
 * Shown for as long as it is mounted. `buttons` stay in view while the rest scrolls, unless the keyboard needs their
 * room. `onDismiss` is Android's back button, and Escape on the web.
 */
export default function Dialog({ title, buttons, isTyping, onDismiss, children }) {
    const { top, bottom } = useSafeAreaInsets();
    const { isSideways } = useLayout();
    const { isSqueezed, onLayout } = useKeyboardSqueeze(isTyping);
    const margins = { marginTop: top + 6, marginBottom: isSqueezed ? 6 : bottom + 6 };
    const isLow = isSideways || isSqueezed;
    useLayoutEffect(() => shieldScreen, []);

    return (
        <Modal
            transparent
            statusBarTranslucent
            navigationBarTranslucent
            aria-label={title}
            supportedOrientations={['portrait', 'landscape']}
            onRequestClose={onDismiss}
        >
            <KeyboardAvoidingView behavior="padding" style={styles.dim}>
                <View style={styles.room} onLayout={onLayout}>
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
