import { Paths } from 'expo-file-system';

import { LEAST_FREE_BYTES, NoSpaceError } from '../utilities/errors';

/** In bytes, or null where the system does not say. */
export const freeSpace = async () => Paths.availableDiskSpace ?? null;

export const isNearlyFull = () => (Paths.availableDiskSpace ?? Infinity) < LEAST_FREE_BYTES;

export const saysNoSpace = (error) => /ENOSPC|no space left|disk is full/i.test(error.message);

/** Phones have no error code for a full disk, and iOS words it in the user's language. Call this before cleaning up. */
export function asNoSpace(error, otherwise = error) {
    const isFull = error instanceof NoSpaceError || isNearlyFull() || saysNoSpace(error);
    return isFull ? new NoSpaceError(error) : otherwise;
}
