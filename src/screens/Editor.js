import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import ButtonRow from '../components/common/ButtonRow';
import Screen from '../components/common/Screen';
import useAction from '../components/common/useAction';
import BuildDialog from '../components/editor/BuildDialog';
import EditorLayout from '../components/editor/EditorLayout';
import EditorPreview from '../components/editor/EditorPreview';
import FitHeightDialog from '../components/editor/FitHeightDialog';
import { obstacleToBuild } from '../components/editor/obstacleToBuild';
import SampleSettings from '../components/editor/SampleSettings';
import SizeSettings from '../components/editor/SizeSettings';
import ThicknessSettings from '../components/editor/ThicknessSettings';
import ToneSettings from '../components/editor/ToneSettings';
import useParamsForm from '../components/editor/useParamsForm';
import ImportSheet from '../components/projects/ImportSheet';
import { useStore } from '../components/projects/ProjectsProvider';
import SaveNotice from '../components/projects/SaveNotice';
import { exportSize } from '../engine/sizing';

export default function Editor({ project, navigation }) {
    const { id, photo, output } = project;
    const store = useStore();
    const { form, values: params, inError } = useParamsForm(project);
    const [{ replacing, fitting }, setDialog] = useState({});
    const [step, setStep] = useState();
    const building = useAction();
    // A refused width has no size, so nothing on the screen states one.
    const size = inError.includes('widthMm') ? null : exportSize(photo, params);
    const obstacle = obstacleToBuild(photo, size, inError);
    const settings = { form, photo, params, size };

    const close = () => setDialog({});
    const go = (screen) => () => navigation.navigate(screen, { id });
    const build = () =>
        building.run(async () => {
            Keyboard.dismiss();
            setStep('Mesh');
            await store.build(id, setStep);
            navigation.navigate('Files', { id });
        });

    const footer = (
        <>
            <SaveNotice project={project} />
            {obstacle && (
                <AppText kind="error" style={styles.obstacle}>
                    {obstacle}
                </AppText>
            )}
            <ButtonRow>
                <Button quiet label="Inspect" onPress={go('Inspector')} />
                <Button quiet label="Files" onPress={go('Files')} />
                <Button quiet label="Notes" onPress={go('Details')} />
                <Button label="Build" disabled={Boolean(obstacle)} onPress={build} />
            </ButtonRow>
        </>
    );

    return (
        <Screen title={project.name} action={{ icon: 'info', label: 'About', onPress: go('About') }} footer={footer}>
            <EditorLayout preview={<EditorPreview photo={photo} params={params} hidesWidth={!size} />}>
                <>
                    <SizeSettings
                        {...settings}
                        onFit={() => setDialog({ fitting: true })}
                        onReplace={() => setDialog({ replacing: true })}
                    />
                    <ThicknessSettings {...settings} />
                </>
                <>
                    <ToneSettings {...settings} />
                    <SampleSettings {...settings} />
                </>
            </EditorLayout>
            {replacing && <ImportSheet replaceId={id} onDone={close} onCancel={close} />}
            {fitting && <FitHeightDialog photo={photo} onWidth={(mm) => form.set('widthMm', mm)} onClose={close} />}
            {((building.busy && output.state !== 'ready') || building.error) && (
                <BuildDialog
                    step={step}
                    error={building.error}
                    onCancel={() => store.cancelBuild(id)}
                    onClose={building.clear}
                />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    obstacle: { textAlign: 'right' },
});
