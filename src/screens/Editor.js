import { useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import Screen from '../components/common/Screen';
import useAction from '../components/common/useAction';
import BuildDialog from '../components/editor/BuildDialog';
import EditorFooter from '../components/editor/EditorFooter';
import EditorLayout from '../components/editor/EditorLayout';
import EditorPreview from '../components/editor/EditorPreview';
import FitHeightDialog from '../components/editor/FitHeightDialog';
import { obstacleToBuild } from '../components/editor/obstacleToBuild';
import SampleSettings from '../components/editor/SampleSettings';
import SizeSettings from '../components/editor/SizeSettings';
import ThicknessSettings from '../components/editor/ThicknessSettings';
import ToneSettings from '../components/editor/ToneSettings';
import useParamsForm from '../components/editor/useParamsForm';
import useSizes from '../components/editor/useSizes';
import ImportSheet from '../components/projects/ImportSheet';
import { useStore } from '../components/projects/ProjectsProvider';

/** This renders at each keystroke and slider step, so its parts take only what they show, and skip the rest. */
export default function Editor({ project, navigation }) {
    const { id, photo, output } = project;
    const store = useStore();
    const { form, values: params, inError } = useParamsForm(project);
    const { size, previewSize } = useSizes(photo, params, inError.includes('widthMm'));
    const [{ replacing, fitting }, setDialog] = useState({});
    const [step, setStep] = useState();
    const { run, busy, error, clear } = useAction();

    const close = () => setDialog({});
    const build = useCallback(
        () =>
            run(async () => {
                Keyboard.dismiss();
                setStep('Mesh');
                await store.build(id, setStep);
                navigation.navigate('Files', { id });
            }),
        [run, store, id, navigation],
    );

    const obstacle = obstacleToBuild(photo, size, inError);
    return (
        <Screen
            title={project.name}
            action={{ icon: 'info', label: 'About', onPress: () => navigation.navigate('About') }}
            footer={<EditorFooter project={project} obstacle={obstacle} navigation={navigation} onBuild={build} />}
        >
            <EditorLayout preview={<EditorPreview photo={photo} params={params} hidesWidth={!size} />}>
                <>
                    <SizeSettings
                        form={form}
                        photo={photo}
                        widthMm={params.widthMm}
                        shape={params.shape}
                        size={size}
                        onDialog={setDialog}
                    />
                    <ThicknessSettings form={form} params={params} />
                </>
                <>
                    <ToneSettings form={form} photo={photo} params={params} />
                    <SampleSettings form={form} samples={params.samples} size={size} previewSize={previewSize} />
                </>
            </EditorLayout>
            {replacing && <ImportSheet replaceId={id} onDone={close} onCancel={close} />}
            {fitting && <FitHeightDialog photo={photo} onWidth={(mm) => form.set('widthMm', mm)} onClose={close} />}
            {((busy && output.state !== 'ready') || error) && (
                <BuildDialog step={step} error={error} onCancel={() => store.cancelBuild(id)} onClose={clear} />
            )}
        </Screen>
    );
}
