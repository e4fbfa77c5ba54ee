import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import { sweepCache } from '../../device/cache';
import pickers from '../../device/pickers';
import useLoaded from '../common/useLoaded';
import { useStore } from './ProjectsProvider';

/** Loads the projects, then hands `onParkedPick` any pick that Android cut off by closing the app. */
export default function useLaunch(onParkedPick) {
    const store = useStore();
    const [attempt, setAttempt] = useState(0);
    const { value: loaded, error } = useLoaded(attempt, async () => {
        sweepCache();
        await store.load();
        return true;
    });

    const resume = useEffectEvent(async (atLaunch) => {
        const parked = await pickers.resume({ atLaunch });
        if (parked) onParkedPick(parked);
    });
    useEffect(() => {
        if (!loaded) return undefined;
        resume(true);
        const subscription = AppState.addEventListener('change', (state) => state === 'active' && resume(false));
        return () => subscription.remove();
    }, [loaded]);

    return { loaded, error, retry: () => setAttempt(attempt + 1) };
}
