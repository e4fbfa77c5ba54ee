import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette } from '../../styles/theme';
import AppText from './AppText';

/** Shown for as long as it is mounted. `onDismiss` is Android's back button, and Escape on the web. */
export default function Dialog({ title, onDismiss, children }) {
    const { top, bottom } = useSafeAreaInsets();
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
                <View style={[styles.outerStripes, { marginTop: top + 12, marginBottom: bottom + 12 }]}>
                    <View style={styles.innerStripes}>
                        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
                            <AppText kind="title" style={styles.title}>
                                {title}
                            </AppText>
                            {children}
                        </ScrollView>
                    </View>
                </View>
            </KeyboardAvoidingView>
        </Modal>
    );
}

const styles = StyleSheet.create({
    dim: { alignItems: 'center', backgroundColor: palette.dim, flex: 1, justifyContent: 'center' },
    outerStripes: {
        backgroundColor: palette.raspberry,
        flexShrink: 1,
        maxWidth: 420,
        paddingVertical: 20,
        width: '88%',
    },
    innerStripes: { backgroundColor: palette.mint, flexShrink: 1, paddingVertical: 8 },
    content: { backgroundColor: palette.white, gap: 12, padding: 16 },
    title: { textAlign: 'center' },
});
