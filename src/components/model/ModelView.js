import { StyleSheet, View } from 'react-native';

import { palette, shared } from '../../styles/theme';
import { explain } from '../../utilities/errors';
import Measured from '../common/Measured';
import Notice from '../common/Notice';
import Spinner from '../common/Spinner';
import SectionView from './SectionView';
import SolidView from './SolidView';
import ToneView from './ToneView';

const VIEWS = { Tone: ToneView, Solid: SolidView, Section: SectionView };

export const MODES = Object.keys(VIEWS);

/** One view of a preview from usePreview, filling its room. Other props go to that view. */
export default function ModelView({ mode, preview, style, ...props }) {
    const Drawing = VIEWS[mode];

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
        <Measured testID={`view-${mode}`} style={[mode === 'Section' ? styles.paper : styles.stage, style]}>
            {draw}
        </Measured>
    );
}

const styles = StyleSheet.create({
    stage: { backgroundColor: palette.charcoal },
    paper: { backgroundColor: palette.offWhite },
});
