import { createContext, useContext } from 'react';
import { Keyboard, Platform, Pressable, TextInput } from 'react-native';

import { shared } from '../../styles/theme';
import { shieldAround } from './TapShield';

/** The form of the screen that a control is on, if it has one. */
export const ScreenForm = createContext(null);

/** Where a press landed, as { x, y }. A key or a screen reader presses at no place. */
export function placeOf(event) {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    return x ? { x, y } : undefined;
}

/**
 * A button unless told otherwise. It ends any entry, counts a double tap once, and dims when pressed or disabled.
 * One that `isDraggable` neither dims nor ends entries: iOS may press it as a drag is let go, before that is saved.
 */
export default function Tappable({ style, disabled = false, isDraggable, onPress, ...props }) {
    const form = useContext(ScreenForm);

    function press(event) {
        const place = placeOf(event);
        if (place) shieldAround(place);
        // The field's own blur would come too late for what the press does.
        if (!isDraggable) form?.endEntries();
        Keyboard.dismiss();
        onPress(event);
    }

    const forBrowsers = Platform.OS === 'web' && {
        // A browser blurs a field as a press starts, and the room which that frees would move this control away.
        onMouseDown: (event) => TextInput.State.currentlyFocusedField() && event.preventDefault(),
        // Only a button takes Space by itself.
        onKeyDown(event) {
            if (event.key !== ' ' || !props.role) return;
            event.preventDefault();
            if (!event.repeat) press(event);
        },
    };

    return (
        <Pressable
            role="button"
            disabled={disabled}
            style={({ pressed }) => [style, pressed && !isDraggable && shared.pressed, disabled && shared.disabled]}
            onPress={press}
            {...forBrowsers}
            {...props}
        />
    );
}
