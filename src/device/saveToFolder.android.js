// Android's share sheet often has no way to save a file, and some slicers take no shared files.
import { Directory, File } from 'expo-file-system';

import { Cancelled, logHidden, UserError } from '../utilities/errors';
import { fileUri } from './files';
import { saysNoSpace } from './space';

function notPicked(cause) {
    throw cause.code === 'ERR_PICKER_CANCELLED' ? new Cancelled() : cause;
}

function newFolderIn(parent, name) {
    // The system numbers a name that is taken. A provider that hands back the old folder instead must not lose it.
    const folder = parent.createDirectory(name);
    if (folder.list().length > 0) throw new Error('The provider gave a folder that is in use');
    return folder;
}

/** A disk's folders have ids such as "primary:Documents/Lake (1)". Other providers' may be mere numbers. */
function shownPath(folder, name) {
    const id = decodeURIComponent(folder.uri.split('/').filter(Boolean).pop());
    return id.includes(name) ? id.slice(id.indexOf(':') + 1) : name;
}

/** Removes the `folder` that was begun, if any, and says what went wrong. */
function undone(folder, name, cause) {
    const [title, remedy] = saysNoSpace(cause)
        ? ['Not enough space', 'Make room there, or choose another folder.']
        : ['The files could not be saved', 'Check that the disk is still there, or choose another folder.'];
    try {
        folder?.delete();
        return new UserError(title, `Nothing was saved. ${remedy}`, { cause });
    } catch (error) {
        logHidden(error);
        const leftOver = `The folder “${shownPath(folder, name)}” is incomplete: delete it, and print nothing from it.`;
        return new UserError(title, `${leftOver} ${remedy}`, { cause });
    }
}

/**
 * Copies the app's files at `paths` into a new folder called `name`, inside one that the user picks. Resolves to where
 * that is. Throws Cancelled if none was picked.
 */
export default async function saveToFolder(paths, name, onPicked) {
    const parent = await Directory.pickDirectoryAsync().catch(notPicked);
    onPicked();
    let folder;
    try {
        folder = newFolderIn(parent, name);
        for (const path of paths) await new File(fileUri(path)).copy(folder);
    } catch (error) {
        throw undone(folder, name, error);
    }
    return shownPath(folder, name);
}
