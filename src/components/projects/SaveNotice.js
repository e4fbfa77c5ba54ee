import Button from '../common/Button';
import Notice from '../common/Notice';
import { useProjects, useStore } from './ProjectsProvider';

/** Shown while a project has edits that could not be saved. */
export default function SaveNotice({ id }) {
    const store = useStore();
    const error = useProjects(({ saveErrors }) => saveErrors[id]);
    if (!error) return null;
    return (
        <Notice title="Changes are not saved" detail={error.message}>
            <Button label="Save again" onPress={() => store.edit(id, {})} />
        </Notice>
    );
}
