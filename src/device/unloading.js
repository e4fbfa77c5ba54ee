/** A phone has no reload, and cannot ask before it closes an app. */
export const askBeforeUnload = () => () => {};
