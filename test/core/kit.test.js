import v8 from 'node:v8';
import vm from 'node:vm';
import { crc32 } from 'node:zlib';

import { unzipSync } from 'fflate';

import { kitFileName } from '../../src/kit/fileNames';
import { GUIDANCE, READING_THE_COUPON } from '../../src/kit/guidance';
import { pngChunks } from '../../src/photo/chunks';
import { NUMBER_PARSERS } from '../../src/projects/fieldParsers';
import { graysOf } from '../support/colour';
import { localFiles, scratchFolder } from '../support/localFolder';
import { card, draw } from '../support/pictures';
import { readStl } from '../support/stl';
import { newDevice, oneProject, prepared } from '../support/store';

const textsIn = (html) => Array.from(String(html).matchAll(/<text[^>]*>([^<]*)/g), ([, text]) => text);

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
    expect(textsIn(report).join('|')).toContain('Developed width|160 mm|Height|240 mm');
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
    [{ flipH: true }, ['Flipped|Yes', 'Inverted|No', 'Border|None']],
    [{ invert: true, border: true }, ['Flipped|No', 'Inverted|Yes', 'Border|2 mm at maximum thickness']],
    [
        { brightness: -0.1, contrast: 1.2, gamma: 1.3, minThkMm: 1, maxThkMm: 4, shape: 'arc90' },
        [
            'Tone|Brightness -0.1, contrast 1.2, gamma 1.3',
            'Thickness|1–4 mm, light to dark',
            'Shape|90° arc, back radius 63.66 mm',
        ],
    ],
    [{ widthMm: 133 }, ['Height|99.75 mm', 'Bounding box|133 × 99.75 × 3 mm', 'Sample spacing|1.047 mm']],
])('with %j, the report and the notes say %j', async (params, rows) => {
    const { fileOf } = await built({ params });
    for (const row of rows) {
        expect(textsIn(await fileOf('pdf')).join('|')).toContain(row);
        expect(String(await fileOf('notes'))).toContain(row.replace('|', ': '));
    }
});

test.each([
    [false, 'by the picture'],
    [true, 'inside the border'],
])('with Border %s, the thickness used is that of a pale picture, %s', async (border, words) => {
    const { fileOf } = await built({ params: { border } }, prepared(draw(16, 12, (x) => (x < 8 ? 153 : 204))));
    expect(textsIn(await fileOf('pdf')).join('|')).toContain(`Thickness used|1.24–1.68 mm ${words}|`);
    expect(String(await fileOf('notes'))).toContain(`Thickness used: 1.24–1.68 mm ${words}\n`);
});

test("the Editor takes each thickness in the coupon's table as it is written", async () => {
    const { fileOf } = await built({ params: { minThkMm: 0.75, maxThkMm: 3.2 } });
    const cells = textsIn(await fileOf('pdf'));
    for (let step = 0; step <= 20; step++) {
        const text = cells[cells.indexOf(`${5 * step}–${5 * step + 5}`) + 1];
        expect(Math.abs(text - (0.75 + 0.1225 * step))).toBeLessThan(0.00501);
        if (text <= 1.6) expect(NUMBER_PARSERS.minThkMm(text)).toEqual({ value: Number(text) });
        if (text >= 2) expect(NUMBER_PARSERS.maxThkMm(text)).toEqual({ value: Number(text) });
    }
});

test("the guidance gives the Editor's limits, and the coupon's time as a slicer estimates it", async () => {
    const notes = String(await (await built({})).fileOf('notes'));
    expect(notes).toContain('raise it (up to 5 mm)');
    expect(notes).toContain('a Minimum of at most 1.6 mm and a Maximum of at least 2 mm');
    expect(notes).toContain('At 0.2 mm layers it prints in about 20 minutes to an hour');
});

test("the coupon, its table and the settings all have the project's thicknesses", async () => {
    const { fileOf } = await built({ params: { minThkMm: 1, maxThkMm: 4 } });
    const table = textsIn(await fileOf('pdf')).join('|');
    const { couponThicknessMm, params } = JSON.parse(await fileOf('json'));
    expect([readStl(await fileOf('coupon')).size, params.maxThkMm]).toEqual([[105, 20, 4], 4]);
    expect(table).toContain('105 × 20 × 4 mm');
    for (let step = 0; step <= 20; step++) {
        const thickness = (100 + 15 * step) / 100;
        expect(table).toContain(`|${step}|${5 * step}–${5 * step + 5}|${thickness}|`);
        expect(couponThicknessMm[step]).toBe(thickness);
    }
});

test("the report's section plot shows the thickness across the picture, against its axis", async () => {
    const { fileOf } = await built({}, prepared(draw(300, 200, (x) => (x < 100 ? 0 : x < 200 ? 255 : 127.5))));
    const report = String(await fileOf('pdf'));
    const points = /<polygon points="([^"]*)/
        .exec(report)[1]
        .split(' ')
        .map((point) => point.split(',').map(Number));
    const zero = points[0][1];
    const gridLines = Array.from(report.matchAll(/<line x1="32.4" y1="([\d.]+)"[^>]*#DDDDDD/g), ([, y]) => Number(y));
    const mmAt = (share) => (zero - points[Math.round(share * points.length)][1]) / (gridLines[0] - gridLines[1]);
    expect([0.2, 0.5, 0.8].map((share) => mmAt(share).toFixed(1))).toEqual(['3.0', '0.8', '1.9']);
    const [, tickX] = /<text x="([\d.]+)"[^>]*>50</.exec(report);
    expect(Number(tickX)).toBeCloseTo((points[0][0] + points.at(-1)[0]) / 2, 0);
    expect(points.map(([x]) => x)).toEqual(points.map(([x]) => x).sort((a, b) => a - b));
});

test('the notes and settings name their project and build, and the report has all of the coupon guidance', async () => {
    const { app, id, fileOf } = await built({ name: 'Lake' });
    expect(String(await fileOf('notes'))).toMatch(/^Print notes: Lake\n/);
    expect(JSON.parse(await fileOf('json')).builtAt).toBe(app.project(id).output.builtAt);
    const report = textsIn(await fileOf('pdf'))
        .join(' ')
        .replaceAll('&#39;', "'");
    expect(report).toContain(READING_THE_COUPON.paragraphs.join(' '));
});

test("each cell of the coupon's table has a place of its own, clear of the one before", async () => {
    const { fileOf } = await built({ params: { minThkMm: 0.83 } });
    const cells = Array.from(String(await fileOf('pdf')).matchAll(/<text x="([\d.]+)" y="([\d.]+)"[^>]*>([^<]*)/g));
    const lastRowY = cells.find(([, , , text]) => text === '100–105')[2];
    const table = cells.slice(cells.findIndex(([, , , text]) => text === 'Step'));
    const row = table.filter(([, , y]) => y === lastRowY).map(([, x, , text]) => ({ x: Number(x), text }));
    // No figure of Helvetica is wider than this, at the table's size.
    const gaps = row.slice(1).map(({ x }, i) => x - row[i].x - 8.35 * row[i].text.length);
    expect([gaps.length, Math.min(...gaps) > 10]).toEqual([8, true]);
});

test.each([
    ['notes', String],
    ['pdf', (report) => textsIn(report).join(' ')],
])('the %s can be followed in order, with nothing to set after the last Build', async (kind, textOf) => {
    const text = textOf(await (await built({})).fileOf(kind));
    const order = [
        'The coupon is a test strip',
        'later projects',
        'For Maximum thickness',
        'print the new coupon',
        'For Minimum thickness',
        'only the last coupon',
        'Z column on page 2',
        'until you change a thickness',
        'Only then type both',
        'turn on Border',
        'Turn on Flip',
        'Then Build',
    ];
    expect(text).toMatch(new RegExp(order.join('[^]*')));
    expect(text.split('Then Build')[1]).not.toMatch(/turn on|\btype\b|build/i);
});

test('as the guidance says, the coupon and its table change only with a thickness', async () => {
    async function couponWith(params) {
        const { fileOf } = await built({ params });
        return [await fileOf('coupon'), String(await fileOf('pdf')).split('<section>')[2]];
    }
    const first = await couponWith({});
    expect(await couponWith({ gamma: 2, widthMm: 80, shape: 'arc30', border: true, invert: true })).toEqual(first);
    expect(await couponWith({ minThkMm: 1 })).not.toEqual(first);
});

test("each slicer's settings have a line each, under its name", async () => {
    const blocks = String(await (await built({})).fileOf('notes')).split('\n\n');
    for (const [slicer, walls] of [
        ['PrusaSlicer', 'Perimeters: 10'],
        ['OrcaSlicer and Bambu Studio', 'Wall loops: 10'],
        ['Cura', 'Wall Line Count: 10'],
    ]) {
        const [, , ...lines] = blocks.find((block) => block.startsWith(`${slicer}\n`)).split('\n');
        expect(lines).toContain(walls);
        for (const line of lines) expect(line).toMatch(/^[^:;]+: [^:;]+$/);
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

test('the largest build never holds as much as its STL in memory', async () => {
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
    let chunks = 0;
    // Also while a file is being written, which is when a buffered STL would be held.
    const sampling = (write) => (chunk) => {
        if (chunks++ % 8 === 0) samples.push(held());
        write(chunk);
    };
    const write = (path, content) =>
        disk.write(path, typeof content === 'function' ? (sink) => content(sampling(sink)) : content);
    const { app, id } = await oneProject(newDevice({ files: { ...disk, write } }), prepared(card(2048, 2048)));
    await app.edit(id, { params: { samples: 512 } });
    const before = held();
    samples.length = 0;
    await app.build(id);
    expect(app.project(id).output.files[0].bytes).toBeGreaterThan(26e6);
    expect(samples.length).toBeGreaterThan(10);
    expect(Math.max(...samples) - before).toBeLessThan(26e6);
});
