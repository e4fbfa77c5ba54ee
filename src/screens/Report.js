import { useState } from 'react';
import { View } from 'react-native';

import Button from '../components/common/Button';
import Notice from '../components/common/Notice';
import Screen from '../components/common/Screen';
import Spinner from '../components/common/Spinner';
import useLoaded from '../components/common/useLoaded';
import PdfFrame from '../components/files/PdfFrame';
import useShare from '../components/files/useShare';
import { loadPdfSource } from '../device/pdfSource';
import { shared } from '../styles/theme';

export default function Report({ project }) {
    const file = project.output.files.find(({ kind }) => kind === 'pdf');
    const { shareOn, problem } = useShare(project.id);
    const { value: source, error } = useLoaded(file?.path, async () => file && loadPdfSource(file.path));
    const [failed, setFailed] = useState(false);

    function content() {
        if (file && !error && !failed) {
            return source ? (
                <PdfFrame source={source} onError={() => setFailed(true)} />
            ) : (
                <Spinner label="Loading the PDF" />
            );
        }
        return (
            <View style={shared.page}>
                {file ? (
                    <Notice title="The PDF could not be shown" detail="Share it to open it in another app.">
                        <Button label="Share" onPress={shareOn(file)} />
                    </Notice>
                ) : (
                    <Notice title={project.output.error ?? 'Build to create files'} />
                )}
            </View>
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
