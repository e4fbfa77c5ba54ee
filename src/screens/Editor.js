import { useState } from 'react';

import Screen from '../components/common/Screen';
import BuildDialog from '../components/editor/BuildDialog';
import EditorFooter from '../components/editor/EditorFooter';
import EditorLayout from '../components/editor/EditorLayout';
import EditorPreview from '../components/editor/EditorPreview';
import FitHeightDialog from '../components/editor/FitHeightDialog';
import { obstacleToBuild } from '../components/editor/obstacleToBuild';
import SampleSettings from '../components/editor/SampleSettings';
import SizeSettings from '../components/editor/SizeSettings';
import ThicknessSettings from '../components/editor/ThicknessSettings';
import ToneAdvice from '../components/editor/ToneAdvice';
import ToneSettings from '../components/editor/ToneSettings';
import useBuild from '../components/editor/useBuild';
import useParamsForm from '../components/editor/useParamsForm';
import useSizes from '../components/editor/useSizes';
import useUsedGrays from '../components/model/useUsedGrays';
import ImportSheet from '../components/projects/ImportSheet';

/** This renders at each keystroke and slider step, so its parts take only what they show, and skip the rest. */
export default function Editor({ project, navigation }) {
    const { id, photo } = project;
    const { form, values: params, inError, isTyping } = useParamsForm(project);
    const { size, previewSize } = useSizes(photo, params, inError.includes('widthMm'));
    const used = useUsedGrays({ photo, params });
    const [{ replacing, fitting }, setDialog] = useState({});
    const { build, dialog: building } = useBuild(project, navigation);

    const close = () => setDialog({});
    const obstacle = obstacleToBuild(photo, size, inError);
    return (
        <Screen
            title={project.name}
            form={form}
            isTyping={isTyping}
            action={{ icon: 'info', label: 'About', onPress: () => navigation.navigate('About') }}
            footer={<EditorFooter project={project} obstacle={obstacle} navigation={navigation} onBuild={build} />}
        >
            <EditorLayout
                isTyping={isTyping}
                advice={used && <ToneAdvice form={form} used={used} params={project.params} />}
                preview={<EditorPreview photo={photo} params={params} isWidthRefused={!size} />}
            >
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
                    <ToneSettings form={form} used={used} params={params} />
                    <SampleSettings
                        form={form}
                        photo={photo}
                        samples={params.samples}
                        size={size}
                        previewSize={previewSize}
                    />
                </>
            </EditorLayout>
            {replacing && <ImportSheet replaceId={id} onDone={close} onCancel={close} />}
            {fitting && (
                <FitHeightDialog photo={photo} onWidth={(widthMm) => form.saveValues({ widthMm })} onClose={close} />
            )}
            {building && <BuildDialog {...building} />}
        </Screen>
    );
}
