import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { palette, shared } from '../../styles/theme';
import TopBar from './TopBar';
import useKeyboardSqueeze from './useKeyboardSqueeze';

/**
 * The top bar, the content and an optional footer, all clear of the system's bars and the keyboard. The bar and the
 * footer make way while the keyboard leaves too little room.
 */
export default function Screen({ title, action, footer, children }) {
    const { isSqueezed, onLayout } = useKeyboardSqueeze();
    return (
        <KeyboardAvoidingView behavior="padding" style={styles.ground}>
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
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    ground: { backgroundColor: palette.white, flex: 1 },
    footer: { borderTopColor: palette.grey, borderTopWidth: StyleSheet.hairlineWidth },
    footerContent: { gap: 6, padding: 8 },
});
