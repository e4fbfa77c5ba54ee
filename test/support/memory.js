// The in-memory versions of the storage and file interfaces.
import { NoSpaceError } from '../../src/utilities/errors';

export function memoryStorage(entries = new Map()) {
    return {
        entries,
        get: async (key) => entries.get(key) ?? null,
        set: async (key, text) => void entries.set(key, text),
        remove: async (key) => void entries.delete(key),
        keys: async () => [...entries.keys()],
        watch: () => () => {},
    };
}

function joined(chunks, from, to) {
    const bytes = new Uint8Array(to - from);
    let at = 0;
    for (const chunk of chunks) {
        if (at < to && at + chunk.length > from) {
            bytes.set(chunk.subarray(Math.max(0, from - at), to - at), Math.max(0, at - from));
        }
        at += chunk.length;
    }
    return bytes;
}

const lengthOf = (chunks) => chunks.reduce((sum, chunk) => sum + chunk.length, 0);

/** As on a phone, a file exists from the start of its write, and keeps what was written if that fails. */
export function memoryFiles(entries = new Map()) {
    const under = (folder) => [...entries.keys()].filter((path) => path.startsWith(`${folder}/`));
    const files = {
        entries,
        capacity: Infinity,
        used: () => [...entries.values()].reduce((sum, chunks) => sum + lengthOf(chunks), 0),

        async write(path, content) {
            const chunks = [];
            entries.set(path, chunks);
            const write = (chunk) => {
                if (files.used() + chunk.length > files.capacity) throw new NoSpaceError();
                chunks.push(joined([chunk], 0, chunk.length));
            };
            await (typeof content === 'function' ? content(write) : write(content));
            return lengthOf(chunks);
        },
        async read(path, { offset = 0, length = Infinity } = {}) {
            if (!entries.has(path)) throw new Error(`No such file: ${path}`);
            return joined(entries.get(path), offset, Math.min(offset + length, lengthOf(entries.get(path))));
        },
        size: async (path) => (entries.has(path) ? lengthOf(entries.get(path)) : null),
        list: async (folder) => [...new Set(under(folder).map((path) => path.slice(folder.length + 1).split('/')[0]))],
        remove: async (path) => [path, ...under(path)].forEach((each) => entries.delete(each)),
        freeSpace: async () => files.capacity - files.used(),
    };
    return files;
}
