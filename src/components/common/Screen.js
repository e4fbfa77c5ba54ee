import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { palette, shared } from '../../styles/theme';
import TopBar from './TopBar';

/** The top bar, the content and an optional footer, all clear of the system's bars and the keyboard. */
export default function Screen({ title, action, footer, children }) {
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.ground}>
            <TopBar title={title} action={action} />
            <SafeAreaView edges={['bottom', 'left', 'right']} style={shared.fill}>
                <View style={shared.fill}>{children}</View>
                {footer && (
                    <View style={styles.footer}>
                        <View style={[shared.page, styles.footerContent]}>{footer}</View>
                    </View>
                )}
            </SafeAreaView>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    ground: { backgroundColor: palette.white, flex: 1 },
    footer: { borderTopColor: palette.grey, borderTopWidth: StyleSheet.hairlineWidth },
    footerContent: { gap: 6, padding: 8 },
});
