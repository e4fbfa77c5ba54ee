import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import Button from '../components/common/Button';
import ButtonRow from '../components/common/ButtonRow';
import Fact from '../components/common/Fact';
import Screen from '../components/common/Screen';
import Segmented from '../components/common/Segmented';
import useLayout from '../components/common/useLayout';
import ModelPanel from '../components/model/ModelPanel';
import ModelView, { MODES } from '../components/model/ModelView';
import SizeProblem from '../components/model/SizeProblem';
import useExportBox from '../components/model/useExportBox';
import useModelRotation, { VIEWPOINTS } from '../components/model/useModelRotation';
import usePreview from '../components/model/usePreview';
import { shared } from '../styles/theme';

const MODE_OPTIONS = MODES.map((mode) => [mode, mode]);

export default function Inspector({ project }) {
    const { isTablet, isSideways } = useLayout();
    const [mode, setMode] = useState('Solid');
    const preview = usePreview(project);
    const exportBox = useExportBox(project);
    const rotation = useModelRotation();

    function look(viewpoint) {
        setMode('Solid');
        rotation.snapTo(viewpoint);
    }

    const controls = (
        <>
            <SizeProblem photo={project.photo} widthMm={project.params.widthMm} />
            {!isTablet && <Fact testID="export-box" {...exportBox} />}
            <ButtonRow>
                {Object.keys(VIEWPOINTS).map((viewpoint) => (
                    <Button key={viewpoint} quiet label={viewpoint} onPress={() => look(viewpoint)} />
                ))}
            </ButtonRow>
            <Segmented label="View" options={MODE_OPTIONS} value={mode} onChange={setMode} />
        </>
    );

    return (
        <Screen title="Inspector" footer={!isSideways && controls}>
            <View style={styles.across}>
                <View style={shared.fill}>
                    <ModelView mode={mode} preview={preview} rotation={rotation} />
                    {isTablet && mode !== 'Section' && (
                        <ModelView mode="Section" preview={preview} style={styles.section} />
                    )}
                </View>
                {isTablet && <ModelPanel project={project} preview={preview} exportBox={exportBox} />}
                {isSideways && (
                    <ScrollView style={styles.side} contentContainerStyle={styles.sideContent}>
                        {controls}
                    </ScrollView>
                )}
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    across: { flex: 1, flexDirection: 'row' },
    side: { flexGrow: 0, width: 250 },
    sideContent: { flexGrow: 1, gap: 8, justifyContent: 'center', padding: 8 },
    section: { flex: 0.42, minHeight: 200 },
});
