import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { logHidden } from '../utilities/errors';
import { comparableUri } from './uris';

const OWN_CACHE = 'Import';
const PRINT_CACHE = 'Print';
const CACHE_FOLDERS = [OWN_CACHE, 'ImagePicker', 'DocumentPicker', 'ImageManipulator', PRINT_CACHE];

function tryDelete(entry) {
    try {
        if (entry.exists) entry.delete();
    } catch (error) {
        // The sweep at the next launch tries again.
        logHidden(error);
    }
}

/** A name for a temporary copy of the app's own. The file is not yet there. */
export function newCacheFile() {
    const folder = new Directory(Paths.cache, OWN_CACHE);
    folder.create({ idempotent: true });
    return new File(folder, randomUUID());
}

/** Whether a URI is a copy made for this app. Anything else may be the user's original. */
export const isCacheCopy = (uri) => comparableUri(uri).startsWith(comparableUri(Paths.cache.uri));

export function deleteCacheCopy(uri) {
    if (isCacheCopy(uri)) tryDelete(new File(uri));
}

/** Removes copies left by a run that was killed. They still hold the photo's metadata. */
export function sweepCache() {
    for (const folder of CACHE_FOLDERS) tryDelete(new Directory(Paths.cache, folder));
}

/** Android leaves a file behind when its printing hangs or fails, and does not say which. */
export const sweepPrinted = () => tryDelete(new Directory(Paths.cache, PRINT_CACHE));
