// The file interface over a folder on this computer.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

/** A new folder that is removed after the test file. Call this outside any test. */
export function scratchFolder() {
    const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'lithophane-'));
    afterAll(() => fs.rmSync(folder, { recursive: true, force: true }));
    return folder;
}

export function localFiles(root) {
    const at = (relative) => path.join(root, relative);
    return {
        async write(file, content) {
            fs.mkdirSync(path.dirname(at(file)), { recursive: true });
            fs.writeFileSync(at(file), '');
            const write = (chunk) => fs.appendFileSync(at(file), chunk);
            await (typeof content === 'function' ? content(write) : write(content));
            return fs.statSync(at(file)).size;
        },
        async read(file, { offset = 0, length = fs.statSync(at(file)).size } = {}) {
            const handle = fs.openSync(at(file));
            const bytes = new Uint8Array(length);
            const count = fs.readSync(handle, bytes, 0, length, offset);
            fs.closeSync(handle);
            return bytes.subarray(0, count);
        },
        size: async (file) => fs.statSync(at(file), { throwIfNoEntry: false })?.size ?? null,
        list: async (folder) => (fs.existsSync(at(folder)) ? fs.readdirSync(at(folder)) : []),
        remove: async (file) => fs.rmSync(at(file), { recursive: true, force: true }),
        async freeSpace() {
            const { bavail, bsize } = fs.statfsSync(root);
            return bavail * bsize;
        },
    };
}
