import { GLView } from 'expo-gl';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useAnimatedReaction } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** The mesh in a GL context of a fixed size. Throws where there is no WebGL 2. */
export default function SolidCanvas({ box, preview, rotation: { yaw, pitch } }) {
    // Android makes a new context whenever it has destroyed the surface.
    const [gl, setGl] = useState(null);
    const scene = useRef(null);
    const frame = useRef(null);

    const redraw = useCallback(() => {
        frame.current ??= requestAnimationFrame(() => {
            frame.current = null;
            scene.current?.draw(yaw.get(), pitch.get());
        });
    }, [yaw, pitch]);

    useEffect(() => {
        if (!gl) return undefined;
        if (gl.supportsWebGL2 === false) throw new Error('This device has no WebGL 2');
        // Required here so that three is evaluated when a model is first shown, not at launch.
        const created = require('./solidScene').createSolidScene(gl);
        scene.current = created;
        return () => {
            scene.current = null;
            created.dispose();
        };
    }, [gl]);

    useEffect(() => {
        scene.current?.show(preview);
        redraw();
    }, [gl, preview, redraw]);

    useAnimatedReaction(
        () => [yaw.get(), pitch.get()],
        () => scheduleOnRN(redraw),
    );

    return <GLView style={box} onContextCreate={setGl} />;
}
