import AsyncStorage from '@react-native-async-storage/async-storage';
import { selectionAsync } from 'expo-haptics';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import device from '../../src/device';
import { selectionHaptic } from '../../src/device/haptics';
import share from '../../src/device/share';
import { oneProject } from '../support/store';
import { disk } from './mocks/fileSystem';
import { PDF } from './mocks/system';

test('a kit is built under an awkward name, with the PDF that the system printed', async () => {
    const { app, id, fileOf } = await oneProject(device);
    await app.edit(id, { name: '../a[1]|b Größe' });
    await app.build(id);
    expect(disk.outputFiles()).toHaveLength(7);
    expect(String(await fileOf('pdf'))).toBe(PDF);
    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ width: 595, height: 842, textZoom: 100 }));
    expect([disk.filesIn('cache'), disk.openHandles]).toEqual([[], 0]);
});

test.each([
    ['throws', { failsSilently: false }],
    ['truncates silently', { failsSilently: true }],
])('a disk that fills mid-build and %s gives "Not enough space" and no partial file', async (_, behaviour) => {
    const { app, id } = await oneProject(device);
    const fill = (step) => step === 'ZIP' && Object.assign(disk, { room: 500_000, ...behaviour });
    await expect(app.build(id, fill)).rejects.toThrow('Not enough space');
    expect(app.project(id).output).toMatchObject({ state: 'failed', error: 'Not enough space' });
    expect([disk.outputFiles(), disk.openHandles]).toEqual([[], 0]);
});

test.each([
    ['its wording', 'write failed: ENOSPC (No space left on device)', 1e9],
    ['the free space, in any language', 'Die Datei konnte nicht gesichert werden.', 1e6],
])('a full disk is known by %s', async (_, message, reported) => {
    disk.reported = reported;
    AsyncStorage.setItem.mockRejectedValueOnce(new Error(message));
    await expect(device.storage.set('key', 'text')).rejects.toThrow('Not enough space');
});

test('a device that cannot give a haptic tick is no failure', async () => {
    selectionAsync.mockRejectedValueOnce(new Error('No vibrator'));
    await expect(selectionHaptic()).resolves.toBeUndefined();
});

test('unknown free space does not stop a build', async () => {
    const { app, id } = await oneProject(device);
    disk.reported = null;
    await app.build(id);
    expect(app.project(id).output.state).toBe('ready');
});

test.each([
    ['a new value', 'setItem', () => device.storage.set('kept', 'new')],
    ['a new key', 'setItem', () => device.storage.set('fresh', 'new')],
    ['a removal', 'removeItem', () => device.storage.remove('kept')],
])('%s that storage failed to write is not served afterwards', async (_, method, change) => {
    await device.storage.set('kept', 'old');
    const inMemory = AsyncStorage[method].getMockImplementation();
    AsyncStorage[method].mockImplementationOnce(async (...entry) => {
        await inMemory(...entry);
        throw new Error('Failed to write manifest file.');
    });
    await expect(change()).rejects.toThrow('manifest');
    expect([await device.storage.get('kept'), await device.storage.get('fresh')]).toEqual(['old', null]);
});

test("sharing passes an anchor, and the type unless iOS would add it to the file's name, once for a double tap", async () => {
    const mimeType = { android: 'model/stl' }[Platform.OS];
    const options = { mimeType: 'model/stl', point: { x: 5, y: 6 } };
    await Promise.all([share.file('p/a.stl', options), share.file('p/a.stl', options)]);
    expect(shareAsync.mock.calls).toEqual([
        [
            expect.stringMatching(/^file:.*\/documents\/p\/a\.stl$/),
            { mimeType, anchor: { x: 5, y: 6, width: 1, height: 1 } },
        ],
    ]);
});

test('sharing works again after a share, and after one that failed', async () => {
    const options = { mimeType: 'model/stl', point: { x: 5, y: 6 } };
    await share.file('p/a.stl', options);
    shareAsync.mockRejectedValueOnce(new Error('No app takes it'));
    await expect(share.file('p/b.stl', options)).rejects.toThrow('No app takes it');
    await share.file('p/c.stl', options);
    expect(shareAsync.mock.calls.map(([uri]) => uri.slice(-5))).toEqual(['a.stl', 'b.stl', 'c.stl']);
});
