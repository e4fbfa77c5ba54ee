import { useForm } from 'react-hook-form';

import { TEXT_PARSERS } from '../../projects/fieldParsers';
import AppText from '../common/AppText';
import ConfirmDialog from '../common/ConfirmDialog';
import Field from '../common/Field';
import { useStore } from './ProjectsProvider';

export default function RenameDialog({ project, onClose }) {
    const store = useStore();
    const { control, handleSubmit } = useForm({ mode: 'onChange', defaultValues: { name: project.name } });
    const save = handleSubmit(({ name }) => {
        store.edit(project.id, { name: TEXT_PARSERS.name(name).value });
        onClose();
    });
    return (
        <ConfirmDialog title="Rename project" confirmLabel="Save" onConfirm={save} onCancel={onClose}>
            <Field
                form={{ control, parsers: TEXT_PARSERS }}
                name="name"
                label="Name"
                autoFocus
                selectTextOnFocus
                onSubmitEditing={save}
            />
            <AppText kind="small">The kit carries the name, so changing it clears any built files.</AppText>
        </ConfirmDialog>
    );
}
