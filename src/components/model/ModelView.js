import { StyleSheet, View } from 'react-native';

import { PREVIEW_SAMPLES } from '../../engine/sizing';
import { palette, shared } from '../../styles/theme';
import { explain } from '../../utilities/errors';
import AppText from '../common/AppText';
import Measured from '../common/Measured';
import Notice from '../common/Notice';
import Spinner from '../common/Spinner';
import SectionView from './SectionView';
import SolidView from './SolidView';
import ToneView from './ToneView';

const VIEWS = { Tone: ToneView, Solid: SolidView, Section: SectionView };

export const MODES = Object.keys(VIEWS);

const samplesCaption = ({ samples }) =>
    samples > PREVIEW_SAMPLES
        ? `Preview at ${PREVIEW_SAMPLES} samples. The STL is finer, at ${samples}.`
        : `Preview at ${samples} samples, as in the STL.`;

/** One view of a preview from usePreview, filling its room. Other props go to that view. */
export default function ModelView({ mode, preview, style, ...props }) {
    const Drawing = VIEWS[mode];
    const isOnPaper = mode === 'Section';

    function draw(box) {
        if (preview.relief) return <Drawing box={box} preview={preview} {...props} />;
        if (!preview.error) return <Spinner label="Loading the photo" />;
        return (
            <View style={shared.centred}>
                <Notice {...explain(preview.error, 'The photo could not be read')} />
            </View>
        );
    }

    return (
        <View style={[shared.fill, isOnPaper ? styles.paper : styles.stage, style]}>
            <Measured testID={`view-${mode}`}>{draw}</Measured>
            {mode !== 'Tone' && (
                <AppText kind="small" style={[styles.caption, !isOnPaper && styles.onStage]}>
                    {samplesCaption(preview.params)}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    stage: { backgroundColor: palette.charcoal },
    paper: { backgroundColor: palette.offWhite },
    caption: { fontSize: 12, padding: 4, textAlign: 'center' },
    onStage: { color: palette.grey },
});
