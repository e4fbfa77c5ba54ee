import share from '../../device/share';
import { KIT_FILES } from '../../kit/fileNames';
import { explain } from '../../utilities/errors';
import { placeOf } from '../common/Tappable';
import useAction from '../common/useAction';
import { useStore } from '../projects/ProjectsProvider';

/** `shareOn(file)` is a press handler. `problem` is a Notice's props after a share has failed. */
export default function useShare(projectId) {
    const store = useStore();
    const { run, error } = useAction();

    const shareOn = (file) => (press) =>
        run(async () => {
            const point = placeOf(press) ?? { x: 0, y: 0 };
            try {
                await share.file(file.path, { mimeType: KIT_FILES[file.kind].mimeType, point });
            } catch (failure) {
                // If the file has gone, the output is no longer ready.
                await store.refresh(projectId);
                throw failure;
            }
        });

    return { shareOn, problem: error && explain(error, 'The file could not be shared') };
}
