import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '../components/common/Button';
import ButtonRow from '../components/common/ButtonRow';
import Screen from '../components/common/Screen';
import Segmented from '../components/common/Segmented';
import useLayout from '../components/common/useLayout';
import ModelPanel from '../components/model/ModelPanel';
import ModelView, { MODES } from '../components/model/ModelView';
import usePreview from '../components/model/usePreview';
import useModelRotation, { VIEWPOINTS } from '../components/model/useModelRotation';
import { shared } from '../styles/theme';

const MODE_OPTIONS = MODES.map((mode) => [mode, mode]);

export default function Inspector({ project }) {
    const { isTablet } = useLayout();
    const [mode, setMode] = useState('Solid');
    const preview = usePreview(project);
    const rotation = useModelRotation();

    function look(viewpoint) {
        setMode('Solid');
        rotation.snapTo(viewpoint);
    }

    const footer = (
        <>
            <ButtonRow>
                {Object.keys(VIEWPOINTS).map((viewpoint) => (
                    <Button key={viewpoint} quiet label={viewpoint} onPress={() => look(viewpoint)} />
                ))}
            </ButtonRow>
            <Segmented label="View" options={MODE_OPTIONS} value={mode} onChange={setMode} />
        </>
    );

    return (
        <Screen title="Inspector" footer={footer}>
            <View style={styles.across}>
                <View style={shared.fill}>
                    <ModelView mode={mode} preview={preview} rotation={rotation} />
                    {isTablet && mode !== 'Section' && (
                        <ModelView mode="Section" preview={preview} style={styles.section} />
                    )}
                </View>
                {isTablet && <ModelPanel project={project} preview={preview} />}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    across: { flex: 1, flexDirection: 'row' },
    section: { flex: 0.42 },
});
