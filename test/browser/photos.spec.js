import { DECODER_PNGS, graysOf } from '../support/colour';
import { gif, webp } from '../support/headers';
import { card, draw, exifOf, jpegOf, pngOf, PRIVATE_TEXT, storedAs, withExif } from '../support/pictures';
import { withChunk } from '../support/pngChunk.mjs';
import { randomFrom } from '../support/random.mjs';
import { frontOf, readStl } from '../support/stl';
import { expect, fileOf, test } from './app';

async function frontFrom(app, file) {
    await app.create(file);
    await app.radio('128').click();
    const kit = await app.buildKit();
    const stl = readStl(kit.file('.stl'));
    return { kit, stl, front: frontOf(stl, 100) };
}

/** A real WebP's image chunk, from the browser's encoder. */
async function webpPicture(page, picture) {
    const encoded = await page.evaluate(
        async (png) => {
            const bitmap = await createImageBitmap(new Blob([Uint8Array.from(png)]));
            const canvas = new OffscreenCanvas(bitmap.width, bitmap.height);
            canvas.getContext('2d').drawImage(bitmap, 0, 0);
            return [
                ...new Uint8Array(
                    await (await canvas.convertToBlob({ type: 'image/webp', quality: 0.9 })).arrayBuffer(),
                ),
            ];
        },
        [...pngOf(picture)],
    );
    const file = Buffer.from(encoded);
    return file.subarray(file.indexOf('VP8 '));
}

const WITH_ORIENTATION = {
    JPEG: (stored, orientation) => withExif(jpegOf(stored), { orientation }),
    PNG: (stored, orientation) => withChunk(pngOf(stored), 'eXIf', exifOf({ orientation })),
    WebP: async (stored, orientation, page) =>
        webp(stored.width, stored.height, { exif: exifOf({ orientation }), picture: await webpPicture(page, stored) }),
};

for (const [format, encode] of Object.entries(WITH_ORIENTATION)) {
    for (const orientation of format === 'PNG' ? [6] : [1, 2, 3, 4, 5, 6, 7, 8]) {
        test(`a ${format} with EXIF orientation ${orientation} comes out upright and unmirrored, with no metadata`, async ({
            app,
        }) => {
            const file = await encode(storedAs(card(240, 360), orientation), orientation, app.page);
            const { kit, stl, front } = await frontFrom(app, fileOf(file));
            const corners = [front.at(0.1, 0.1), front.at(0.9, 0.1), front.at(0.1, 0.9)];
            expect([stl.size[1], ...corners.map((t) => t.toFixed(1))]).toEqual([150, '3.0', '0.8', '0.8']);
            expect([file.includes(PRIVATE_TEXT), kit.bytes.includes(PRIVATE_TEXT)]).toEqual([true, false]);
        });
    }
}

test('a WebP of one frame, and a JPEG with no end marker, come in whole', async ({ app, page }) => {
    const picture = draw(400, 300, (_, y) => (y < 280 ? 255 : 0));
    const unmarked = jpegOf(picture).subarray(0, -2);
    for (const file of [
        webp(400, 300, { frames: 1, picture: await webpPicture(page, picture) }),
        unmarked,
        Buffer.concat([unmarked, Buffer.from('\0\0trailer\xff\xe1SEFT', 'latin1')]),
    ]) {
        const { stl, front } = await frontFrom(app, fileOf(file));
        expect([stl.size[1], front.at(0.5, 0.5).toFixed(1), front.at(1, 1).toFixed(1)]).toEqual([75, '0.8', '3.0']);
        await app.tap('Back', 'Back');
    }
});

test('a JPEG that also lacks its last 9 bytes comes in, whole but for its last blocks', async ({ app }) => {
    const whole = jpegOf(draw(800, 600, (_, y) => (y < 560 ? 255 : 0)));
    const { front } = await frontFrom(app, fileOf(whole.subarray(0, -11)));
    const thicknesses = [front.at(0.5, 0.5), front.at(0.9, 1), front.at(1, 0.97)];
    expect(thicknesses.map((each) => each.toFixed(1))).toEqual(['0.8', '3.0', '3.0']);
});

test('a large photo shrinks with no seam or shift from top to bottom', async ({ app }) => {
    const wave = (share) => 127.5 + 120 * Math.sin(300 * share);
    const { kit } = await frontFrom(app, fileOf(pngOf(draw(5000, 2100, (_, y) => Math.round(wave(y / 2100))))));
    const column = graysOf(kit.file('.png')).filter((_, i) => i % 2048 === 1000);
    const errors = column.map((gray, y) => Math.abs(gray - wave((y + 0.5) / column.length)));
    expect([column.length, Math.max(...errors) < 4]).toEqual([860, true]);
});

test('a large photo keeps its mean gray', async ({ app }) => {
    const random = randomFrom(9);
    const { kit } = await frontFrom(app, fileOf(pngOf(draw(8000, 2000, () => 88 + 81 * random()))));
    const grays = graysOf(kit.file('.png'));
    expect(Math.abs(grays.reduce((sum, gray) => sum + gray) / grays.length - 128)).toBeLessThan(0.1);
});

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
