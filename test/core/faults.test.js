// Breaks each operation at every one of its storage and file calls, in turn.
import { graysOf } from '../support/colour';
import { memoryFiles, memoryStorage } from '../support/memory';
import { card } from '../support/pictures';
import { launch, newDevice, oneProject, pathsIn, pathsOf, prepared } from '../support/store';

const OPERATIONS = {
    import: (app) => app.create(prepared(card(9, 9)), { name: 'New' }),
    async edit(app, id) {
        await app.edit(id, { name: 'Edited', params: { gamma: 2 } });
        if (app.snapshot().saveErrors[id]) throw app.snapshot().saveErrors[id];
    },
    build: (app, id) => app.build(id),
    duplicate: (app, id) => app.duplicate(id),
    replace: (app, id) => app.replacePhoto(id, prepared(card(12, 16))),
    delete: (app, id) => app.remove(id),
};

const cloneOf = ({ storage, files }) =>
    newDevice({ storage: memoryStorage(new Map(storage.entries)), files: memoryFiles(new Map(files.entries)) });

/** After `arm`, call number `at` fails, a write halfway through. After a kill, no later call has any effect either. */
function withFault(device, at, kill) {
    let calls = -Infinity;
    const wrap = (adapter) =>
        Object.fromEntries(
            Object.entries(adapter).map(([method, call]) => [
                method,
                async (path, ...rest) => {
                    const number = calls++;
                    if (number === at && method === 'write') await call(path, Uint8Array.of(1, 2, 3));
                    if (number === at || (kill && number > at)) throw new Error('Injected');
                    return call(path, ...rest);
                },
            ]),
        );
    return {
        ...device,
        storage: wrap(device.storage),
        files: wrap(device.files),
        arm: () => (calls = 0),
        wasHit: () => calls > at,
    };
}

/** What the user has after a relaunch, read from the files themselves. */
async function stateOf(device) {
    const app = await launch(device);
    const projects = app.projects().sort((a, b) => a.name.localeCompare(b.name));
    expect(pathsIn(device)).toEqual(pathsOf(projects));
    const states = [];
    for (const { id, name, params, photo, output } of projects) {
        const grays = graysOf(await device.files.read(photo.workingPath));
        expect([...(await app.picture(photo)).data]).toEqual(grays);
        expect(String(Buffer.from(await device.files.read(`projects/${id}/project.json`)))).toBe(
            await device.storage.get(`project/${id}`),
        );
        expect(output.state).not.toBe('building');
        states.push({
            name,
            params,
            grays,
            size: [photo.widthPx, photo.heightPx],
            kit: output.files.map(({ kind }) => kind),
        });
    }
    return states;
}

describe.each([
    ['a failure', false],
    ['a kill', true],
])('%s at any call', (_, kill) => {
    test.each(Object.keys(OPERATIONS))(
        'of %s leaves each project whole, old or new, and no stray file',
        async (name) => {
            const { app, device: start, id } = await oneProject();
            await app.create(prepared(), { name: 'Bystander' });
            if (name !== 'build') await app.build(id);
            const before = await stateOf(cloneOf(start));
            const clean = cloneOf(start);
            await OPERATIONS[name](await launch(clean), id);
            const after = await stateOf(clean);
            expect(after).not.toEqual(before);

            for (let at = 0; ; at++) {
                const device = cloneOf(start);
                const faulty = withFault(device, at, kill);
                const running = await launch(faulty);
                faulty.arm();
                const succeeded = await OPERATIONS[name](running, id).then(
                    () => true,
                    () => false,
                );
                // Whatever the user was told is what was stored.
                expect({ at, state: await stateOf(device) }).toEqual({ at, state: succeeded ? after : before });
                if (!faulty.wasHit()) break;
            }
        },
    );
});
