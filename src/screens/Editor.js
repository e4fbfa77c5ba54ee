import { useState } from 'react';
import { Keyboard } from 'react-native';

import Button from '../components/common/Button';
import ButtonRow from '../components/common/ButtonRow';
import Screen from '../components/common/Screen';
import useAction from '../components/common/useAction';
import BuildDialog from '../components/editor/BuildDialog';
import SampleSettings from '../components/editor/SampleSettings';
import EditorLayout from '../components/editor/EditorLayout';
import EditorPreview from '../components/editor/EditorPreview';
import SizeSettings from '../components/editor/SizeSettings';
import ThicknessSettings from '../components/editor/ThicknessSettings';
import ToneSettings from '../components/editor/ToneSettings';
import useParamsForm from '../components/editor/useParamsForm';
import ImportSheet from '../components/projects/ImportSheet';
import { useStore } from '../components/projects/ProjectsProvider';
import SaveNotice from '../components/projects/SaveNotice';
import { exportSize, heightFits } from '../engine/sizing';

export default function Editor({ project, navigation }) {
    const { id, photo, params } = project;
    const store = useStore();
    const { form, isValid, typedWidth } = useParamsForm(project);
    const [replacing, setReplacing] = useState(false);
    const [step, setStep] = useState();
    const building = useAction();
    const size = typedWidth && exportSize(photo, { ...params, widthMm: typedWidth });
    const canBuild = isValid && size && heightFits(size.heightMm);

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
            <SaveNotice id={id} />
            <ButtonRow>
                <Button quiet label="Inspect" onPress={go('Inspector')} />
                <Button quiet label="Files" onPress={go('Files')} />
                <Button quiet label="Notes" onPress={go('Details')} />
                <Button label="Build" disabled={!canBuild} onPress={build} />
            </ButtonRow>
        </>
    );

    return (
        <Screen title={project.name} action={{ icon: 'info', label: 'About', onPress: go('About') }} footer={footer}>
            <EditorLayout preview={<EditorPreview project={project} size={size} />}>
                <>
                    <SizeSettings
                        form={form}
                        photo={photo}
                        params={params}
                        size={size}
                        onReplace={() => setReplacing(true)}
                    />
                    <ThicknessSettings form={form} params={params} />
                </>
                <>
                    <ToneSettings form={form} params={params} />
                    <SampleSettings form={form} photo={photo} params={params} />
                </>
            </EditorLayout>
            {replacing && (
                <ImportSheet replaceId={id} onDone={() => setReplacing(false)} onCancel={() => setReplacing(false)} />
            )}
            {(building.busy || building.error) && (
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
