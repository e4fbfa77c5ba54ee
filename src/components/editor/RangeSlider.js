// Built on gesture-handler: the community slider takes a scroll for a drag, and on Android takes touches only on
// its thin bar.
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { palette, TOUCH } from '../../styles/theme';
import Tappable from '../common/Tappable';
import { isOnThumb, useDrag, useStillTap } from './sliderTouches';

const THUMB = 20;
// With the margins of the list and its card, this keeps the thumb out of Android's Back zone: 40 points at each edge.
const INSET = 30;
const STEPS_BY_KEY = { ArrowLeft: -1, ArrowDown: -1, ArrowRight: 1, ArrowUp: 1, Home: -Infinity, End: Infinity };
const STEPS_BY_ACTION = { decrement: -1, increment: 1 };
const ACTIONS = Object.keys(STEPS_BY_ACTION).map((name) => ({ name }));

const within = ({ min, max, decimals }, value) => Number(Math.min(max, Math.max(min, value)).toFixed(decimals)) + 0;

function valueAt(x, width, range, step) {
    const along = ((range.max - range.min) * (x - INSET)) / (width - 2 * INSET);
    return within(range, range.min + step * Math.round(along / step));
}

/** The slider of a form's field. `band` marks a part of the range, as { min, max }. It still reaches all of it. */
export default function RangeSlider({ form, name, label, range, step, band, value }) {
    const { min, max, unit } = range;
    const [width, setWidth] = useState(0);
    const share = (length) => `${(100 * length) / (max - min)}%`;
    const thumbX = INSET + ((width - 2 * INSET) * (value - min)) / (max - min);
    const save = (chosen) => form.saveValues({ [name]: chosen });
    const stepBy = (steps) => save(within(range, value + step * steps));

    const drag = useDrag(form, name, thumbX, (x) => valueAt(x, width, range, step));
    // A tap on the thumb would only nudge it.
    const tap = useStillTap((x) => !isOnThumb(x, thumbX) && save(valueAt(x, width, range, step)));

    function onKeyDown(event) {
        if (!STEPS_BY_KEY[event.key]) return;
        event.preventDefault();
        stepBy(STEPS_BY_KEY[event.key]);
    }

    const access = Platform.select({
        web: { onKeyDown, 'aria-valuemin': min, 'aria-valuemax': max, 'aria-valuenow': value },
        // A phone's screen reader takes only whole numbers, so it gets the text alone. Its double tap sets nothing.
        default: {
            accessibilityActions: ACTIONS,
            onAccessibilityAction: ({ nativeEvent }) => stepBy(STEPS_BY_ACTION[nativeEvent.actionName]),
            onAccessibilityTap() {},
        },
    });

    return (
        <GestureDetector gesture={drag} touchAction="manipulation">
            <View
                collapsable={false}
                onLayout={({ nativeEvent: { layout } }) => layout.width && setWidth(layout.width)}
            >
                <Tappable
                    role={undefined}
                    accessibilityRole="adjustable"
                    aria-label={label}
                    aria-valuetext={unit ? `${value} ${unit}` : String(value)}
                    style={styles.target}
                    isDraggable
                    {...tap}
                    {...access}
                >
                    <View style={styles.lane}>
                        {band && (
                            <View
                                testID="valid-band"
                                style={[styles.band, { left: share(band.min - min), right: share(max - band.max) }]}
                            />
                        )}
                        <View style={[styles.track, band !== undefined && styles.plainTrack]}>
                            {band === undefined && <View style={[styles.filled, { width: share(value - min) }]} />}
                        </View>
                        <View testID="thumb" style={[styles.thumb, { left: share(value - min) }]} />
                    </View>
                    <View style={[styles.grip, { left: thumbX - TOUCH / 2 }]} />
                </Tappable>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    target: { height: TOUCH, justifyContent: 'center', paddingHorizontal: INSET },
    grip: { height: TOUCH, position: 'absolute', touchAction: 'pan-y', width: TOUCH },
    lane: { height: THUMB, justifyContent: 'center', pointerEvents: 'none' },
    track: { backgroundColor: palette.grey, borderRadius: 2, height: 4, overflow: 'hidden' },
    plainTrack: { backgroundColor: palette.slate },
    filled: { backgroundColor: palette.raspberry, height: '100%' },
    thumb: {
        backgroundColor: palette.raspberry,
        borderRadius: THUMB / 2,
        height: THUMB,
        marginLeft: -THUMB / 2,
        position: 'absolute',
        width: THUMB,
    },
    band: {
        backgroundColor: palette.mint,
        borderColor: palette.charcoal,
        borderRadius: 4,
        borderWidth: StyleSheet.hairlineWidth,
        height: THUMB - 2,
        // A photo that allows a single width still gets a mark.
        marginHorizontal: -3,
        position: 'absolute',
    },
});
