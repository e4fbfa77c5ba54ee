/** A phone runs one copy of the app, so nobody else writes its storage. */
export const watchOtherTabs = () => () => {};
