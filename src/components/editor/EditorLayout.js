import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { shared } from '../../styles/theme';
import FormScroll from '../common/FormScroll';
import useKeyboardSqueeze from '../common/useKeyboardSqueeze';
import useLayout from '../common/useLayout';

const LEAST_ROOM_FOR_BOTH = 300;

/**
 * The preview stays in view while the settings scroll: above them, or beside them on a phone held sideways. It makes
 * way when the keyboard leaves too little room, as does the `advice`, which lies beneath the settings so that it moves
 * none of them. Each child is a column of settings on a tablet.
 */
export default function EditorLayout({ preview, advice, isTyping, children }) {
    const { isTablet, isWide, isSideways } = useLayout();
    const { isSqueezed, onLayout } = useKeyboardSqueeze(isTyping, LEAST_ROOM_FOR_BOTH);
    const hidesPreview = isSqueezed && !isSideways;

    return (
        <View testID="editor" style={[shared.fill, isSideways && styles.across]} onLayout={onLayout}>
            <View
                style={[isTablet && !isWide ? shared.fill : styles.lesser, hidesPreview && styles.hidden]}
                aria-hidden={hidesPreview}
            >
                {preview}
            </View>
            <View style={shared.fill}>
                <FormScroll style={shared.fill} contentStyle={[styles.settings, isTablet && styles.across]}>
                    {Children.map(children, (column) => (
                        <View style={[styles.column, isTablet && shared.fill]}>{column}</View>
                    ))}
                </FormScroll>
                <View style={isSqueezed && styles.hidden} aria-hidden={isSqueezed}>
                    {advice}
                </View>
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    across: { flexDirection: 'row' },
    lesser: { flex: 0.66 },
    // With display: none, iOS would drop the views, and the model's gesture would not find the new ones.
    hidden: { flex: 0, height: 0, overflow: 'hidden' },
    settings: { gap: 10, padding: 10 },
    column: { gap: 10 },
});
