import { useState } from 'react';

/** Below this height, as on a phone held sideways with its keyboard up, there is room for a field and little else. */
const ROOM_FOR_MORE_THAN_A_FIELD = 280;

/** `isSqueezed` while the user `isTyping` and the view that is given `onLayout` is lower than `neededHeight`. */
export default function useKeyboardSqueeze(isTyping, neededHeight = ROOM_FOR_MORE_THAN_A_FIELD) {
    const [isLow, setLow] = useState(false);
    // A screen that is covered by another measures zero on the web.
    const onLayout = ({ nativeEvent: { layout } }) => layout.height > 0 && setLow(layout.height < neededHeight);
    return { isSqueezed: Boolean(isTyping) && isLow, onLayout };
}
