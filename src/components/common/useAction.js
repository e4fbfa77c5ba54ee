import { useCallback, useRef, useState } from 'react';

import { asFailure, Cancelled, logCause } from '../../utilities/errors';

/** Runs one piece of async work at a time, and keeps its error until the next. Show `busy`: it drops further work. */
export default function useAction() {
    const running = useRef(false);
    const [state, setState] = useState({ busy: false });

    const run = useCallback(async (work) => {
        if (running.current) return;
        running.current = true;
        setState({ busy: true });
        try {
            await work();
            setState({ busy: false });
        } catch (error) {
            const isFailure = !(error instanceof Cancelled);
            if (isFailure) logCause(error);
            setState({ busy: false, error: isFailure ? asFailure(error) : undefined });
        } finally {
            running.current = false;
        }
    }, []);

    return { ...state, run, clear: () => setState({ busy: running.current }) };
}
