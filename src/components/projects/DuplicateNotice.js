import { whyNotStored } from '../../utilities/errors';
import Notice from '../common/Notice';
import { useProjects } from './ProjectsProvider';

/** Shown after a copy has failed, also if the user has left the screen that asked for it. */
export default function DuplicateNotice() {
    const failure = useProjects(({ duplicateFailure }) => duplicateFailure);
    if (!failure) return null;
    const project = failure.name ? `“${failure.name}”` : 'The project';
    return <Notice title={`${project} could not be duplicated`} detail={whyNotStored(failure.error)} />;
}
