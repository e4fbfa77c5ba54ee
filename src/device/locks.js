// A phone runs one copy of the app, so its locks are its own.
import { Mutex } from 'async-mutex';

export function createLocks() {
    const mutexes = {};
    return {
        run: (name, work) => (mutexes[name] ??= new Mutex()).runExclusive(work),
        isHeld: async (name) => mutexes[name]?.isLocked() ?? false,
    };
}
