import { useState, useSyncExternalStore } from 'react';

import { createObservable } from '../../utilities/observable';

/** The view of the field that has the focus, or null. */
export const focusedField = createObservable(null);

/** Below this height, as on a phone held sideways with its keyboard up, there is room for a field and little else. */
const ROOM_FOR_MORE_THAN_A_FIELD = 280;

/** `isSqueezed` while a field has the focus and the view that is given `onLayout` is lower than `neededHeight`. */
export default function useKeyboardSqueeze(neededHeight = ROOM_FOR_MORE_THAN_A_FIELD) {
    const [isLow, setLow] = useState(false);
    const isSqueezed = useSyncExternalStore(focusedField.subscribe, () => isLow && focusedField.get() !== null);
    // A screen that is covered by another measures zero on the web.
    const onLayout = ({ nativeEvent: { layout } }) => layout.height > 0 && setLow(layout.height < neededHeight);
    return { isSqueezed, onLayout };
}
