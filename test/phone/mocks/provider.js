// A folder that Android's picker has granted, as expo-file-system's Kotlin and the system's FileSystemProvider treat it.
import fs from 'node:fs';
import path from 'node:path';

const TREE = 'content://com.android.externalstorage.documents/tree/primary%3ADocuments';

export const isDocument = (uri) => uri.startsWith(TREE);

/** The part of a path that follows the disk's own. */
export const documentPath = (uri) => decodeURIComponent(uri.split('/').filter(Boolean).at(-1)).replace('primary:', '');

export const documentUri = (relative) => `${TREE}/document/${encodeURIComponent(`primary:${relative}`)}`;

export const pickedTree = () => `${TREE}/`;

/** The provider never replaces an entry: it numbers a name that is taken. */
export function freeName(folder, name) {
    let candidate = name;
    for (let n = 1; fs.existsSync(path.join(folder, candidate)); n++) candidate = `${name} (${n})`;
    return candidate;
}

export const pickerCancelled = () =>
    Object.assign(new Error('The file picker was cancelled by the user'), { code: 'ERR_PICKER_CANCELLED' });
