import { createContext, useCallback, useContext, useRef } from 'react';
import { ScrollView, View } from 'react-native';

import { shared } from '../../styles/theme';

const FocusContext = createContext(() => {});

/** A field calls the returned function with its view when it gains focus, and with null when it loses it. */
export const useReportFocus = () => useContext(FocusContext);

/** Scrolls the focused field back into view when the keyboard takes part of the room. */
export default function FormScroll({ contentStyle, style, children }) {
    const scroll = useRef();
    const content = useRef();
    const focused = useRef();
    const port = useRef({ top: 0, height: 0 });
    const reportFocus = useCallback((field) => (focused.current = field), []);

    function reveal({ nativeEvent }) {
        port.current.height = nativeEvent.layout.height;
        focused.current?.measureLayout(content.current, (_x, y, _width, height) => {
            const hidden = y < port.current.top || y + height > port.current.top + port.current.height;
            if (hidden) scroll.current.scrollTo({ y: y - 8 });
        });
    }

    return (
        <ScrollView
            ref={scroll}
            style={[shared.fill, style]}
            keyboardShouldPersistTaps="handled"
            scrollEventThrottle={100}
            onScroll={({ nativeEvent }) => (port.current.top = nativeEvent.contentOffset.y)}
            onLayout={reveal}
        >
            <View ref={content} collapsable={false} style={contentStyle}>
                <FocusContext value={reportFocus}>{children}</FocusContext>
            </View>
        </ScrollView>
    );
}
