// Otherwise a touch browser takes a sideways swipe for Back.
document.documentElement.style.overscrollBehaviorX = 'none';

/** React Navigation finds its way back through the history by address, so each depth of the stack has its own. */
function addressAt(depth) {
    const { pathname, searchParams } = new URL(window.location.href);
    if (depth > 0) searchParams.set('depth', depth);
    else searchParams.delete('depth');
    // A path that starts with two slashes would name another host.
    return [pathname.replace(/^\/+/, '/'), String(searchParams)].filter(Boolean).join('?');
}

/** Makes the browser's Back the app's Back. The path never changes, so a reload shows the list on any static host. */
const linking = {
    getPathFromState: ({ index }) => addressAt(index),
    getStateFromPath: () => undefined,
};

export default linking;
