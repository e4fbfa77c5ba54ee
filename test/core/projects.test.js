import { createLocks } from '../../src/device/locks';
import { whyNoFiles } from '../../src/projects/builds';
import { Cancelled, NoSpaceError } from '../../src/utilities/errors';
import { card } from '../support/pictures';
import { readStl } from '../support/stl';
import { launch, newDevice, oneProject, pathsIn, pathsOf, prepared } from '../support/store';

const MISSING = 'The built files have gone missing';

async function readyProject() {
    const project = await oneProject();
    await project.app.build(project.id);
    return project;
}

function expectNoOutput({ app, device, id }, error) {
    expect(app.project(id).output).toEqual({ state: 'none', files: [], error });
    expect(pathsIn(device)).toEqual(pathsOf(app.projects()));
}

describe('output', () => {
    test.each([{ params: { gamma: 1.2 } }, { name: 'Other' }, { notes: 'Other' }])(
        'the edit %j clears it',
        async (changes) => {
            const project = await readyProject();
            await project.app.edit(project.id, changes);
            expectNoOutput(project);
        },
    );

    test('setting fields to the values they have is no edit', async () => {
        const { app, id } = await readyProject();
        const before = app.project(id);
        await app.edit(id, { name: 'First', params: { gamma: 1 } });
        expect(app.project(id)).toEqual(before);
    });

    test('a new photo keeps the width and clears it', async () => {
        const project = await readyProject();
        await project.app.replacePhoto(project.id, prepared(card(10, 30)));
        expect(project.app.project(project.id)).toMatchObject({
            params: { widthMm: 100 },
            photo: { originalHeightPx: 30 },
        });
        expectNoOutput(project);
        await expect(project.app.build(project.id)).rejects.toThrow('Adjust width: height 300 mm out of range');
    });

    test.each([
        ['a missing file', (device, { output }) => device.files.remove(output.files[1].path), MISSING],
        ['a short file', (device, { output }) => device.files.write(output.files[0].path, Uint8Array.of(1)), MISSING],
        [
            'other settings',
            (device, record) => device.storage.set(`project/${record.id}`, JSON.stringify({ ...record, notes: 'x' })),
            undefined,
        ],
    ])('Ready with %s shows as None', async (_, damage, error) => {
        const { app, device, id } = await readyProject();
        await damage(device, app.project(id));
        expectNoOutput({ app: await launch(device), device, id }, error);
    });

    test('a restart and rebuild gives the same bytes, with or without the caches', async () => {
        const { app, device, id, fileOf } = await readyProject();
        const [stl, thumbnail] = [await fileOf('stl'), await app.thumbnail(app.project(id).photo)];
        for (const path of pathsIn(device).filter((each) => each.endsWith('.raw')))
            await device.files.write(path, Uint8Array.of(1));
        const again = await launch(device);
        await again.edit(id, { notes: 'Build it again' });
        await again.build(id);
        expect(stl.equals(await device.files.read(again.project(id).output.files[0].path))).toBe(true);
        expect(await again.thumbnail(again.project(id).photo)).toEqual(thumbnail);
    });
});

describe('a replacement', () => {
    const TUNED = {
        widthMm: 120,
        shape: 'arc30',
        minThkMm: 1.1,
        maxThkMm: 4,
        border: true,
        brightness: 0.5,
        contrast: 2,
        gamma: 3,
        flipH: true,
        invert: true,
        samples: 256,
    };
    const RESET = { ...TUNED, brightness: 0, contrast: 1, gamma: 1 };

    test('resets the tone in the write that names the new photo, and keeps every other setting', async () => {
        const { app, device, id } = await oneProject();
        await app.edit(id, { params: TUNED });
        const set = jest.spyOn(device.storage, 'set');
        await app.replacePhoto(id, prepared(card(30, 20)));
        expect(set.mock.calls.map(([, text]) => JSON.parse(text))).toMatchObject([
            { params: RESET, photo: { widthPx: 30 } },
        ]);
    });

    test('also resets a tone that had failed to save', async () => {
        const { app, device, id } = await oneProject();
        jest.spyOn(device.storage, 'set').mockRejectedValueOnce(new Error('busy'));
        await app.edit(id, { params: TUNED });
        await app.replacePhoto(id, prepared());
        for (const each of [app, await launch(device)]) expect(each.project(id).params).toMatchObject(RESET);
    });

    test('changes nothing if it fails', async () => {
        const { app, device, id } = await oneProject();
        await app.edit(id, { params: TUNED });
        await app.build(id);
        const before = app.project(id);
        jest.spyOn(device.storage, 'set').mockRejectedValueOnce(new Error('busy'));
        await expect(app.replacePhoto(id, prepared())).rejects.toThrow('busy');
        for (const each of [app, await launch(device)]) expect(each.project(id)).toEqual(before);
    });
});

test('building a project whose kit is current touches nothing, whatever then happens', async () => {
    const { app, device, id } = await readyProject();
    const [before, paths] = [app.project(id), pathsIn(device)];
    device.files.capacity = 0;
    const building = app.build(id);
    app.cancelBuild(id);
    await building;
    expect([app.project(id), pathsIn(device)]).toEqual([before, paths]);
});

test('Cancel while the finished kit is being recorded leaves no files', async () => {
    const project = await oneProject();
    const { app, device, id } = project;
    const { set } = device.storage;
    device.storage.set = (key, text) => (text.includes('"ready"') && app.cancelBuild(id), set(key, text));
    await expect(app.build(id)).rejects.toThrow(Cancelled);
    expectNoOutput(project);
});

describe.each(['Mesh', 'STL', 'Coupon', 'PDF', 'ZIP'])('during the %s step', (when) => {
    test.each([
        ['Cancel', (app, id) => app.cancelBuild(id)],
        ['an edit', (app, id) => app.edit(id, { params: { invert: true } })],
        ['a replacement', (app, id) => app.replacePhoto(id, prepared())],
        ['a delete', (app, id) => app.remove(id)],
    ])('%s leaves no Ready and no partial file', async (_, interrupt) => {
        const { app, device, id } = await oneProject();
        let interruption;
        const outcome = await app
            .build(id, (step) => step === when && (interruption = interrupt(app, id)))
            .catch((error) => error);
        await interruption;
        // A replacement may be saved only after so small a build has finished, and then clears it.
        expect(outcome === undefined || outcome instanceof Cancelled).toBe(true);
        expect(app.projects().filter(({ output }) => output.state !== 'none')).toEqual([]);
        expect(pathsIn(device)).toEqual(pathsOf(app.projects()));
    });
});

describe('a full disk', () => {
    test.each([
        ['seen beforehand', { freeSpace: async () => 2_000_000 }],
        ['met while writing', { capacity: 2_000_000, freeSpace: async () => null }],
    ])('%s fails the build, says what it needs and leaves no partial file', async (_, overrides) => {
        const { app, device, id } = await oneProject();
        Object.assign(device.files, overrides);
        await expect(app.build(id)).rejects.toMatchObject({
            message: 'Not enough space',
            detail: expect.stringContaining('about 8 MB'),
        });
        expect((await launch(device)).project(id).output).toEqual({
            state: 'failed',
            error: 'Not enough space',
            files: [],
        });
        expect(pathsIn(device)).toEqual(pathsOf(app.projects()));
    });

    test.each([
        ['to start the build', {}],
        ['to save an edit first', { notes: 'Unsaved' }],
    ])('with no room even %s, the message is for the whole build', async (_, changes) => {
        const { app, device, id } = await oneProject();
        await app.edit(id, { params: { samples: 512 } });
        jest.spyOn(device.storage, 'set').mockRejectedValue(new NoSpaceError());
        await app.edit(id, changes);
        await expect(app.build(id)).rejects.toMatchObject({ detail: expect.stringContaining('about 45 MB') });
    });

    test('is stored as it always was, whatever its message says', async () => {
        const { app, device, id } = await oneProject();
        device.pdf.render = () => Promise.reject(Object.assign(new NoSpaceError(), { message: 'Storage is full' }));
        await expect(app.build(id)).rejects.toThrow(NoSpaceError);
        const project = (await launch(device)).project(id);
        expect(project.output).toEqual({ state: 'failed', files: [], error: 'Not enough space' });
        expect(whyNoFiles(project).detail).toContain('about 8 MB');
    });

    test('Cancel frees the partial files even if the record cannot be written', async () => {
        const { app, device, id } = await oneProject();
        function fillAndCancel(step) {
            if (step !== 'PDF') return;
            jest.spyOn(device.storage, 'set').mockRejectedValue(new Error('full'));
            app.cancelBuild(id);
        }
        await expect(app.build(id, fillAndCancel)).rejects.toThrow(Cancelled);
        expect(pathsIn(device).filter((path) => path.includes('build-'))).toEqual([]);
    });

    test('an edit that cannot be saved, and is then undone, is no longer an error', async () => {
        const { app, device, id } = await oneProject();
        jest.spyOn(device.storage, 'set').mockRejectedValue(new Error('full'));
        await app.edit(id, { params: { flipH: true } });
        await app.edit(id, { params: { flipH: false } });
        expect(app.snapshot().saveErrors[id]).toBeUndefined();
    });

    test('an edit that cannot be saved stays, with its error, blocks Build, and saves later', async () => {
        const { app, device, id } = await oneProject();
        const set = jest.spyOn(device.storage, 'set').mockRejectedValue(new Error('full'));
        await app.edit(id, { notes: 'Keep me' });
        expect([app.project(id).notes, app.snapshot().saveErrors[id].message]).toEqual(['Keep me', 'full']);
        await expect(app.build(id)).rejects.toThrow('full');
        set.mockRestore();
        await app.edit(id, {});
        expect([(await launch(device)).project(id).notes, app.snapshot().saveErrors[id]]).toEqual([
            'Keep me',
            undefined,
        ]);
    });
});

test('Build first saves an edit whose write had failed', async () => {
    const { app, device, id, fileOf } = await oneProject();
    jest.spyOn(device.storage, 'set').mockRejectedValueOnce(new Error('busy'));
    await app.edit(id, { params: { widthMm: 120 } });
    await app.build(id);
    expect([app.project(id).output.state, app.snapshot().saveErrors[id]]).toEqual(['ready', undefined]);
    expect(readStl(await fileOf('stl')).size[0]).toBe(120);
});

test('an edit that is made during the write of another is saved too', async () => {
    const { app, device, id } = await oneProject();
    const { set } = device.storage;
    let second;
    jest.spyOn(device.storage, 'set').mockImplementationOnce((key, text) => {
        second = app.edit(id, { notes: 'For the hall' });
        return set(key, text);
    });
    await app.edit(id, { notes: 'For' });
    await second;
    for (const each of [app, await launch(device)]) expect(each.project(id).notes).toBe('For the hall');
});

test('an edit is announced once, not again when it is saved', async () => {
    const { app, id } = await oneProject();
    await app.duplicate(id);
    const listener = jest.fn();
    app.subscribe(listener);
    await app.edit(id, { params: { gamma: 2 } });
    expect([listener.mock.calls.length, app.project(id).params.gamma]).toEqual([1, 2]);
});

test('a duplicate has its own photo and no output, and outlives its original', async () => {
    const { app, device, id } = await readyProject();
    const copyId = await app.duplicate(id);
    await app.remove(id);
    expect(app.projects()).toMatchObject([{ id: copyId, name: 'First copy', params: { samples: 128 } }]);
    expect(await app.picture(app.project(copyId).photo)).toEqual(card(16, 12));
    expectNoOutput({ app, device, id: copyId });
});

test.each([
    ['deleted', (app, id) => app.remove(id)],
    ['edited', (app, id) => app.edit(id, { name: 'Other', params: { widthMm: 120 } })],
])('a duplicate is of its original as it was, though that is %s before the copy is written', async (_, next) => {
    const { app, id } = await oneProject();
    const [, copyId] = await Promise.all([app.edit(id, { notes: 'Hall' }), app.duplicate(id), next(app, id)]);
    expect(app.project(copyId)).toMatchObject({ name: 'First copy', notes: 'Hall', params: { widthMm: 100 } });
    expect(await app.picture(app.project(copyId).photo)).toEqual(card(16, 12));
});

test('a delete that waits behind a copy keeps the original if that fails, and can then be repeated', async () => {
    const { app, device, id } = await oneProject();
    jest.spyOn(device.files, 'write').mockRejectedValueOnce(new Error('busy'));
    const [, { reason }] = await Promise.allSettled([app.duplicate(id), app.remove(id)]);
    expect([reason?.message, app.projects()]).toMatchObject(['The project was not deleted', [{ id }]]);
    await app.remove(id);
    expect(app.projects()).toEqual([]);
});

test("a failed duplicate's notice goes with a retry that works", async () => {
    const { app, device, id } = await oneProject();
    jest.spyOn(device.files, 'write').mockRejectedValueOnce(new Error('busy'));
    await expect(app.duplicate(id)).rejects.toThrow('busy');
    expect(app.snapshot().duplicateFailure).toMatchObject({ name: 'First' });
    await app.duplicate(id);
    expect(app.snapshot().duplicateFailure).toBeUndefined();
});

test('the error of a failed save goes with its project', async () => {
    const { app, device, id } = await oneProject();
    jest.spyOn(device.storage, 'set').mockRejectedValueOnce(new Error('busy'));
    await app.edit(id, { notes: 'Unsaved' });
    await app.remove(id);
    expect(app.snapshot().saveErrors[id]).toBeUndefined();
});

test('a save that is rejected with no error is still shown as failed', async () => {
    const { app, device, id } = await oneProject();
    jest.spyOn(device.storage, 'set').mockRejectedValueOnce(null);
    await app.edit(id, { notes: 'Unsaved' });
    expect(app.snapshot().saveErrors[id]).toBeInstanceOf(Error);
});

test('a duplicate asked for during a replacement has the new photo without the old tone', async () => {
    const { app, id } = await oneProject();
    await app.edit(id, { params: { widthMm: 120, gamma: 2 } });
    const [, copyId] = await Promise.all([app.replacePhoto(id, prepared(card(12, 16))), app.duplicate(id)]);
    expect(await app.picture(app.project(copyId).photo)).toEqual(card(12, 16));
    expect(app.project(copyId).params).toMatchObject({ widthMm: 120, gamma: 1 });
});

test('a duplicate carries the notes and every setting, also those that had failed to save', async () => {
    const { app, device, id } = await oneProject();
    jest.spyOn(device.storage, 'set').mockRejectedValueOnce(new Error('busy'));
    await app.edit(id, { notes: 'For the hall', params: { shape: 'arc60', gamma: 2 } });
    const { notes, params } = app.project(id);
    expect(app.project(await app.duplicate(id))).toMatchObject({ notes, params });
});

test.each([
    ['Lake', ['Lake copy', 'Lake copy 2', 'Lake copy 3']],
    ['W'.repeat(60), [`${'W'.repeat(55)} copy`, `${'W'.repeat(53)} copy 2`, `${'W'.repeat(53)} copy 3`]],
])('copies of %s, and of a copy, can be told apart', async (name, expected) => {
    const { app, id } = await oneProject();
    await app.edit(id, { name });
    const first = await app.duplicate(id);
    const ids = [first, await app.duplicate(id), await app.duplicate(first)];
    expect(ids.map((each) => app.project(each).name)).toEqual(expected);
});

test.each([
    ['Lake', ['Lake', 'Lake 2', 'Lake 3']],
    ['W'.repeat(70), ['W'.repeat(60), `${'W'.repeat(58)} 2`, `${'W'.repeat(58)} 3`]],
])('a photo called %s that is imported again can be told apart', async (name, expected) => {
    const app = await launch(newDevice());
    const ids = await Promise.all(expected.map(() => app.create(prepared(), { name })));
    expect(ids.map((id) => app.project(id).name)).toEqual(expected);
});

test('the list has the project that was changed last on top, also after a relaunch', async () => {
    const later = () => jest.setSystemTime(Date.now() + 1000);
    jest.useFakeTimers({ doNotFake: ['setTimeout'] });
    const { app, device, id } = await oneProject();
    for (const name of ['Second', 'Third']) {
        later();
        await app.create(prepared(), { name });
    }
    later();
    await app.edit(id, { notes: 'Changed' });
    jest.useRealTimers();
    for (const each of [app, await launch(device)]) {
        expect(each.projects().map(({ name }) => name)).toEqual(['First', 'Third', 'Second']);
    }
});

test('a new photo gives its project a new date', async () => {
    jest.useFakeTimers({ doNotFake: ['setTimeout'], now: new Date('2027-01-01') });
    const { app, id } = await oneProject();
    jest.setSystemTime(new Date('2027-02-03'));
    await app.replacePhoto(id, prepared());
    jest.useRealTimers();
    expect(app.project(id)).toMatchObject({
        createdAt: expect.stringMatching(/^2027-01-01/),
        updatedAt: expect.stringMatching(/^2027-02-03/),
    });
});

test.each([
    ['Trip\n  2024 ', 'Trip 2024'],
    ['x'.repeat(80), 'x'.repeat(60)],
    [' ', 'Lithophane'],
])('a photo called %j makes the project %j', async (name, expected) => {
    const app = await launch(newDevice());
    const id = await app.create(prepared(), { name });
    expect(app.project(id).name).toBe(expected);
});

test("a thumbnail has its photo's shape, and an example with a new photo is the user's own", async () => {
    const app = await launch(newDevice());
    const id = await app.create(prepared(), { name: 'Example', isExample: true });
    await app.replacePhoto(id, prepared(card(30, 60)));
    const { photo, isExample } = app.project(id);
    expect([await app.thumbnail(photo), isExample]).toMatchObject([{ width: 80, height: 160 }, false]);
});

test('no rush of additions makes a thirteenth project', async () => {
    const { app, device, id } = await oneProject();
    const additions = Array.from({ length: 16 }, (_, i) =>
        i % 2 ? app.duplicate(id) : app.create(prepared(), { name: 'More' }),
    );
    const refused = (await Promise.allSettled(additions)).filter(
        ({ reason }) => reason?.message === 'Limit of 12 projects reached',
    );
    expect([app.projects().length, refused.length, JSON.parse(await device.storage.get('projects')).length]).toEqual([
        12, 5, 12,
    ]);
    expect(pathsIn(device)).toEqual(pathsOf(app.projects()));
});

test("a second tab leaves the first one's build running, and its edit then stops that build from being Ready", async () => {
    const [device, locks] = [newDevice(), createLocks()];
    const first = await launch(device, locks);
    const id = await first.create(prepared(), { name: 'Shared' });
    const { render } = device.pdf;
    device.pdf.render = (pages) => launch(device, locks).then(() => render(pages));
    await first.build(id);
    expect(first.project(id).output.state).toBe('ready');

    await first.edit(id, { notes: 'Build it again' });
    device.pdf.render = async (pages) =>
        (await launch(device, locks)).edit(id, { notes: 'Changed' }).then(() => render(pages));
    await expect(first.build(id)).rejects.toThrow(Cancelled);
    expectNoOutput({ app: first, device, id });
});
