import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { View } from 'react-native';

import Button from '../components/common/Button';
import ConfirmDialog from '../components/common/ConfirmDialog';
import AppText from '../components/common/AppText';
import Field from '../components/common/Field';
import FormScroll from '../components/common/FormScroll';
import Notice from '../components/common/Notice';
import Screen from '../components/common/Screen';
import useAction from '../components/common/useAction';
import useEntryForm from '../components/common/useEntryForm';
import DeleteDialog from '../components/projects/DeleteDialog';
import DuplicateNotice from '../components/projects/DuplicateNotice';
import ImportSheet from '../components/projects/ImportSheet';
import { useProjects, useStore } from '../components/projects/ProjectsProvider';
import SaveNotice from '../components/projects/SaveNotice';
import Thumbnail from '../components/projects/Thumbnail';
import { isFull, LIMIT_NOTICE } from '../projects/limit';
import { TEXT_PARSERS } from '../projects/fieldParsers';
import { shared } from '../styles/theme';

export default function Details({ project, navigation }) {
    const { id, photo } = project;
    const store = useStore();
    const atLimit = useProjects(isFull);
    const save = useCallback((changes) => store.edit(id, changes), [store, id]);
    const { form, values, inError, isTyping } = useEntryForm(project, TEXT_PARSERS, save);
    const [{ replacing, deleting, asking }, setDialog] = useState({});
    const duplicating = useAction();

    const close = () => setDialog({});
    /** Whatever leads away from this screen asks first, if that would drop a field's text. */
    const askFirst = (verb, act) => (inError.length > 0 ? setDialog({ asking: { verb, act } }) : act());
    function dropTextAndAct() {
        inError.forEach(form.dropDraft);
        close();
        asking.act();
    }
    usePreventRemove(inError.length > 0 && !deleting, ({ data }) =>
        askFirst('Leave', () => navigation.dispatch(data.action)),
    );

    // Slow work may end after the user has gone elsewhere.
    const showList = () => navigation.isFocused() && navigation.popToTop();
    function showEditor() {
        close();
        if (navigation.isFocused()) navigation.goBack();
    }

    const duplicate = () => duplicating.run(() => store.duplicate(id).then(showList));
    const replace = () => setDialog({ replacing: true });

    return (
        <Screen
            title="Project details"
            form={form}
            isTyping={isTyping}
            footer={duplicating.error && <DuplicateNotice />}
        >
            <FormScroll style={shared.fill} contentStyle={shared.page}>
                <SaveNotice project={project} />
                <Field form={form} name="name" value={values.name} label="Name" />
                <Field form={form} name="notes" value={values.notes} label="Notes" multiline />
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
                <Button
                    quiet
                    label="Replace photo"
                    disabled={duplicating.busy}
                    onPress={() => askFirst('Continue', replace)}
                />
                <Button
                    quiet
                    label="Duplicate"
                    disabled={atLimit || duplicating.busy}
                    onPress={() => askFirst('Continue', duplicate)}
                />
                {atLimit && !duplicating.error && <Notice {...LIMIT_NOTICE} />}
                <Button
                    quiet
                    label="Delete"
                    disabled={duplicating.busy}
                    onPress={() => setDialog({ deleting: true })}
                />
            </FormScroll>
            {replacing && <ImportSheet replaceId={id} onDone={showEditor} onCancel={close} />}
            {deleting && <DeleteDialog project={project} onDeleted={showList} onCancel={close} />}
            {asking && (
                <ConfirmDialog
                    title={`${asking.verb} without saving?`}
                    confirmLabel={asking.verb}
                    onConfirm={dropTextAndAct}
                    onCancel={close}
                >
                    <AppText>A field has an error, so it keeps the text that was last saved.</AppText>
                </ConfirmDialog>
            )}
        </Screen>
    );
}
