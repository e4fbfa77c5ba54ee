// Files as Blobs in IndexedDB, keyed by path. A folder is only the start of its files' keys.
import { createStore, delMany, get, keys, set } from 'idb-keyval';

import { UserError } from '../utilities/errors';
import { asNoSpace, freeSpace } from './space';

const store = createStore('lithophane-maker', 'files');

const pathsUnder = async (folder) => (await keys(store)).filter((path) => path.startsWith(`${folder}/`));

// A private WebKit window aborts the write of a Blob, and gives null for its error.
function notStored(cause) {
    const hint = 'If this is a private window, open the app in an ordinary one.';
    throw asNoSpace(cause, new UserError('The browser would not store it', hint, { cause }));
}

export async function fileBlob(path) {
    const blob = await get(path, store);
    if (!blob) throw new Error(`No such file: ${path}`);
    return blob;
}

const files = {
    async write(path, content) {
        const parts = [];
        const write = (chunk) => parts.push(new Blob([chunk]));
        await (typeof content === 'function' ? content(write) : write(content));
        const blob = new Blob(parts);
        await set(path, blob, store).catch(notStored);
        return blob.size;
    },

    async read(path, range) {
        const blob = await fileBlob(path);
        return new Uint8Array(
            await (range ? blob.slice(range.offset, range.offset + range.length) : blob).arrayBuffer(),
        );
    },

    size: async (path) => (await get(path, store))?.size ?? null,

    list: async (folder) => [
        ...new Set((await pathsUnder(folder)).map((path) => path.slice(folder.length + 1).split('/')[0])),
    ],

    remove: async (path) => delMany([path, ...(await pathsUnder(path))], store),

    freeSpace,
};

export default files;
