// A finger drags from the thumb only, and only a still tap sets a value from the track.
import { cardFile, expect } from './app';
import { centreOf, SETTLE_MS, test, thumbOf } from './thumb';

const shifted = ({ x, y }, right, down = 0) => ({ x: x + right, y: y + down });

async function expectScrollOnly({ app, thumb, saved }, label, path) {
    const before = await saved();
    await thumb.drag(...path);
    await thumb.lift();
    await expect.poll(async () => (await app.slider(label).boundingBox()).y).toBeLessThan(path[0].y - 150);
    expect(await saved()).toEqual(before);
}

test('a swipe up from a thumb scrolls, and changes nothing', async ({ app, thumb, saved }) => {
    await app.create();
    const from = await thumbOf(app.slider('Minimum thickness'));
    await expectScrollOnly({ app, thumb, saved }, 'Minimum thickness', [from, shifted(from, 40, -200)]);
});

test('so does one from an empty part of a track that starts sideways', async ({ app, thumb, saved }) => {
    await app.create();
    const from = shifted(await centreOf(app.slider('Maximum thickness')), 80);
    const curve = [from, shifted(from, 11, -6), shifted(from, 22, -14), shifted(from, 50, -220)];
    await expectScrollOnly({ app, thumb, saved }, 'Maximum thickness', curve);
});

test('a finger that comes down on the track drags nothing, even where the browser leaves it the touch', async ({
    app,
    thumb,
}) => {
    await app.create();
    await app.slider('Width').evaluate((slider) => (slider.style.touchAction = 'none'));
    const from = shifted(await centreOf(app.slider('Width')), 80);
    await thumb.drag(from, shifted(from, -60));
    await expect(app.field('Width in mm')).toHaveValue('100');
});

test('a nudge on the track sets nothing, and a tap that barely moves does', async ({ app, page, thumb, saved }) => {
    await app.create();
    const onTrack = async () => shifted(await centreOf(app.slider('Width')), 80);
    for (const [right, down] of [
        [0, 12],
        [0, -14],
        [9, 0],
        [-60, 0],
    ]) {
        const from = await onTrack();
        await thumb.drag(from, shifted(from, right, down));
        await thumb.lift();
        await page.waitForTimeout(SETTLE_MS);
        await expect(app.field('Width in mm')).toHaveValue('100');
    }
    await thumb.tapAt(shifted(await thumbOf(app.slider('Width')), 18));
    const from = await centreOf(app.slider('Width'));
    await expect(app.field('Width in mm')).toHaveValue('100');
    await thumb.tapAt(from, shifted(from, 0, 5));
    await expect.poll(saved).toMatchObject([{ params: { widthMm: 115 } }]);
    await expect(app.slider('Width')).toHaveAttribute('aria-valuenow', '115');
});

test('the thumb takes touches over 44 points, moves as far as the finger, and saves when it is let go', async ({
    app,
    thumb,
    saved,
}) => {
    await app.create();
    const before = await saved();
    const start = await thumbOf(app.slider('Width'));
    await thumb.drag(shifted(start, 21, -21), { x: 389, y: start.y });
    await expect(app.height).toHaveText('135 mm');
    await thumb.cancel();
    await expect(app.field('Width in mm')).toHaveValue('100');

    await thumb.drag(shifted(start, -21, 21), shifted(start, 60 - 21));
    expect(await saved()).toEqual(before);
    await thumb.lift();
    expect(Math.abs((await thumbOf(app.slider('Width'))).x - start.x - 60)).toBeLessThan(1.5);
    const widthMm = Number(await app.field('Width in mm').inputValue());
    await expect.poll(saved).toMatchObject([{ params: { widthMm } }]);
});

test('of two fingers on two thumbs the first drags, and the screen shows what is saved', async ({
    app,
    thumb,
    saved,
}) => {
    await app.create();
    const lower = await thumbOf(app.slider('Maximum thickness'));
    await thumb.dragBoth([await thumbOf(app.slider('Minimum thickness')), lower], 143);
    await thumb.lift();
    await expect.poll(saved).toMatchObject([{ params: { minThkMm: 1.3, maxThkMm: 3 } }]);
    await expect(app.field('Maximum thickness in mm')).toHaveValue('3');
});

test('a mouse drags from anywhere', async ({ app, page, saved }) => {
    await app.create();
    const { x, y } = await centreOf(app.slider('Width'));
    await page.mouse.move(x + 100, y);
    await page.mouse.down();
    await page.mouse.move(x, y, { steps: 5 });
    await expect(app.field('Width in mm')).toHaveValue('115');
    await page.mouse.up();
    await expect.poll(saved).toMatchObject([{ params: { widthMm: 115 } }]);
});

test('the slider stays under the finger though another field was left open', async ({ app, thumb, saved }) => {
    await app.create(cardFile(200, 300));
    await thumb.retype(app.field('Gamma'), '1.5');
    const from = await thumbOf(app.slider('Width'));
    await thumb.drag(from, { x: 380, y: from.y });
    await expect(app.text('Fix Width to build')).toBeVisible();
    const { y, height } = await app.slider('Width').boundingBox();
    expect([y < from.y, from.y < y + height]).toEqual([true, true]);
    await thumb.lift();
    await expect.poll(saved).toMatchObject([{ params: { widthMm: 180, gamma: 1.5 } }]);
});

test("at either end, a thumb is clear of the 40 points that Android's Back gesture takes", async ({ app }) => {
    await app.create();
    async function thumbAfter(key) {
        await app.slider('Width').press(key);
        return app.slider('Width').getByTestId('thumb').boundingBox();
    }
    const [first, last] = [await thumbAfter('Home'), await thumbAfter('End')];
    expect(Math.min(first.x, 390 - last.x - last.width)).toBeGreaterThanOrEqual(40);
});
