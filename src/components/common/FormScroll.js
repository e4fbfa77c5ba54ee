import { createContext, useCallback, useContext, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { shared } from '../../styles/theme';

const FocusContext = createContext(() => {});

/** A field calls the returned function with its view when it gains focus, and with null when it loses it. */
export const useReportFocus = () => useContext(FocusContext);

/** Scrolls the focused field back into view when the keyboard takes part of the room. */
export default function FormScroll({ contentStyle, children }) {
    const scroll = useRef();
    const content = useRef();
    const focused = useRef();
    const scrolled = useRef(0);
    const reportFocus = useCallback((field) => (focused.current = field), []);

    function reveal({ nativeEvent }) {
        const room = nativeEvent.layout.height;
        focused.current?.measureLayout(content.current, (_x, y, _width, height) => {
            const hidden = y < scrolled.current || y + height > scrolled.current + room;
            if (hidden) scroll.current.scrollTo({ y: y - 8 });
        });
    }

    return (
        <ScrollView
            ref={scroll}
            style={shared.fill}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={100}
            onScroll={({ nativeEvent }) => (scrolled.current = nativeEvent.contentOffset.y)}
            onLayout={reveal}
        >
            <View ref={content} collapsable={false} style={contentStyle}>
                <FocusContext value={reportFocus}>{children}</FocusContext>
            </View>
        </ScrollView>
    );
}
