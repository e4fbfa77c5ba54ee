// Otherwise a touch browser takes a sideways swipe for Back.
document.documentElement.style.overscrollBehaviorX = 'none';

/**
 * Makes the browser's Back the app's Back. Every screen keeps the address that was opened, so a reload shows the list on
 * any static host.
 */
const linking = {
    getPathFromState: () => window.location.pathname + window.location.search,
    getStateFromPath: () => undefined,
};

export default linking;
