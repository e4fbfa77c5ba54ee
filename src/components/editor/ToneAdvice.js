import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { adviceFor } from '../../engine/spread';
import Button from '../common/Button';
import Notice from '../common/Notice';

// No rule can tell a dim room from a night sky that should stay black, so that choice is left to the user.
const WORDS = {
    dark: { title: 'Most of this picture is dark', detail: 'Spread only if dark hides the subject.' },
    faint: { title: 'This picture has little contrast' },
    photoApp: {
        title: 'This picture is faint',
        detail: 'Add contrast in a photo app, then Replace photo, under Notes.',
    },
    plain: { title: 'The picture is all one tone', detail: 'It will print as a plain panel.' },
};

/**
 * A screen shows a dark photo well enough that its print would come as a surprise. `params` are the saved ones, so
 * this neither comes nor goes under a tone's slider.
 */
function ToneAdvice({ form, used, params }) {
    const advice = adviceFor(used, params);
    if (!advice) return null;
    return (
        <View style={styles.margin}>
            <Notice beside {...WORDS[advice.kind]}>
                {advice.tone && <Button label="Spread the tones" onPress={() => form.saveValues(advice.tone)} />}
            </Notice>
        </View>
    );
}

export default memo(ToneAdvice);

const styles = StyleSheet.create({
    margin: { padding: 4 },
});
