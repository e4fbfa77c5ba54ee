import { DECODER_PNGS, graysOf } from '../support/colour';
import { gif } from '../support/headers';
import { card, draw, jpegOf, pngOf, PRIVATE_TEXT, storedAs, withExif } from '../support/pictures';
import { frontOf, readStl } from '../support/stl';
import { expect, fileOf, test } from './app';

async function frontFrom(app, file) {
    await app.create(file);
    await app.radio('128').click();
    const kit = await app.buildKit();
    const stl = readStl(kit.file('Photo.stl'));
    return { kit, stl, front: frontOf(stl, 100) };
}

for (let orientation = 1; orientation <= 8; orientation++) {
    test(`EXIF orientation ${orientation} comes out upright and unmirrored, with no metadata`, async ({ app }) => {
        const jpeg = withExif(jpegOf(storedAs(card(240, 360), orientation)), { orientation });
        const { kit, stl, front } = await frontFrom(app, fileOf(jpeg, 'Photo.jpg'));
        expect(stl.size[1]).toBe(150);
        expect([front.at(0.1, 0.1), front.at(0.9, 0.1), front.at(0.1, 0.9)].map((t) => t.toFixed(1))).toEqual([
            '3.0',
            '0.8',
            '0.8',
        ]);
        expect([jpeg.includes(PRIVATE_TEXT), kit.bytes.includes(PRIVATE_TEXT)]).toEqual([true, false]);
    });
}

test('EXIF density does not change the ratio, even where a browser would honour it', async ({ app }) => {
    const jpeg = withExif(jpegOf(card(400, 300)), { dpi: [144, 72], statedSize: [200, 300] });
    const shownWidth = await app.page.evaluate(
        async (src) => {
            const image = Object.assign(new Image(), { src });
            await image.decode();
            return image.naturalWidth;
        },
        `data:image/jpeg;base64,${jpeg.toString('base64')}`,
    );
    expect(shownWidth).toBe(200);
    await app.create(fileOf(jpeg));
    await expect(app.height).toHaveText('75 mm');
});

test('fine stripes average to an even thickness', async ({ app }) => {
    const { front } = await frontFrom(app, fileOf(pngOf(draw(4032, 1200, (x) => 255 * (Math.floor(x) % 2)))));
    expect(Math.max(...front.rows[10].slice(1, -1).map((t) => Math.abs(t - 1.9)))).toBeLessThan(0.1);
});

for (const [kind, png, grays] of DECODER_PNGS.filter(([name]) => /cICP|transparen/.test(name))) {
    test(`a PNG in ${kind} becomes sRGB luma over white`, async ({ app }) => {
        const { kit } = await frontFrom(app, fileOf(png));
        graysOf(kit.file('.png')).forEach((gray, i) => expect(Math.abs(gray - grays[i])).toBeLessThanOrEqual(1));
    });
}

test('a refusal stays on the sheet, and content decides the format', async ({ app }) => {
    await app.tap('New project');
    const jpeg = jpegOf(card(400, 300));
    const png = pngOf(card(40, 30));
    for (const [bytes, cause] of [
        [gif(2), 'It is animated'],
        [jpeg.subarray(0, jpeg.length / 2), 'cut short'],
        [Buffer.from(png).fill(7, 41, 60), 'cannot decode'],
    ]) {
        await app.choose(fileOf(bytes));
        await expect(app.page.getByRole('alert')).toHaveText(new RegExp(`Unsupported image.*${cause}`));
    }
    expect(await app.storedPaths()).toEqual([]);
    await app.choose({ name: 'notes.txt', mimeType: 'text/plain', buffer: png }, 'Photos');
    await expect(app.height).toHaveText('75 mm');
});
