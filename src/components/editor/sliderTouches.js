// A finger drags only the thumb, and only a still tap on the track sets a value, so that any other touch can scroll.
// A mouse does not scroll by dragging, and may drag from anywhere.
import { useMemo, useRef } from 'react';
import { Platform } from 'react-native';
import { Gesture, PointerType } from 'react-native-gesture-handler';

import { TOUCH } from '../../styles/theme';
import { useKeepInView } from '../common/FormScroll';
import { placeOf } from '../common/Tappable';

// A finger that goes this far sideways slides. One that first goes as far up or down scrolls.
const DECIDING_DISTANCE = 10;
const STILL_DISTANCE = 8;
const REACH = TOUCH / 2;

export const isOnThumb = (x, thumbX) => Math.abs(x - thumbX) <= REACH;

/** A drag outlasts the renders that it causes, so it keeps the slider as it was when it was touched. */
function createDrag(form, name, keepInView) {
    // The value under the pointer, or null if this touch is no drag.
    let valueUnder = null;
    const move = (pointer) => valueUnder && form.draftDragged(name, valueUnder(pointer));

    return (thumbX, valueAt) => ({
        touch({ x: touchedX, pointerType }) {
            form.allowDrag(name);
            if (isOnThumb(touchedX, thumbX)) valueUnder = ({ x }) => valueAt(thumbX + x - touchedX);
            else valueUnder = pointerType === PointerType.MOUSE ? ({ x }) => valueAt(x) : null;
        },
        start(pointer) {
            if (!valueUnder) return;
            form.saveTyped();
            keepInView(null);
            move(pointer);
        },
        move,
        // The system may take a touch away for a gesture of its own, which is no choice of a value.
        end: (_, wasLetGo) => valueUnder && (wasLetGo ? form.saveDragged(name) : form.dropDragged(name)),
    });
}

/** The gesture that drags a form's field. `thumbX` and the argument of `valueAt` are from the slider's left edge. */
export function useDrag(form, name, thumbX, valueAt) {
    const keepInView = useKeepInView();
    const callbacksFor = useMemo(() => createDrag(form, name, keepInView), [form, name, keepInView]);
    // Babel would turn callbacks that are written in the gesture's chain into worklets.
    const on = callbacksFor(thumbX, valueAt);
    const pan = Gesture.Pan()
        .withTestId(`slide-${name}`)
        .runOnJS(true)
        .maxPointers(1)
        .activeOffsetX([-DECIDING_DISTANCE, DECIDING_DISTANCE])
        .failOffsetY([-DECIDING_DISTANCE, DECIDING_DISTANCE])
        .onBegin(on.touch)
        .onStart(on.start)
        .onUpdate(on.move)
        .onEnd(on.end);
    // On a phone, a pan that has started keeps the list from scrolling. In a browser, `touchAction` decides that.
    return Platform.OS === 'web' ? pan : pan.hitSlop({ left: REACH - thumbX, width: 2 * REACH });
}

/** Props for a Tappable, which call `onTap` with the x of a still tap on it. A press alone allows twice the travel. */
export function useStillTap(onTap) {
    const touch = useRef({ travel: Infinity });

    function travelTo({ pageX, pageY }) {
        const { x, y, travel } = touch.current;
        touch.current.travel = Math.max(travel, Math.hypot(pageX - x, pageY - y));
    }
    const follow = ({ nativeEvent }) => travelTo(nativeEvent.changedTouches[0]);

    return {
        // A tap's place is where it began: Android measures its end within whichever view is under the finger then.
        onStartShouldSetResponderCapture({ nativeEvent: { pageX, pageY, locationX } }) {
            touch.current = { x: pageX, y: pageY, locationX, travel: 0 };
            return false;
        },
        onTouchMove: follow,
        onTouchEnd: follow,
        onPress(press) {
            // A touch on a child is placed within that child.
            if (!placeOf(press) || press.target !== press.currentTarget) return;
            travelTo(press.nativeEvent);
            if (touch.current.travel < STILL_DISTANCE) onTap(touch.current.locationX);
        },
    };
}
