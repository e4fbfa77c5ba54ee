import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { palette, shared } from '../../styles/theme';
import { ScreenForm } from './Tappable';
import TopBar from './TopBar';
import useKeyboardSqueeze from './useKeyboardSqueeze';

/**
 * The top bar, the content and an optional footer, all clear of the system's bars and the keyboard. The bar and the
 * footer make way while the keyboard leaves too little room. `form` and `isTyping` are from useEntryForm.
 */
export default function Screen({ title, action, footer, form, isTyping, children }) {
    const { isSqueezed, onLayout } = useKeyboardSqueeze(isTyping);
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.ground}>
            <ScreenForm value={form}>
                <View testID="screen" style={shared.fill} onLayout={onLayout}>
                    {!isSqueezed && <TopBar title={title} action={action} />}
                    <SafeAreaView edges={[isSqueezed ? 'top' : 'bottom', 'left', 'right']} style={shared.fill}>
                        <View style={shared.fill}>{children}</View>
                        {footer && !isSqueezed && (
                            <View style={styles.footer}>
                                <View style={[shared.page, styles.footerContent]}>{footer}</View>
                            </View>
                        )}
                    </SafeAreaView>
                </View>
            </ScreenForm>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    ground: { backgroundColor: palette.white, flex: 1 },
    footer: { borderTopColor: palette.grey, borderTopWidth: StyleSheet.hairlineWidth },
    footerContent: { gap: 6, padding: 8 },
});
