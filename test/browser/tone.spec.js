import { graysOf } from '../support/colour';
import { draw, pngOf } from '../support/pictures';
import { expect, fileOf, test } from './app';

const ramp = (from, to) => fileOf(pngOf(draw(600, 400, (x) => from + ((to - from) * x) / 600)));

test('the Tone picture shows the latest step, light where the photo is light, and keeps no older one', async ({
    app,
    page,
}) => {
    await app.create(ramp(0, 255));
    const pictures = page.getByTestId('view-Tone').locator('image');
    async function ends() {
        const uri = await pictures.last().getAttribute('href');
        const grays = graysOf(Buffer.from(uri.split(',')[1], 'base64'));
        return [grays[0], grays.at(-1)].map((gray) => Math.round(gray / 25.5));
    }
    expect(await ends()).toEqual([0, 10]);
    for (let step = 0; step < 6; step++) await app.slider('Brightness').press('ArrowRight');
    expect(await ends()).toEqual([3, 10]);
    await expect(pictures).toHaveCount(1);
});

for (const [kind, photo, used] of [
    ['dark', ramp(8, 80), '2.32–2.93 mm'],
    ['pale', ramp(180, 250), '0.85–1.45 mm'],
]) {
    test(`a ${kind} photo says how little it uses, and its advice mends that`, async ({ app, page }) => {
        await app.create(photo);
        await expect(page.getByTestId('thickness-used')).toHaveText(used);
        const advice = app.text('Under half the range');
        for (const [, name, value] of (await advice.textContent()).matchAll(/(\w+) to (-?\d+(?:\.\d+)?)/g)) {
            await app.field(name).fill(value);
        }
        await expect(advice).toHaveCount(0);
        const { min, max } = (await app.buildKit()).settings.mesh.usedThicknessMm;
        expect([max - min > 1.1, min > 1, max < 2.8]).toEqual([true, true, true]);
    });
}
