/** Has the browser ask before it reloads or closes the page while `hasUnsaved`, until the returned function is called. */
export function askBeforeUnload(hasUnsaved) {
    const listener = (event) => hasUnsaved() && event.preventDefault();
    window.addEventListener('beforeunload', listener);
    return () => window.removeEventListener('beforeunload', listener);
}
