import { useEffect, useEffectEvent, useState } from 'react';

import { asFailure, logCause } from '../../utilities/errors';

/** { value } or { error } from `load`, which runs again whenever `key` changes. Both are unset while it runs. */
export default function useLoaded(key, load) {
    const [result, setResult] = useState({});
    const start = useEffectEvent(load);

    useEffect(() => {
        let wanted = true;
        start().then(
            (value) => wanted && setResult({ key, value }),
            (error) => {
                logCause(error);
                if (wanted) setResult({ key, error: asFailure(error) });
            },
        );
        return () => {
            wanted = false;
        };
    }, [key]);

    return result.key === key ? result : {};
}
