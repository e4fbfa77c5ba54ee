// expo-file-system over a folder on this computer, with the behaviour of its Swift and Kotlin sources.
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import { Platform } from 'react-native';

import { PathUtilities } from '../../../node_modules/expo-file-system/src/pathUtilities';
import { nextTask } from '../../../src/utilities/pacing';
import { documentPath, documentUri, freeName, isDocument, pickedTree } from './provider';

const root = fs.mkdtempSync(path.join(os.tmpdir(), 'lithophane-phone-'));

/**
 * `room` is how many more bytes can be written. `reported` overrides the free space that the system states.
 * `providerStreams` makes the provider hand over pipes, which have no length. An Expo Go with an expo-file-system older
 * than ours `skipsPipes` when it copies. The folder that Android's picker grants is on a stick, which has its own
 * `stickRoom` and can be pulled out.
 */
export const disk = {
    root,
    reset() {
        fs.rmSync(root, { recursive: true, force: true });
        for (const folder of ['documents', 'cache', 'provider', 'stick'])
            fs.mkdirSync(path.join(root, folder), { recursive: true });
        Object.assign(disk, {
            room: 1e10,
            reported: undefined,
            failsSilently: false,
            providerStreams: false,
            skipsPipes: false,
            providerReusesFolders: false,
            stickRoom: 1e10,
            isStickOut: false,
            openHandles: 0,
        });
        Directory.pickDirectoryAsync.mockReset().mockImplementation(async () => new Directory(pickedTree()));
    },
    filesIn: (folder) =>
        fs
            .readdirSync(path.join(root, folder), { recursive: true })
            .filter((name) => fs.statSync(path.join(root, folder, name)).isFile())
            .sort(),
    outputFiles: () => disk.filesIn('documents').filter((name) => name.includes('build-')),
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

function append(file, bytes, room = 'room') {
    const fits = Math.min(bytes.length, disk[room]);
    fs.appendFileSync(file, bytes.subarray(0, fits));
    disk[room] -= fits;
    if (fits < bytes.length && !disk.failsSilently) throw new Error(FULL[Platform.OS]);
}

class Entry {
    constructor(...parts) {
        this.uri = PathUtilities.join(...parts);
    }
    get path() {
        if (Platform.OS === 'android' && /[[\]|]/.test(this.uri)) throw new Error('Illegal character in path');
        if (isDocument(this.uri)) return path.join(root, disk.isStickOut ? 'gone' : 'stick', documentPath(this.uri));
        return this.uri.startsWith('content://')
            ? path.join(root, this.uri.slice(10))
            : fileURLToPath(this.uri.replace('///private/', '///'));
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
    static pickDirectoryAsync = jest.fn();
    get exists() {
        return this.stats?.isDirectory() ?? false;
    }
    create({ idempotent } = {}) {
        if (isDocument(this.uri)) throw new Error('Directory.create function does not work with SAF content:// uris');
        if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
    }
    createDirectory(name) {
        if (/^\.{0,2}$|[/\\]/.test(name)) throw new Error('child name must be a single path segment');
        if (!this.exists) throw new Error('directory could not be created');
        const given = disk.providerReusesFolders ? name : freeName(this.path, name);
        fs.mkdirSync(path.join(this.path, given), { recursive: true });
        return new Directory(`${documentUri(`${documentPath(this.uri)}/${given}`)}/`);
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
        return this.stats?.size ?? 0;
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
        if (isDocument(target.uri)) {
            if (!target.exists) throw new Error('Destination path does not exist');
            // The file has its final name from the start, and keeps whatever was written if the copy fails.
            fs.writeFileSync(path.join(target.path, this.name), '', { flag: 'wx' });
            return append(path.join(target.path, this.name), bytes, 'stickRoom');
        }
        target.create();
        if (!(this.isPipe && disk.skipsPipes)) append(target.path, bytes);
    }
    open(mode) {
        fs.accessSync(this.path);
        if (this.isPipe) throw new Error('Illegal seek');
        return new FileHandle(this.path, mode);
    }
}

/** `readBytes` and `writeBytes` run on another thread, so they can come after a `close`. */
class FileHandle {
    offset = 0;
    isClosed = false;

    constructor(file, mode) {
        Object.assign(this, { file, mode });
        disk.openHandles++;
    }
    readBytesSync(length) {
        if (this.isClosed || this.mode === 'w') throw new Error('Cannot read that');
        const bytes = new Uint8Array(fs.readFileSync(this.file).subarray(this.offset, this.offset + length));
        this.offset += bytes.length;
        return bytes;
    }
    writeBytesSync(bytes) {
        const kind = Platform.OS === 'ios' ? bytes.constructor.name : bytes[Symbol.toStringTag];
        if (this.isClosed || this.mode === 'r' || kind !== 'Uint8Array') throw new Error('Cannot write that');
        append(this.file, bytes);
    }
    readBytes = (length) => nextTask().then(() => this.readBytesSync(length));
    writeBytes = (bytes) => nextTask().then(() => this.writeBytesSync(bytes));
    close() {
        this.isClosed = true;
        disk.openHandles--;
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
