import { useCallback, useRef, useState } from 'react';

import { Cancelled, logCause } from '../../utilities/errors';

/** Runs one piece of async work at a time, and keeps its error until the next, or until `circumstances` change. */
export default function useAction(circumstances) {
    const running = useRef(false);
    const [state, setState] = useState({ busy: false });

    const run = useCallback(
        async (work) => {
            if (running.current) return;
            running.current = true;
            setState({ busy: true });
            try {
                await work();
                setState({ busy: false });
            } catch (error) {
                const isFailure = !(error instanceof Cancelled);
                if (isFailure) logCause(error);
                setState({ busy: false, error: isFailure ? error : undefined, circumstances });
            } finally {
                running.current = false;
            }
        },
        [circumstances],
    );

    if (state.error && state.circumstances !== circumstances) setState({ busy: false });
    return { busy: state.busy, error: state.error, run, clear: () => setState({ busy: running.current }) };
}
