import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import GlBoundary from './GlBoundary';
import SolidCanvas from './SolidCanvas';

/** The engine's mesh, turned by `rotation` from useModelRotation. It holds a GL context only while its screen is in front. */
export default function SolidView({ box, preview, rotation }) {
    if (!useIsFocused()) return null;
    return (
        <GlBoundary>
            <GestureDetector gesture={rotation.drag}>
                <View accessible role="img" aria-label="Solid model. Drag to turn it." collapsable={false}>
                    {/* A context keeps the size that it was made with. */}
                    <SolidCanvas key={`${box.width} ${box.height}`} box={box} preview={preview} rotation={rotation} />
                </View>
            </GestureDetector>
        </GlBoundary>
    );
}
