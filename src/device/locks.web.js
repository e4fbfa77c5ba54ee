// Browser tabs share one storage, so they share their locks.

export const createLocks = () => ({
    run: (name, work) => navigator.locks.request(name, work),
    isHeld: async (name) => (await navigator.locks.query()).held.some((lock) => lock.name === name),
});
