import { randomUUID } from 'node:crypto';

import { createLocks } from '../../src/device/locks';
import { reportHtml } from '../../src/kit/reportHtml';
import { createProjectStore } from '../../src/projects/projectStore';
import { memoryFiles, memoryStorage } from './memory';
import { card, pngOf } from './pictures';

export const newDevice = (parts) => ({
    storage: memoryStorage(),
    files: memoryFiles(),
    pdf: { render: async (pages) => Buffer.from(reportHtml(pages)) },
    newId: randomUUID,
    ...parts,
});

/** Starts the app on what a device holds. Pass `locks` to share them, as browser tabs do. */
export async function launch(device, locks = createLocks()) {
    const store = createProjectStore({ ...device, locks });
    await store.load();
    const projects = () => store.snapshot().projects;
    return { ...store, projects, project: (id) => projects().find((project) => project.id === id) };
}

export const prepared = (picture = card(16, 12), upright = picture) => ({
    picture,
    png: pngOf(picture),
    upright,
    sourceBytes: 1000,
});

/** A launched app with one project, set to the fewest samples. */
export async function oneProject(device = newDevice(), photo = prepared()) {
    const app = await launch(device);
    const id = await app.create(photo, { name: 'First' });
    await app.edit(id, { params: { samples: 128 } });
    const fileOf = async (kind) =>
        Buffer.from(await device.files.read(app.project(id).output.files.find((file) => file.kind === kind).path));
    return { device, app, id, fileOf };
}

export const pathsIn = (device) => [...device.files.entries.keys()].sort();

/** Every file that these projects should have, and no other. */
export const pathsOf = (projects) =>
    projects
        .flatMap(({ id, photo, output }) => [
            `projects/${id}/project.json`,
            ...['working.png', 'gray.raw', 'thumbnail.raw'].map((name) =>
                photo.workingPath.replace('working.png', name),
            ),
            ...output.files.map(({ path }) => path),
        ])
        .sort();
