import { whyNotStored } from '../../utilities/errors';
import Button from '../common/Button';
import Notice from '../common/Notice';
import { useProjects, useStore } from './ProjectsProvider';

/** Shown while a project has edits that could not be saved. */
export default function SaveNotice({ project: { id, name } }) {
    const store = useStore();
    const error = useProjects(({ saveErrors }) => saveErrors[id]);
    if (!error) return null;
    return (
        <Notice title={`Changes are not saved in “${name}”`} detail={whyNotStored(error)}>
            <Button label="Save again" onPress={() => store.edit(id, {})} />
        </Notice>
    );
}
