// Browser tabs share one storage, so they share their locks and hear of each other's writes.

export const createLocks = () => ({
    run: (name, work) => navigator.locks.request(name, work),
    isHeld: async (name) => (await navigator.locks.query()).held.some((lock) => lock.name === name),
});

export function watchOtherTabs(onKey) {
    const listener = (event) => onKey(event.key);
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
}
