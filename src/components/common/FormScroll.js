import { createContext, useCallback, useContext, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

const GAP = 4;

const RevealContext = createContext(null);

/** The returned function takes the ref of the field that is being typed in, or null once the user has moved on. */
export const useKeepInView = () => useContext(RevealContext);

/** Keeps the field that is being typed in and its error in view, also when the keyboard takes part of the room. */
export default function FormScroll({ style, contentStyle, children }) {
    const scroll = useRef();
    const content = useRef();
    const field = useRef();
    const shown = useRef({ top: 0, height: Infinity });

    const keepInView = useCallback((box) => {
        field.current = box;
        box?.current?.measureLayout(content.current, (_x, y, _width, height) => {
            const { top, height: room } = shown.current;
            // The least move that shows it. If it is too tall, its foot has the error.
            const target = Math.max(y + height + GAP - room, Math.min(top, y - GAP));
            // Even if that is `top`, which lags behind a scroll that was just made.
            scroll.current?.scrollTo({ y: target, animated: false });
        });
    }, []);

    function onLayout({ nativeEvent }) {
        shown.current.height = nativeEvent.layout.height;
        keepInView(field.current);
    }

    return (
        <ScrollView
            ref={scroll}
            style={[styles.list, style]}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={16}
            onScroll={({ nativeEvent }) => (shown.current.top = nativeEvent.contentOffset.y)}
            onLayout={onLayout}
            onContentSizeChange={() => keepInView(field.current)}
        >
            <View ref={content} collapsable={false} style={contentStyle}>
                <RevealContext value={keepInView}>{children}</RevealContext>
            </View>
        </ScrollView>
    );
}

const styles = StyleSheet.create({
    // Without this, Chromium gives a swipe that starts sideways to the page, which cannot scroll.
    list: { overscrollBehavior: 'contain' },
});
