import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import Button from '../components/common/Button';
import AppText from '../components/common/AppText';
import ButtonRow from '../components/common/ButtonRow';
import Notice from '../components/common/Notice';
import Screen from '../components/common/Screen';
import Spinner from '../components/common/Spinner';
import AddButton from '../components/projects/AddButton';
import DeleteDialog from '../components/projects/DeleteDialog';
import DuplicateNotice from '../components/projects/DuplicateNotice';
import EmptyList from '../components/projects/EmptyList';
import ImportSheet from '../components/projects/ImportSheet';
import ProjectCard from '../components/projects/ProjectCard';
import { useProjects, useStore } from '../components/projects/ProjectsProvider';
import RenameDialog from '../components/projects/RenameDialog';
import SaveNotice from '../components/projects/SaveNotice';
import useLaunch from '../components/projects/useLaunch';
import useProjectMenu from '../components/projects/useProjectMenu';
import pickers from '../device/pickers';
import { isFull, LIMIT_NOTICE, PROJECT_LIMIT, projectCount } from '../projects/limit';
import { palette, shared } from '../styles/theme';
import { explain, logCause } from '../utilities/errors';

export default function Projects({ navigation }) {
    const store = useStore();
    const snapshot = useProjects((whole) => whole);
    const { projects, unreadableIds, saveErrors, duplicateFailure } = snapshot;
    const [{ importing, renaming, deleting }, setDialog] = useState({});
    const launch = useLaunch((parked) => setDialog({ importing: parked }));
    const taken = projectCount(snapshot);
    const atLimit = isFull(snapshot);

    // Whatever is new arrives at the top: a notice, a copy, or the project that was changed last.
    const list = useRef();
    const newestId = projects[0]?.id;
    const failure = duplicateFailure ?? Object.values(saveErrors).find(Boolean);
    useEffect(() => {
        list.current?.scrollTo({ y: 0 });
    }, [newestId, failure]);

    const close = () => setDialog({});
    const addProject = () => setDialog({ importing: {} });
    const addExample = () => setDialog({ importing: { isExample: true, pick: pickers.example } });
    function open(id) {
        close();
        store.forgetDuplicateFailure();
        navigation.navigate('Editor', { id });
    }
    const { showMenu, sheetRef, sheetKey } = useProjectMenu(atLimit, {
        Rename: (project) => setDialog({ renaming: project }),
        Duplicate: ({ id }) => store.duplicate(id).catch(logCause),
        Delete: (project) => setDialog({ deleting: project }),
    });

    const retry = <Button label="Try again" onPress={launch.retry} />;
    return (
        <ActionSheetProvider key={sheetKey} ref={sheetRef}>
            <Screen
                title="Projects"
                action={{ icon: 'info', label: 'About', onPress: () => navigation.navigate('About') }}
            >
                <ScrollView ref={list} contentContainerStyle={[shared.page, styles.list]}>
                    {launch.error && (
                        <Notice {...explain(launch.error, 'Your projects could not be read')}>{retry}</Notice>
                    )}
                    {!launch.error && !launch.loaded && <Spinner label="Loading projects" />}
                    {launch.loaded && (
                        <>
                            <AppText kind="strong" style={styles.tally}>{`${taken}/${PROJECT_LIMIT}`}</AppText>
                            {atLimit && !duplicateFailure && <Notice {...LIMIT_NOTICE} />}
                            {unreadableIds.map((id) => (
                                <Notice
                                    key={id}
                                    title="A project could not be opened"
                                    detail="It still holds a place. A newer version of this app may be needed."
                                >
                                    <ButtonRow>
                                        <Button quiet label="Delete" onPress={() => setDialog({ deleting: { id } })} />
                                        {retry}
                                    </ButtonRow>
                                </Notice>
                            ))}
                            <DuplicateNotice />
                            {projects.map((project) => (
                                <SaveNotice key={project.id} project={project} />
                            ))}
                            {projects.map((project) => (
                                <ProjectCard
                                    key={project.id}
                                    project={project}
                                    onOpen={() => open(project.id)}
                                    onMenu={(press) => showMenu(project, press)}
                                />
                            ))}
                            {taken === 0 && <EmptyList onNew={addProject} onExample={addExample} />}
                        </>
                    )}
                </ScrollView>
                {launch.loaded && taken > 0 && <AddButton atLimit={atLimit} onPress={addProject} />}
                {importing && <ImportSheet {...importing} onDone={open} onCancel={close} />}
                {renaming && <RenameDialog project={renaming} onClose={close} />}
                {deleting && <DeleteDialog project={deleting} onDeleted={close} onCancel={close} />}
            </Screen>
        </ActionSheetProvider>
    );
}

const styles = StyleSheet.create({
    list: { flexGrow: 1, gap: 10, paddingBottom: 104 },
    tally: { color: palette.slate, textAlign: 'right' },
});
