import { explain } from '../../utilities/errors';
import ConfirmDialog from '../common/ConfirmDialog';
import AppText from '../common/AppText';
import Notice from '../common/Notice';
import useAction from '../common/useAction';
import { useStore } from './ProjectsProvider';

/** A `project` that could not be opened has only its id. */
export default function DeleteDialog({ project, onDeleted, onCancel }) {
    const store = useStore();
    const { run, busy, error } = useAction();
    const remove = () => run(() => store.remove(project.id).then(onDeleted));
    return (
        <ConfirmDialog
            title="Delete project?"
            confirmLabel="Delete"
            onConfirm={remove}
            onCancel={() => busy || onCancel()}
        >
            <AppText>
                {project.name ? `“${project.name}”` : 'The project that could not be opened'} and its files will be
                removed. Your original photo stays as it is.
            </AppText>
            {error && <Notice {...explain(error, 'The project could not be deleted')} />}
        </ConfirmDialog>
    );
}
