// A finger on a slider. This stands in for gesture-handler's native pan, and decides from the gesture's settings as
// its Kotlin and Objective-C sources do. It also sends React Native's own touch. Places are in points from the start of
// the slider's track.
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform, StyleSheet } from 'react-native';
import { PointerType, State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { FIELD_LABELS } from '../../src/components/editor/useParamsForm';
import { finishWork } from './app';

const SLIDER_ON_PAGE = { x: 22, y: 400 };

const sliderNamed = (name) => screen.getByRole('adjustable', { name });
const insetOf = (slider) => StyleSheet.flatten(slider.props.style).paddingHorizontal;

export async function layOutSlider(label, trackLength) {
    const slider = sliderNamed(label);
    fireEvent(slider, 'layout', { nativeEvent: { layout: { width: trackLength + 2 * insetOf(slider), height: 44 } } });
    await finishWork();
}

/** Calls the slider's `handlers` in turn with a touch, whose `locationX` is from `viewLeft`. */
function sendTouch(slider, handlers, { x, y }, viewLeft = 0) {
    const touch = { pageX: SLIDER_ON_PAGE.x + x, pageY: SLIDER_ON_PAGE.y + y, locationX: x - viewLeft };
    const target = { measure() {} };
    const event = { target, currentTarget: target, persist() {}, nativeEvent: { ...touch, changedTouches: [touch] } };
    act(() => handlers.forEach((handler) => slider.props[handler](event)));
}

/**
 * A pan that starts should cancel React Native's touch. On iOS it may not, and the touch's `release` then comes 'before'
 * or 'after' the pan's end.
 */
export function fingerOn(name, along, { release } = {}) {
    const { handlerTag, config } = getByGestureTestId(`slide-${name}`);
    const slider = sliderNamed(FIELD_LABELS[name]);
    const downAt = insetOf(slider) + along;
    let state = State.UNDETERMINED;
    let place = { x: downAt, y: 0 };

    function send(next) {
        const event = { handlerTag, x: place.x, pointerType: PointerType.TOUCH, state: next };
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

    const cancelTouch = () => sendTouch(slider, ['onResponderTerminate'], place);
    const hasTouch = () => state !== State.ACTIVE || Boolean(release);

    sendTouch(slider, ['onStartShouldSetResponderCapture', 'onResponderGrant'], place);
    const { left = 0, width = Infinity } = config.hitSlop ?? {};
    if (downAt >= -left && downAt <= width - left) send(State.BEGAN);

    return {
        /** To this far from where it came down. */
        moveBy(right, down = 0) {
            place = { x: downAt + right, y: down };
            if (hasTouch()) sendTouch(slider, ['onResponderMove', 'onTouchMove'], place);
            const isOff = down < config.failOffsetYStart || down > config.failOffsetYEnd;
            const isAlong = right < config.activeOffsetXStart || right > config.activeOffsetXEnd;
            if (state === State.BEGAN && isOff) send(State.FAILED);
            const starts = state === State.BEGAN && isAlong;
            if (starts && !release) cancelTouch();
            if (starts || state === State.ACTIVE) send(State.ACTIVE);
        },
        /** Android places a release within the view that is under the finger, whose left edge is `overViewAt`. */
        lift({ overViewAt = 0 } = {}) {
            const handlers = hasTouch() ? ['onResponderRelease', 'onTouchEnd'] : [];
            if (release !== 'before') end(State.END);
            sendTouch(slider, handlers, place, Platform.OS === 'android' ? overViewAt : 0);
            if (release === 'before') end(State.END);
        },
        cancel() {
            if (hasTouch()) cancelTouch();
            end(State.CANCELLED);
        },
        /** Whether the slider has the touch, so that the list cannot scroll. */
        isTaken: () => state === State.ACTIVE,
    };
}
