// expo-file-system over a folder on this computer, with the behaviour of its Swift and Kotlin sources.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { Platform } from 'react-native';

import { PathUtilities } from '../../../node_modules/expo-file-system/src/pathUtilities';

const root = fs.mkdtempSync(path.join(os.tmpdir(), 'lithophane-phone-'));

/**
 * `room` is how many more bytes can be written. `reported` overrides the free space that the system states.
 * `providerStreams` makes the provider hand over pipes, which have no length.
 */
export const disk = {
    root,
    reset() {
        fs.rmSync(root, { recursive: true, force: true });
        for (const folder of ['documents', 'cache', 'provider'])
            fs.mkdirSync(path.join(root, folder), { recursive: true });
        Object.assign(disk, {
            room: 1e10,
            reported: undefined,
            failsSilently: false,
            providerStreams: false,
            openHandles: 0,
        });
    },
    filesIn: (folder) =>
        fs
            .readdirSync(path.join(root, folder), { recursive: true })
            .filter((name) => fs.statSync(path.join(root, folder, name)).isFile())
            .sort(),
    read: (uri) => fs.readFileSync(new File(uri).path),
    /** Puts a file where only the system could, and returns its URI. The provider's files are the user's originals. */
    plant(relative, bytes) {
        fs.mkdirSync(path.dirname(path.join(root, relative)), { recursive: true });
        fs.writeFileSync(path.join(root, relative), bytes);
        return relative.startsWith('provider/')
            ? `content://${relative}`
            : pathToFileURL(path.join(root, relative)).href;
    },
};

const FULL = {
    ios: 'Die Datei konnte nicht gesichert werden.',
    android: 'write failed: ENOSPC (No space left on device)',
};

function append(file, bytes) {
    const fits = Math.min(bytes.length, disk.room);
    fs.appendFileSync(file, bytes.subarray(0, fits));
    disk.room -= fits;
    if (fits < bytes.length && !disk.failsSilently) throw new Error(FULL[Platform.OS]);
}

class Entry {
    constructor(...parts) {
        this.uri = PathUtilities.join(...parts);
    }
    get path() {
        if (Platform.OS === 'android' && /[[\]|]/.test(this.uri)) throw new Error('Illegal character in path');
        return this.uri.startsWith('content://') ? path.join(root, this.uri.slice(10)) : fileURLToPath(this.uri);
    }
    get stats() {
        return fs.statSync(this.path, { throwIfNoEntry: false });
    }
    get name() {
        return PathUtilities.basename(this.uri);
    }
    delete() {
        fs.rmSync(this.path, { recursive: true });
    }
}

export class Directory extends Entry {
    get exists() {
        return this.stats?.isDirectory() ?? false;
    }
    create({ idempotent } = {}) {
        if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
    }
    list() {
        return fs
            .readdirSync(this.path, { withFileTypes: true })
            .map((entry) => new (entry.isFile() ? File : Directory)(this, entry.name));
    }
}

export class File extends Entry {
    get exists() {
        return this.stats?.isFile() ?? false;
    }
    get isPipe() {
        return disk.providerStreams && this.uri.startsWith('content://');
    }
    get size() {
        if (this.isPipe) return 0;
        return this.stats?.size ?? null;
    }
    create({ intermediates, overwrite } = {}) {
        if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
        fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
    }
    async bytes() {
        return new Uint8Array(fs.readFileSync(this.path));
    }
    async copy(target) {
        const bytes = await this.bytes();
        target.create();
        if (!this.isPipe) append(target.path, bytes);
    }
    open(mode) {
        const { path: file } = this;
        fs.accessSync(file);
        if (this.isPipe) throw new Error('Illegal seek');
        disk.openHandles++;
        return {
            offset: 0,
            readBytes(length) {
                const bytes = new Uint8Array(fs.readFileSync(file).subarray(this.offset, this.offset + length));
                this.offset += bytes.length;
                return bytes;
            },
            writeBytes(bytes) {
                const kind = Platform.OS === 'ios' ? bytes.constructor.name : bytes[Symbol.toStringTag];
                if (mode === 'r' || kind !== 'Uint8Array') throw new Error('Cannot write that');
                append(file, bytes);
            },
            close: () => disk.openHandles--,
        };
    }
}

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

export const Paths = {
    document: new Directory(`${pathToFileURL(root)}/documents/`),
    cache: new Directory(`${pathToFileURL(root)}/cache/`),
    get availableDiskSpace() {
        return disk.reported === undefined ? disk.room : disk.reported;
    },
};
