import { useRef, useState } from 'react';

import { Cancelled } from '../../utilities/errors';

/** Runs one piece of async work at a time, so a double tap counts once, and keeps its error. */
export default function useAction() {
    const running = useRef(false);
    const [state, setState] = useState({ busy: false });

    async function run(work) {
        if (running.current) return;
        running.current = true;
        setState({ busy: true });
        try {
            await work();
            setState({ busy: false });
        } catch (error) {
            setState({ busy: false, error: error instanceof Cancelled ? undefined : error });
        } finally {
            running.current = false;
        }
    }

    return { ...state, run, clear: () => setState({ busy: running.current }) };
}
