// test/stored holds what released versions wrote. Never change or regenerate it: every later release must open it.
// Its kit files are short stand-ins, of the sizes that its record states.
import fs from 'node:fs';
import path from 'node:path';

import { localFiles, scratchFolder } from '../support/localFolder';
import { memoryStorage } from '../support/memory';
import { card } from '../support/pictures';
import { frontOf, readStl, shellFaults } from '../support/stl';
import { launch, newDevice } from '../support/store';

const folder = scratchFolder();
const stored = path.join(__dirname, '../stored/format-1');

test.each([
    ['its record', JSON.parse(fs.readFileSync(`${stored}/storage.json`))],
    ['its folder alone', {}],
])('a format 1 project opens whole from %s, and builds', async (_, entries) => {
    fs.cpSync(`${stored}/documents`, folder, { recursive: true });
    const files = localFiles(folder);
    const app = await launch(newDevice({ files, storage: memoryStorage(new Map(Object.entries(entries))) }));
    const [{ id, photo }] = app.projects();
    expect(app.projects()).toMatchObject([
        {
            name: 'Größe 写真',
            notes: 'First line\nSecond line',
            isExample: false,
            photo: { widthPx: 16, heightPx: 12, originalWidthPx: 4000, originalHeightPx: 3000 },
            params: {
                widthMm: 120.5,
                shape: 'arc60',
                minThkMm: 0.7,
                maxThkMm: 3.2,
                border: true,
                brightness: -0.1,
                contrast: 1.5,
                gamma: 1.3,
                flipH: true,
                invert: false,
                samples: 128,
            },
            output: { state: 'ready' },
        },
    ]);
    expect(await app.picture(photo)).toEqual(card(16, 12));

    await app.edit(id, { notes: 'Build it again' });
    await app.build(id);
    const stl = readStl(await files.read(app.project(id).output.files[0].path));
    expect([shellFaults(stl), stl.size[1]]).toEqual([[], 90.375]);
    expect(frontOf(stl, 120.5, 60).at(0.9, 0.1)).toBeCloseTo(3.2, 3);
});
