import { Gesture } from 'react-native-gesture-handler';

// A finger that goes this far sideways slides. One that first goes as far up or down scrolls.
const DECIDING_DISTANCE = 10;

// Apart from the gesture, whose own callbacks Babel would turn into worklets, each with a copy of these variables.
function createDrag(form, name, valueAt) {
    let before;
    let latest;
    return {
        start({ x }) {
            form.end();
            before = form.textOf(name);
            form.enter(name, (latest = valueAt(x)));
        },
        move: ({ x }) => valueAt(x) !== latest && form.enter(name, (latest = valueAt(x))),
        // The system may take a touch away for a gesture of its own, which is no choice of a value.
        end: (_, wasLetGo) => (wasLetGo ? form.end() : form.revert(name, before)),
    };
}

/** Dragging the slider of a form's field. `valueAt` gives the value at a distance from the slider's left edge. */
export function slideGesture(form, name, valueAt) {
    const drag = createDrag(form, name, valueAt);
    return Gesture.Pan()
        .withTestId(`slide-${name}`)
        .runOnJS(true)
        .activeOffsetX([-DECIDING_DISTANCE, DECIDING_DISTANCE])
        .failOffsetY([-DECIDING_DISTANCE, DECIDING_DISTANCE])
        .onStart(drag.start)
        .onUpdate(drag.move)
        .onEnd(drag.end);
}
