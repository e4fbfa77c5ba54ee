import { useCallback, useState } from 'react';

import useAction from '../common/useAction';
import { useStore } from '../projects/ProjectsProvider';

/** `build` makes the kit and opens Files. `dialog` is BuildDialog's props for as long as that should show. */
export default function useBuild({ id, output }, navigation) {
    const store = useStore();
    const [step, setStep] = useState();
    const { run, busy, error, clear } = useAction();

    const build = useCallback(
        () =>
            run(async () => {
                setStep(undefined);
                await store.build(id, setStep);
                if (navigation.isFocused()) navigation.navigate('Files', { id });
            }),
        [run, store, id, navigation],
    );

    // A current kit opens with no steps. A new one keeps its dialog until Files has opened.
    const isBuilding = busy && (step || output.state !== 'ready');
    const dialog = (isBuilding || error) && { step, error, onCancel: () => store.cancelBuild(id), onClose: clear };
    return { build, dialog };
}
