import { useRef, useState } from 'react';

import { TEXT_PARSERS } from '../../projects/fieldParsers';
import AppText from '../common/AppText';
import ConfirmDialog from '../common/ConfirmDialog';
import Field from '../common/Field';
import useEntryForm from '../common/useEntryForm';
import { useStore } from './ProjectsProvider';

export default function RenameDialog({ project, onClose }) {
    const store = useStore();
    const input = useRef();
    // The field saves into this state, and only the button into the project.
    const [renamed, setRenamed] = useState({ name: project.name });
    const { form, values, inError, isTyping } = useEntryForm(renamed, TEXT_PARSERS, setRenamed);

    function save() {
        if (inError.length > 0) return;
        store.edit(project.id, values);
        onClose();
    }

    return (
        <ConfirmDialog
            title="Rename project"
            confirmLabel="Save"
            isTyping={isTyping}
            focusRef={input}
            onConfirm={save}
            onCancel={onClose}
        >
            <Field
                ref={input}
                form={form}
                name="name"
                value={values.name}
                label="Name"
                selectTextOnFocus
                onSubmitEditing={save}
            />
            <AppText kind="small">The kit carries the name, so changing it clears any built files.</AppText>
        </ConfirmDialog>
    );
}
