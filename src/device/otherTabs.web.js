/** Calls `onKey` for each storage key that another tab writes, until the returned function is called. */
export function watchOtherTabs(onKey) {
    const listener = (event) => onKey(event.key);
    window.addEventListener('storage', listener);
    return () => window.removeEventListener('storage', listener);
}
