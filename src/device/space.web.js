import { NoSpaceError } from '../utilities/errors';

export async function freeSpace() {
    const { quota, usage } = await navigator.storage.estimate();
    return quota - usage;
}

export const asNoSpace = (error) => (error?.name === 'QuotaExceededError' ? new NoSpaceError(error) : error);
