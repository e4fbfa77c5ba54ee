import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { NoSpaceError } from '../utilities/errors';
import { asNoSpace, freeSpace } from './space';

const fileAt = (path) => new File(Paths.document, path);
const folderAt = (path) => new Directory(Paths.document, path);

// iOS knows an array by its constructor's name, so it refuses a Buffer.
const plain = (bytes) => new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);

function writing(call) {
    try {
        return call();
    } catch (error) {
        throw asNoSpace(error);
    }
}

/**
 * `content` is bytes, or a function that passes chunks to its argument and may reuse their memory. Resolves to
 * the size. This goes through a handle because Android's File.write truncates silently on a full disk.
 */
export async function writeFile(file, content) {
    const handle = writing(() => {
        file.create({ intermediates: true, overwrite: true });
        return file.open(FileMode.WriteOnly);
    });
    let size = 0;
    const write = (chunk) => {
        writing(() => handle.writeBytesSync(plain(chunk)));
        size += chunk.length;
    };
    try {
        await (typeof content === 'function' ? content(write) : write(content));
    } finally {
        writing(() => handle.close());
    }
    if (file.size !== size) throw new NoSpaceError();
    return size;
}

const files = {
    write: (path, content) => writeFile(fileAt(path), content),

    async read(path, range) {
        if (!range) return fileAt(path).bytes();
        const handle = fileAt(path).open(FileMode.ReadOnly);
        try {
            handle.offset = range.offset;
            return handle.readBytesSync(range.length);
        } finally {
            handle.close();
        }
    },

    /** Null if there is no such file. */
    async size(path) {
        const file = fileAt(path);
        return file.exists ? file.size : null;
    },

    /** The names in a folder: none if there is no such folder. */
    async list(path) {
        const folder = folderAt(path);
        return folder.exists ? folder.list().map((entry) => entry.name) : [];
    },

    /** Removes a file or a whole folder, if it is there. */
    async remove(path) {
        [fileAt(path), folderAt(path)].find((entry) => entry.exists)?.delete();
    },

    freeSpace,
};

export const fileUri = (path) => fileAt(path).uri;

export default files;
