import { Pressable } from 'react-native';

import { shared } from '../../styles/theme';

/** A button unless told otherwise, which shows that it is pressed or disabled. */
export default function Tappable({ style, disabled = false, ...props }) {
    return (
        <Pressable
            role="button"
            disabled={disabled}
            style={({ pressed }) => [style, pressed && shared.pressed, disabled && shared.disabled]}
            {...props}
        />
    );
}
