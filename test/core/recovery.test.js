import { projectCount } from '../../src/projects/limit';
import { card } from '../support/pictures';
import { launch, oneProject, pathsIn, pathsOf } from '../support/store';

async function twoProjects() {
    const { app, device, id } = await oneProject();
    await app.duplicate(id);
    const byId = (projects) => [...projects].sort((a, b) => a.id.localeCompare(b.id));
    return {
        device,
        id,
        key: `project/${id}`,
        copy: `projects/${id}/project.json`,
        before: byId(app.projects()),
        byId,
    };
}

test.each([
    ['a lost record', ({ device, key }) => device.storage.remove(key)],
    ['a record that is not JSON', ({ device, key }) => device.storage.set(key, '{"version":1,')],
    [
        'a record with wrong fields',
        ({ device, key, id }) => device.storage.set(key, JSON.stringify({ version: 1, id, photo: 5 })),
    ],
    ['a store that wiped itself', ({ device }) => device.storage.entries.clear()],
    ['a corrupt copy', ({ device, copy }) => device.files.write(copy, Uint8Array.of(0xff))],
])('%s loses nothing', async (_, damage) => {
    const state = await twoProjects();
    const { device, before, byId } = state;
    await damage(state);
    expect(byId((await launch(device)).projects())).toEqual(before);
    expect(pathsIn(device)).toEqual(pathsOf(before));
    expect(JSON.parse(await device.storage.get('projects'))).toEqual(before.map(({ id }) => id));
});

test('the index is only ever written: a launch and a delete each leave it naming the records', async () => {
    const { device, id, before } = await twoProjects();
    const index = async () => JSON.parse(await device.storage.get('projects'));
    await device.storage.set('projects', '["gone"');
    const get = jest.spyOn(device.storage, 'get');
    const app = await launch(device);
    expect(get).not.toHaveBeenCalledWith('projects');
    expect(await index()).toEqual(before.map((project) => project.id));
    await app.remove(id);
    expect(await index()).toEqual(before.map((project) => project.id).filter((other) => other !== id));
});

test('with the record and its copy both corrupt, the photo comes back as a project', async () => {
    const { device, id, key, copy } = await twoProjects();
    await device.storage.set(key, 'x');
    await device.files.remove(copy);
    const app = await launch(device);
    expect([app.projects().length, app.project(id).name]).toEqual([2, 'Recovered project']);
    expect(await app.picture(app.project(id).photo)).toEqual(card(16, 12));
});

test('a record from a newer release is counted and left untouched, until it is deleted', async () => {
    const { device, key, id } = await twoProjects();
    const paths = pathsIn(device);
    await device.storage.set(key, '{"version":99}');
    const app = await launch(device);
    expect([app.projects().length, projectCount(app.snapshot()), app.snapshot().unreadableIds]).toEqual([1, 2, [id]]);
    expect([pathsIn(device), await device.storage.get(key)]).toEqual([paths, '{"version":99}']);
    await app.remove(id);
    expect([app.snapshot().unreadableIds, pathsIn(device)]).toEqual([[], pathsOf(app.projects())]);
});

test.each(['keys', 'get'])('nothing is swept while storage.%s fails', async (method) => {
    const { device, copy } = await twoProjects();
    await device.files.remove(copy);
    const paths = pathsIn(device);
    device.storage[method] = () => Promise.reject(new Error('unreadable'));
    const app = await launch(device).catch(() => null);
    expect(app?.projects() ?? []).toEqual([]);
    expect(pathsIn(device)).toEqual(paths);
});
