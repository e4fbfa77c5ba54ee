import { graysOf } from '../support/colour';
import { draw, pngOf } from '../support/pictures';
import { TONE_PICTURES } from '../support/tones';
import { expect, fileOf, test } from './app';
import { SETTLE_MS } from './thumb';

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

for (const { kind, picture, isOffered, leastShare } of TONE_PICTURES) {
    test(`${kind} is ${isOffered ? '' : 'not '}offered Spread the tones, and the kit agrees`, async ({ app, page }) => {
        await page.setViewportSize({ width: 320, height: 568 });
        await app.create(fileOf(pngOf(picture)));
        const used = page.getByTestId('thickness-used');
        await expect(used).toHaveText(/mm/);
        const offer = app.button('Spread the tones');
        if (isOffered) {
            await expect(offer).toBeInViewport({ ratio: 1 });
            await expect(app.button('Build')).toBeEnabled();
            await offer.click();
        } else {
            await page.waitForTimeout(SETTLE_MS);
        }
        await expect(offer).toHaveCount(0);
        await expect(app.text(/photo app/)).toHaveCount(0);
        const label = await used.textContent();
        const { min, max } = (await app.buildKit()).settings.mesh.usedThicknessMm;
        expect(parseFloat(label)).toBeCloseTo(min, 1);
        expect((max - min) / 2.2).toBeGreaterThanOrEqual(leastShare);
    });
}

test('a picture that is too faint for the controls is sent to a photo app, once they have done their part', async ({
    app,
}) => {
    await app.create(ramp(0, 11));
    await app.tap('Spread the tones');
    await expect(app.text('Add contrast in a photo app')).toBeInViewport();
});

test("Gamma's hint allows for Invert", async ({ app }) => {
    await app.create();
    await expect(app.text(/lightens a dark photo$/)).toBeVisible();
    await app.toggle('Invert').click();
    await expect(app.text(/lightens a dark photo, before Invert$/)).toBeVisible();
});
