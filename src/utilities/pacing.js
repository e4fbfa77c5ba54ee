import { Cancelled } from './errors';

const SLICE_MS = 30;

/** As many as a plain loop on Hermes gets through well within that time. */
export const PIXELS_PER_SLICE = 100_000;

export const nextTask = () => new Promise((resolve) => setTimeout(resolve, 0));

/**
 * Long work shares one thread with the screen. It awaits the returned function between slices, which hands the thread
 * back when enough time has passed, and throws Cancelled once `signal` is aborted.
 */
export function createPace(signal) {
    let since = Date.now();
    const isDue = () => Date.now() - since >= SLICE_MS;
    async function pace() {
        if (isDue()) {
            await nextTask();
            since = Date.now();
        }
        if (signal?.aborted) throw new Cancelled();
    }
    return Object.assign(pace, { isDue });
}

/** Runs a generator of slices to its result, at the given pace. */
export async function runPaced(slices, pace) {
    for (;;) {
        const { done, value } = slices.next();
        // An await costs React Native as much as a small slice does.
        if (done || pace.isDue()) await pace();
        if (done) return value;
    }
}

/** Runs a generator of slices to its result at once, for work that is small. */
export function runNow(slices) {
    for (;;) {
        const { done, value } = slices.next();
        if (done) return value;
    }
}
