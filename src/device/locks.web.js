// Browser tabs share one storage, so they share their locks.
import { UserError } from '../utilities/errors';

function webLocks() {
    if (navigator.locks) return navigator.locks;
    const hint = 'Browsers allow that only over HTTPS or from localhost. Open the app at such an address.';
    throw new UserError('Projects cannot be kept at this address', hint);
}

export const createLocks = () => ({
    run: async (name, work) => webLocks().request(name, work),
    isHeld: async (name) => (await webLocks().query()).held.some((lock) => lock.name === name),
});
