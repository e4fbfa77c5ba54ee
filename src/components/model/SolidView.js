import { useIsFocused } from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { shared } from '../../styles/theme';
import Notice from '../common/Notice';
import SolidCanvas from './SolidCanvas';

const CANNOT_DRAW = (
    <View style={shared.centred}>
        <Notice title="This device cannot draw the solid view" detail="Tone, Section and Build still work." />
    </View>
);

/** The engine's mesh, turned by `rotation`. It holds a GL context only while its screen is in front. */
export default function SolidView({ box, preview, rotation }) {
    if (!useIsFocused()) return null;
    return (
        <ErrorBoundary fallback={CANNOT_DRAW}>
            <GestureDetector gesture={rotation.drag}>
                <View accessible role="img" aria-label="Solid model. Drag to turn it." collapsable={false}>
                    {/* A context keeps the size that it was made with. */}
                    <SolidCanvas key={`${box.width} ${box.height}`} box={box} preview={preview} rotation={rotation} />
                </View>
            </GestureDetector>
        </ErrorBoundary>
    );
}
