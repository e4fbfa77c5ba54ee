import { StyleSheet, View } from 'react-native';

import { shared } from '../../styles/theme';
import useLayout from '../common/useLayout';
import ModelView from '../model/ModelView';
import usePreview from '../model/usePreview';
import useModelRotation from '../model/useModelRotation';

/** The Tone picture, joined on a tablet by the model and the section side by side. */
export default function EditorPreview({ photo, params, isWidthRefused }) {
    const { isTablet, isWide } = useLayout();
    const preview = usePreview({ photo, params });
    const rotation = useModelRotation();
    return (
        <View style={[shared.fill, isWide && styles.across]}>
            <ModelView mode="Tone" preview={preview} isWidthRefused={isWidthRefused} />
            {isTablet && (
                <View style={[styles.across, isWide ? styles.double : shared.fill]}>
                    <ModelView mode="Solid" preview={preview} rotation={rotation} />
                    <ModelView mode="Section" preview={preview} isWidthRefused={isWidthRefused} />
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    across: { flexDirection: 'row' },
    double: { flex: 2 },
});
