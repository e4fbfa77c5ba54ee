import { useEffect } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import Button from '../components/common/Button';
import AppText from '../components/common/AppText';
import Notice from '../components/common/Notice';
import Screen from '../components/common/Screen';
import FileRow from '../components/files/FileRow';
import useShare from '../components/files/useShare';
import { useStore } from '../components/projects/ProjectsProvider';
import { shared } from '../styles/theme';

export default function Files({ project: { id, output }, navigation }) {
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
                <View style={shared.centred}>
                    {output.error && <Notice title={output.error} detail="The last build made no files." />}
                    <AppText kind="heading">Build to create files</AppText>
                    <Button quiet label="Go to the Editor" onPress={() => navigation.goBack()} />
                </View>
            </Screen>
        );
    }

    const footer = (
        <>
            {problem && <Notice {...problem} />}
            <Button label="Share ZIP" onPress={shareOn(zip)} />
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
