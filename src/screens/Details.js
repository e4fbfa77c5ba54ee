import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';

import Button from '../components/common/Button';
import ConfirmDialog from '../components/common/ConfirmDialog';
import AppText from '../components/common/AppText';
import Field from '../components/common/Field';
import FormScroll from '../components/common/FormScroll';
import Notice from '../components/common/Notice';
import Screen from '../components/common/Screen';
import useAction from '../components/common/useAction';
import useSavedForm from '../components/common/useSavedForm';
import DeleteDialog from '../components/projects/DeleteDialog';
import ImportSheet from '../components/projects/ImportSheet';
import { useProjects, useStore } from '../components/projects/ProjectsProvider';
import SaveNotice from '../components/projects/SaveNotice';
import Thumbnail from '../components/projects/Thumbnail';
import { isFull, LIMIT_NOTICE } from '../projects/limit';
import { TEXT_PARSERS } from '../projects/fieldParsers';
import { shared } from '../styles/theme';
import { explain } from '../utilities/errors';

export default function Details({ project, navigation }) {
    const { id, photo } = project;
    const store = useStore();
    const atLimit = useProjects(isFull);
    const { control, isValid } = useSavedForm(project, TEXT_PARSERS);
    const [{ replacing, deleting, leaving }, setDialog] = useState({});
    const duplicating = useAction();

    usePreventRemove(!isValid && !deleting, ({ data }) => setDialog({ leaving: data.action }));

    const close = () => setDialog({});
    const duplicate = () => duplicating.run(() => store.duplicate(id).then(() => navigation.popToTop()));
    const fieldFor = (name) => ({
        control,
        name,
        read: TEXT_PARSERS[name],
        onValue: (value) => store.edit(id, { [name]: value }),
    });

    return (
        <Screen title="Project details">
            <FormScroll contentStyle={shared.page}>
                <SaveNotice id={id} />
                <Field label="Name" returnKeyType="done" {...fieldFor('name')} />
                <Field label="Notes" multiline {...fieldFor('notes')} />
                <AppText kind="small">
                    Changes save by themselves. The kit carries both, so changing either clears its files.
                </AppText>
                <View style={shared.row}>
                    <Thumbnail photo={photo} />
                    <View style={shared.fill}>
                        <AppText>{`Photo: ${photo.originalWidthPx} × ${photo.originalHeightPx} px`}</AppText>
                        <AppText kind="small">{`Working copy: ${photo.widthPx} × ${photo.heightPx} px`}</AppText>
                    </View>
                </View>
                <Button quiet label="Replace photo" onPress={() => setDialog({ replacing: true })} />
                <Button quiet label="Duplicate" disabled={atLimit || duplicating.busy} onPress={duplicate} />
                {atLimit && <Notice {...LIMIT_NOTICE} />}
                {duplicating.error && <Notice {...explain(duplicating.error, 'The project could not be duplicated')} />}
                <Button label="Delete" onPress={() => setDialog({ deleting: true })} />
            </FormScroll>
            {replacing && (
                <ImportSheet
                    replaceId={id}
                    onDone={() => {
                        close();
                        navigation.goBack();
                    }}
                    onCancel={close}
                />
            )}
            {deleting && <DeleteDialog project={project} onDeleted={() => navigation.popToTop()} onCancel={close} />}
            {leaving && (
                <ConfirmDialog
                    title="Leave without saving?"
                    confirmLabel="Leave"
                    onConfirm={() => {
                        close();
                        navigation.dispatch(leaving);
                    }}
                    onCancel={close}
                >
                    <AppText>A field has an error, so it keeps the text that was last saved.</AppText>
                </ConfirmDialog>
            )}
        </Screen>
    );
}
