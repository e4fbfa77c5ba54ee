// One contract for the phone, web and test versions of the storage and file interfaces.
import 'fake-indexeddb/auto';

import { Blob } from 'node:buffer';

import phoneFiles from '../../src/device/files.js';
import webFiles from '../../src/device/files.web';
import phoneStorage from '../../src/device/storage';
import { localFiles, scratchFolder } from '../support/localFolder';
import { memoryFiles, memoryStorage } from '../support/memory';

function webStorage() {
    let storage;
    jest.isolateModules(() => {
        jest.doMock('@react-native-async-storage/async-storage', () =>
            jest.requireActual('../../node_modules/@react-native-async-storage/async-storage/src/AsyncStorage.ts'),
        );
        storage = require('../../src/device/storage').default;
    });
    return storage;
}

beforeAll(() => {
    const items = new Map();
    window.localStorage = {
        getItem: (key) => items.get(key) ?? null,
        setItem: (key, text) => items.set(key, text),
        removeItem: (key) => items.delete(key),
        key: (i) => [...items.keys()][i],
        get length() {
            return items.size;
        },
    };
    // Blobs cannot change, so IndexedDB's stand-in may keep them as they are.
    Object.assign(globalThis, { Blob, structuredClone: (value) => value });
});

describe.each([
    ['phone', phoneStorage],
    ['web', webStorage()],
    ['in-memory', memoryStorage()],
])('%s storage', (_, storage) => {
    test('gets, sets, lists and removes', async () => {
        expect(await storage.get('a')).toBeNull();
        await storage.set('a', 'old');
        await storage.set('a', 'Größe 🌄');
        await storage.set('b/c', '{}');
        expect([await storage.get('a'), [...(await storage.keys())].sort()]).toEqual(['Größe 🌄', ['a', 'b/c']]);
        await storage.remove('a');
        await storage.remove('a');
        expect([await storage.get('a'), await storage.keys()]).toEqual([null, ['b/c']]);
    });
});

describe.each([
    ['phone', phoneFiles],
    ['web', webFiles],
    ['local folder', localFiles(scratchFolder())],
    ['in-memory', memoryFiles()],
])('%s files', (_, files) => {
    const read = async (...where) => [...(await files.read(...where))];
    afterEach(() => files.remove('p'));

    test('a write makes its folders, replaces a longer file, and honours a view', async () => {
        const path = 'p/q/Größe-写真.stl';
        await files.write(path, new Uint8Array(9));
        expect(await files.write(path, Uint8Array.of(1, 2, 3, 4).subarray(1, 3))).toBe(2);
        expect([await read(path), await files.size(path), await files.list('p/q')]).toEqual([
            [2, 3],
            2,
            ['Größe-写真.stl'],
        ]);
    });

    test('a Buffer is written like any bytes', async () => {
        await files.write('p/f', Buffer.from([1, 2]));
        expect(await read('p/f')).toEqual([1, 2]);
    });

    test('chunks may reuse their memory, and a range stops at the end', async () => {
        const chunk = new Uint8Array(2);
        expect(await files.write('p/f', async (write) => [1, 2, 3].forEach((value) => write(chunk.fill(value))))).toBe(
            6,
        );
        expect(await read('p/f', { offset: 1, length: 2 })).toEqual([1, 2]);
        expect(await read('p/f', { offset: 3, length: 99 })).toEqual([2, 3, 3]);
    });

    test("a writer's own error comes out unchanged", async () => {
        const error = new Error('stop');
        await expect(files.write('p/f', () => Promise.reject(error))).rejects.toBe(error);
    });

    test('what is missing has no size or entries, cannot be read, and can be removed', async () => {
        await files.remove('p/none');
        expect([await files.size('p/none'), await files.list('p/none')]).toEqual([null, []]);
        await expect(files.read('p/none')).rejects.toThrow();
    });

    test('removing a folder spares one whose name starts the same', async () => {
        for (const path of ['p/a/1', 'p/a/b/2', 'p/ab/3', 'p/c']) await files.write(path, Uint8Array.of(1));
        expect((await files.list('p')).sort()).toEqual(['a', 'ab', 'c']);
        await files.remove('p/a');
        await files.remove('p/c');
        expect([await files.list('p'), await files.size('p/a/b/2')]).toEqual([['ab'], null]);
    });

    test('free space is a number of bytes', async () => {
        expect(await files.freeSpace()).toBeGreaterThan(0);
    });
});
