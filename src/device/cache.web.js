/** A browser's pickers make no copies. */
export function sweepCache() {}
