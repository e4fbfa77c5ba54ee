import { Pressable } from 'react-native';

import { shared } from '../../styles/theme';
import { shieldFromSecondTap } from './TapShield';
import { endEntries } from './useEntryForm';

/** A button unless told otherwise. It ends any entry, counts a double tap once, and dims when pressed or disabled. */
export default function Tappable({ style, disabled = false, dimsWhenPressed = true, onPress, ...props }) {
    function press(event) {
        // A key or a screen reader presses at no place.
        if (event?.nativeEvent.pageX) shieldFromSecondTap(event.nativeEvent);
        endEntries();
        onPress(event);
    }

    return (
        <Pressable
            role="button"
            disabled={disabled}
            style={({ pressed }) => [style, pressed && dimsWhenPressed && shared.pressed, disabled && shared.disabled]}
            onPress={press}
            {...props}
        />
    );
}
