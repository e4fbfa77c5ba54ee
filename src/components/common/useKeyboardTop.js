import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

function subscribe(onChange) {
    const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((event) => Keyboard.addListener(event, onChange));
    return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Where the keyboard starts, if it is up. KeyboardAvoidingView does not know of one that was up before it mounted. */
export default function useKeyboardTop() {
    // iOS gives zero when it cross-fades its transitions.
    return useSyncExternalStore(subscribe, () => (Keyboard.isVisible() && Keyboard.metrics().screenY) || undefined);
}
