import { useState } from 'react';
import { View } from 'react-native';

import Button from '../components/common/Button';
import Notice from '../components/common/Notice';
import Screen from '../components/common/Screen';
import Spinner from '../components/common/Spinner';
import useLoaded from '../components/common/useLoaded';
import NoFiles from '../components/files/NoFiles';
import PdfFrame from '../components/files/PdfFrame';
import useShare from '../components/files/useShare';
import { useStore } from '../components/projects/ProjectsProvider';
import { loadPdfSource } from '../device/pdfSource';
import { shared } from '../styles/theme';

export default function Report({ project, navigation }) {
    const store = useStore();
    const file = project.output.files.find(({ kind }) => kind === 'pdf');
    const { shareOn, problem } = useShare(project.id);
    const { value: source, error } = useLoaded(file?.path, async () => {
        // If the PDF has gone, this clears the output, and there is no `file` at the next render.
        await store.refresh(project.id);
        return file && loadPdfSource(file.path);
    });
    const [failed, setFailed] = useState(false);

    function content() {
        if (!file) return <NoFiles project={project} navigation={navigation} />;
        if (error || failed) {
            return (
                <View style={shared.page}>
                    <Notice title="The PDF could not be shown" detail="Share it to open it in another app.">
                        <Button label="Share" onPress={shareOn(file)} />
                    </Notice>
                </View>
            );
        }
        return source ? (
            <PdfFrame source={source} onError={() => setFailed(true)} />
        ) : (
            <Spinner label="Loading the PDF" />
        );
    }

    return (
        <Screen
            title="Report"
            action={file && { icon: 'share', label: 'Share PDF', onPress: shareOn(file) }}
            footer={problem && <Notice {...problem} />}
        >
            {content()}
        </Screen>
    );
}
