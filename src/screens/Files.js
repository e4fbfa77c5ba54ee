import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import Button from '../components/common/Button';
import ButtonRow from '../components/common/ButtonRow';
import Notice from '../components/common/Notice';
import Screen from '../components/common/Screen';
import FileRow from '../components/files/FileRow';
import NoFiles from '../components/files/NoFiles';
import SaveToFolder from '../components/files/SaveToFolder';
import useShare from '../components/files/useShare';
import { useStore } from '../components/projects/ProjectsProvider';
import saveToFolder from '../device/saveToFolder';
import { shared } from '../styles/theme';

export default function Files({ project, navigation }) {
    const { id, output } = project;
    const store = useStore();
    const { shareOn, problem } = useShare(id);
    const zip = output.files.find(({ kind }) => kind === 'zip');

    // Checks that the files are still there before offering them.
    useEffect(() => {
        store.refresh(id);
    }, [store, id]);

    if (output.state !== 'ready') {
        return (
            <Screen title="Files">
                <NoFiles project={project} navigation={navigation} />
            </Screen>
        );
    }

    const footer = (
        <>
            {problem && <Notice {...problem} />}
            {saveToFolder && <SaveToFolder project={project} />}
            <ButtonRow>
                <Button quiet label="Printing notes" onPress={() => navigation.navigate('About')} />
                <Button label="Share ZIP" onPress={shareOn(zip)} />
            </ButtonRow>
        </>
    );
    return (
        <Screen title="Files" footer={footer}>
            <ScrollView contentContainerStyle={[shared.page, styles.list]}>
                {output.files.map((file) => (
                    <FileRow
                        key={file.kind}
                        file={file}
                        onShare={shareOn(file)}
                        onView={file.kind === 'pdf' && (() => navigation.navigate('Report', { id }))}
                    />
                ))}
            </ScrollView>
        </Screen>
    );
}

const styles = StyleSheet.create({
    list: { gap: 8 },
});
