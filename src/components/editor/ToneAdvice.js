import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { adviceFor, findSpread } from '../../engine/spread';
import Button from '../common/Button';
import Notice from '../common/Notice';

const WORDS = {
    spread: { title: 'Uses under half the thickness range' },
    photoApp: {
        title: 'Too faint for these controls',
        detail: 'Add contrast in a photo app, then Replace photo, under Notes.',
    },
    plain: { title: 'The picture is all one tone', detail: 'It will print as a plain panel.' },
};

/**
 * A screen shows a dark photo well enough that its print would come as a surprise. `params` are the saved ones, so
 * this neither comes nor goes under a slider.
 */
function ToneAdvice({ form, used, params }) {
    const spread = useMemo(() => findSpread(used), [used]);
    const advice = adviceFor(used, spread, params);
    if (!advice) return null;
    return (
        <View style={styles.margin}>
            <Notice beside {...WORDS[advice]}>
                {advice === 'spread' && (
                    <Button label="Spread the tones" onPress={() => form.saveValues(spread.tone)} />
                )}
            </Notice>
        </View>
    );
}

export default memo(ToneAdvice);

const styles = StyleSheet.create({
    margin: { padding: 4 },
});
