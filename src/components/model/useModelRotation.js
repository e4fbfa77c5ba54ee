import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { selectionHaptic } from '../../device/haptics';

/** In radians. Edge looks down on the top edge, which shows both the curve and the thickness. */
export const VIEWPOINTS = {
    Front: { yaw: 0, pitch: 0 },
    Oblique: { yaw: -0.6, pitch: 0.35 },
    Edge: { yaw: 0, pitch: Math.PI / 2 },
};

const RADIANS_PER_POINT = 0.01;
const FULL_TURN = 2 * Math.PI;

/** How the model is turned: `yaw` and `pitch`, the `drag` that changes them, and `snapTo` a viewpoint. */
export default function useModelRotation() {
    const yaw = useSharedValue(VIEWPOINTS.Oblique.yaw);
    const pitch = useSharedValue(VIEWPOINTS.Oblique.pitch);

    return useMemo(() => {
        const drag = Gesture.Pan().onChange(({ changeX, changeY }) => {
            'worklet';
            yaw.set(yaw.get() + changeX * RADIANS_PER_POINT);
            pitch.set(pitch.get() + changeY * RADIANS_PER_POINT);
        });

        function snapTo(viewpoint) {
            selectionHaptic();
            for (const [name, angle] of Object.entries({ yaw, pitch })) {
                // The short way round, however many turns the model has been given.
                const target = VIEWPOINTS[viewpoint][name];
                angle.set(withTiming(target + FULL_TURN * Math.round((angle.get() - target) / FULL_TURN)));
            }
        }

        return { yaw, pitch, drag, snapTo };
    }, [yaw, pitch]);
}
