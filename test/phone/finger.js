// A finger on a slider. This stands in for gesture-handler's native pan, and decides from the gesture's settings as
// its Kotlin and Objective-C sources do. Places are in points from the start of the slider's track.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, StyleSheet } from 'react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { finishWork } from './app';

let inset;

export async function layOutSlider(label, trackLength) {
    const slider = screen.getByRole('adjustable', { name: label });
    inset = StyleSheet.flatten(slider.props.style).paddingHorizontal;
    fireEvent(slider, 'layout', { nativeEvent: { layout: { width: trackLength + 2 * inset, height: 44 } } });
    await finishWork();
}

export function fingerOn(name, along) {
    const { handlerTag, config } = getByGestureTestId(`slide-${name}`);
    const downAt = inset + along;
    let [state, x] = [State.UNDETERMINED, downAt];

    function send(next) {
        const event = { handlerTag, x, pointerType: PointerType.TOUCH, state: next };
        const oldState = state;
        state = next;
        act(() =>
            next === oldState
                ? DeviceEventEmitter.emit('onGestureHandlerEvent', event)
                : DeviceEventEmitter.emit('onGestureHandlerStateChange', { ...event, oldState }),
        );
    }

    function end(ifActive) {
        if (state === State.ACTIVE) send(ifActive);
        else if (state === State.BEGAN) send(State.FAILED);
    }

    const { left = 0, width = Infinity } = config.hitSlop ?? {};
    if (downAt >= -left && downAt <= width - left) send(State.BEGAN);

    return {
        /** To this far from where it came down. */
        moveBy(right, down = 0) {
            x = downAt + right;
            const isOff = down < config.failOffsetYStart || down > config.failOffsetYEnd;
            const isAlong = right < config.activeOffsetXStart || right > config.activeOffsetXEnd;
            if (state === State.BEGAN && isOff) send(State.FAILED);
            else if (state === State.ACTIVE || (state === State.BEGAN && isAlong)) send(State.ACTIVE);
        },
        lift: () => end(State.END),
        cancel: () => end(State.CANCELLED),
        /** Whether the slider has the touch, so that the list cannot scroll. */
        isTaken: () => state === State.ACTIVE,
    };
}
