import v8 from 'node:v8';
import vm from 'node:vm';
import { crc32 } from 'node:zlib';

import { unzipSync } from 'fflate';

import { kitFileName } from '../../src/kit/fileNames';
import { GUIDANCE } from '../../src/kit/guidance';
import { pngChunks } from '../../src/photo/chunks';
import { graysOf } from '../support/colour';
import { localFiles, scratchFolder } from '../support/localFolder';
import { card, draw } from '../support/pictures';
import { readStl } from '../support/stl';
import { newDevice, oneProject, prepared } from '../support/store';

const folder = scratchFolder();

async function built(changes, photo) {
    const project = await oneProject(undefined, photo);
    await project.app.edit(project.id, changes);
    const steps = [];
    await project.app.build(project.id, (step) => steps.push(step));
    return { ...project, steps };
}

test('the ZIP holds the six files, stored, with true checksums and UTF-8 names', async () => {
    const { app, id, fileOf, steps } = await built({ name: 'Größe 写真' });
    const zip = await fileOf('zip');
    const methods = [];
    const entries = unzipSync(zip, { filter: ({ compression }) => methods.push(compression) });
    const suffixes = ['.stl', '-coupon.stl', '-report.pdf', '-adjusted.png', '-settings.json', '-notes.txt'];
    expect(steps).toEqual(['Mesh', 'STL', 'Coupon', 'PDF', 'ZIP']);
    expect(Object.keys(entries)).toEqual(suffixes.map((suffix) => `Größe-写真${suffix}`));
    expect(methods).toEqual(Array(6).fill(0));

    let at = zip.readUInt32LE(zip.length - 6);
    for (const { kind, bytes } of app.project(id).output.files.slice(0, 6)) {
        const [file, name] = [await fileOf(kind), kitFileName('Größe 写真', kind)];
        expect([file.length, file.equals(entries[name])]).toEqual([bytes, true]);
        const directory = { system: zip[at + 5], isUtf8: Boolean(zip[at + 9] & 8), crc: zip.readUInt32LE(at + 16) };
        expect(directory).toEqual({ system: 3, isUtf8: true, crc: crc32(file) });
        at += 46 + Buffer.byteLength(name);
    }
});

test('a reader that streams the ZIP finds each size and checksum before the data, and nothing after it', async () => {
    const { app, id, fileOf } = await built({ name: 'Größe 写真' });
    const zip = await fileOf('zip');
    let at = 0;
    for (const { kind, bytes } of app.project(id).output.files.slice(0, 6)) {
        const [signature, checksum, stored, full] = [0, 14, 18, 22].map((offset) => zip.readUInt32LE(at + offset));
        expect({ signature, hasDescriptor: zip[at + 6] & 8, checksum, stored, full }).toEqual({
            signature: 0x04034b50,
            hasDescriptor: 0,
            checksum: crc32(await fileOf(kind)),
            stored: bytes,
            full: bytes,
        });
        at += 30 + zip.readUInt16LE(at + 26) + zip.readUInt16LE(at + 28) + bytes;
    }
    expect(zip.readUInt32LE(at)).toBe(0x02014b50);
});

test('the PNG is the adjusted photo in 8-bit gray, with no metadata', async () => {
    const { fileOf } = await built(
        { params: { flipH: true, invert: true, brightness: 0.2 } },
        prepared(draw(3, 2, (x) => 100 * Math.floor(x))),
    );
    const png = await fileOf('png');
    expect(graysOf(png)).toEqual([4, 104, 204, 4, 104, 204]);
    expect([...pngChunks(png).keys()]).toEqual(['IHDR', 'IDAT', 'IEND']);
    expect([png[24], png[25]]).toEqual([8, 0]);
});

test('the STL, report, settings and notes agree on a size taken from the original', async () => {
    const photo = prepared(card(137, 205), { width: 4000, height: 6000 });
    const { fileOf } = await built({ notes: 'White PLA', params: { widthMm: 160, shape: 'arc60' } }, photo);
    const stl = readStl(await fileOf('stl'));
    const { mesh } = JSON.parse(await fileOf('json'));
    const [report, notes] = [String(await fileOf('pdf')), String(await fileOf('notes'))];
    expect(stl.size[1]).toBe(240);
    expect(mesh).toMatchObject({ widthMm: 160, heightMm: 240, gridW: 85, gridH: 128, triangles: stl.triangles.length });
    expect(mesh.bbox.x).toBeCloseTo(stl.size[0], 3);
    expect(report).toContain('<td>Height</td><td>240 mm</td>');
    for (const text of [
        'Developed width: 160 mm',
        'Height: 240 mm',
        'White PLA',
        ...GUIDANCE.flatMap(({ paragraphs }) => paragraphs),
    ]) {
        expect(notes).toContain(text);
    }
});

test.each([
    ['../x', 'x'],
    ['<script>', 'script'],
    ['a[1]|b', 'a-1-b'],
    ['Gro\u0308ße 写真 #1 (100%)', 'Größe-写真-1-100'],
    ['हिन्दी', 'हिन्दी'],
    ['IMG_0042', 'IMG_0042'],
    ['❤️🌄', 'lithophane'],
    ['CON', 'CON-lithophane'],
])('the name %j makes the file %s.stl', (name, stem) => {
    expect(kitFileName(name, 'stl')).toBe(`${stem}.stl`);
});

test('the longest file name fits a file system', () => {
    expect(Buffer.byteLength(kitFileName('𠮷'.repeat(60), 'json'))).toBeLessThanOrEqual(255);
});

test("the user's text stays text", async () => {
    const name = '<script>alert("x")</script> & 🌄';
    const { fileOf } = await built({ name, notes: '</p>\n$& `x`' });
    expect(String(await fileOf('pdf'))).toContain('&lt;script&gt;alert(&quot;x&quot;)&lt;/script&gt; &amp; 🌄');
    expect(String(await fileOf('notes'))).toContain('</p>\n$& `x`');
    expect(JSON.parse(await fileOf('json')).name).toBe(name);
});

test('the largest build holds under 64 MB of buffers', async () => {
    v8.setFlagsFromString('--expose-gc');
    const collect = vm.runInNewContext('gc');
    const held = () => {
        // The second collection waits for the first one's buffers to be freed.
        collect();
        collect();
        return process.memoryUsage().arrayBuffers;
    };
    const disk = localFiles(folder);
    const samples = [];
    const write = (path, content) => disk.write(path, content).finally(() => samples.push(held()));
    const { app, id } = await oneProject(newDevice({ files: { ...disk, write } }), prepared(card(2048, 2048)));
    await app.edit(id, { params: { samples: 512 } });
    const before = held();
    samples.length = 0;
    await app.build(id);
    expect(app.project(id).output.files[0].bytes).toBeGreaterThan(26e6);
    // Less than the STL's own size, so the file is never in memory whole.
    expect(Math.max(...samples) - before).toBeLessThan(26e6);
});
