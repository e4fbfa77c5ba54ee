import { explain } from '../../utilities/errors';
import ConfirmDialog from '../common/ConfirmDialog';
import AppText from '../common/AppText';
import Notice from '../common/Notice';
import useAction from '../common/useAction';
import { useStore } from './ProjectsProvider';

export default function DeleteDialog({ project, onDeleted, onCancel }) {
    const store = useStore();
    const { run, error } = useAction();
    const remove = () => run(() => store.remove(project.id).then(onDeleted));
    return (
        <ConfirmDialog title="Delete project?" confirmLabel="Delete" onConfirm={remove} onCancel={onCancel}>
            <AppText>“{project.name}” and its files will be removed. Your original photo stays as it is.</AppText>
            {error && <Notice {...explain(error, 'The project could not be deleted')} />}
        </ConfirmDialog>
    );
}
