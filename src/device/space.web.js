import { NoSpaceError } from '../utilities/errors';

/** In bytes, or null where the browser does not say, as Safari 16 does not. */
export async function freeSpace() {
    const estimate = await navigator.storage?.estimate?.();
    return estimate ? estimate.quota - estimate.usage : null;
}

export const asNoSpace = (error, otherwise = error) =>
    error?.name === 'QuotaExceededError' ? new NoSpaceError(error) : otherwise;
