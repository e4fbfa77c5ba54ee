import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import device from '../../src/device';
import { oneProject } from '../support/store';
import { button, launchAt, savedRecord, shown, tap } from './app';
import { Directory, disk, File } from './mocks/fileSystem';
import { pickerCancelled } from './mocks/provider';

const ENDINGS = ['-adjusted.png', '-coupon.stl', '-notes.txt', '-report.pdf', '-settings.json', '.stl'];
const kitIn = (folder, stem = 'First') => ENDINGS.map((ending) => `Documents/${folder}/${stem}${ending}`);

async function openFiles(name = 'First') {
    const project = await oneProject(device);
    await project.app.edit(project.id, { name });
    await project.app.build(project.id);
    disk.plant('stick/Documents/Mine.txt', 'mine');
    await launchAt(390, 844);
    await tap(`Open ${name}`, 'Files');
    return project;
}

/** Runs `event` just before the copy of the file with this ending. */
function beforeCopyOf(ending, event) {
    const { copy } = File.prototype;
    jest.spyOn(File.prototype, 'copy').mockImplementation(async function (target) {
        if (this.name.endsWith(ending)) await event();
        return copy.call(this, target);
    });
}

afterEach(() => File.prototype.copy.mockRestore?.());

if (Platform.OS === 'ios') {
    test('iOS, whose share sheet saves files, has no Save to folder', async () => {
        await openFiles();
        await button('Share ZIP');
        expect(screen.queryByRole('button', { name: 'Save to folder' })).toBeNull();
    });
} else {
    test('the six files are copied into a new folder, under a name in any script, while the page says so', async () => {
        const { fileOf } = await openFiles('Größe 写真/1');
        let goOn;
        beforeCopyOf('.pdf', () => new Promise((resolve) => (goOn = resolve)));
        await tap('Save to folder');
        expect(screen.getByLabelText('Saving the files')).toBeOnTheScreen();
        expect(await button('Close')).toBeDisabled();
        await act(async () => goOn());
        expect(await shown(/in the new folder “Documents\/Größe-写真-1”/)).toBeOnTheScreen();
        expect(disk.filesIn('stick')).toEqual([...kitIn('Größe-写真-1', 'Größe-写真-1'), 'Documents/Mine.txt']);
        const copy = disk.read(`file://${disk.root}/stick/Documents/Größe-写真-1/Größe-写真-1.stl`);
        expect(copy.equals(await fileOf('stl'))).toBe(true);
    });

    test('saving twice gives two folders', async () => {
        await openFiles();
        await tap('Save to folder', 'Close', 'Save to folder');
        expect(await shown(/“Documents\/First \(1\)”/)).toBeOnTheScreen();
        expect(disk.filesIn('stick')).toEqual([...kitIn('First (1)'), ...kitIn('First'), 'Documents/Mine.txt']);
    });

    test('a folder in use that a provider hands back as new is left alone', async () => {
        await openFiles();
        disk.plant('stick/Documents/First/First.stl', 'older');
        disk.providerReusesFolders = true;
        await tap('Save to folder');
        expect(await shown(/^Nothing was saved/)).toBeOnTheScreen();
        expect(disk.filesIn('stick')).toEqual(['Documents/First/First.stl', 'Documents/Mine.txt']);
    });

    test('cancelling the picker is no error', async () => {
        await openFiles();
        Directory.pickDirectoryAsync.mockRejectedValueOnce(pickerCancelled());
        await tap('Save to folder');
        expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
        expect(await button('Save to folder')).toBeEnabled();
    });

    test('a full disk says so, and keeps nothing of the kit', async () => {
        const { id } = await openFiles();
        disk.stickRoom = 500_000;
        await tap('Save to folder');
        expect(await shown('Not enough space')).toBeOnTheScreen();
        expect(disk.filesIn('stick')).toEqual(['Documents/Mine.txt']);
        expect((await savedRecord(id)).output.state).toBe('ready');
    });

    test('a disk that is pulled out, and so cannot be tidied, has its folder named as incomplete', async () => {
        await openFiles();
        beforeCopyOf('.pdf', () => (disk.isStickOut = true));
        await tap('Save to folder');
        expect(await shown(/“Documents\/First” is incomplete.*disk is still there/)).toBeOnTheScreen();
    });

    test('a kit that has gone missing says so, and leaves no folder', async () => {
        const { app, id } = await openFiles();
        await device.files.remove(app.project(id).output.files[2].path);
        await tap('Save to folder');
        expect(await shown('The built files have gone missing')).toBeOnTheScreen();
        expect(disk.filesIn('stick')).toEqual(['Documents/Mine.txt']);
    });
}
