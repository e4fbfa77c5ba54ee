import { explain } from '../../utilities/errors';
import Notice from '../common/Notice';
import { useProjects } from './ProjectsProvider';

/** Shown after a copy has failed, also if the user has left the screen that asked for it. */
export default function DuplicateNotice() {
    const error = useProjects(({ duplicateError }) => duplicateError);
    return error ? <Notice {...explain(error, 'The project could not be duplicated')} /> : null;
}
