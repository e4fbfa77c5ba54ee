// A tap that comes early or late does what it was meant for, or nothing.
import { cardFile, expect, failSaves } from './app';
import { centreOf, SETTLE_MS, test } from './thumb';

test.describe('the second half of a double tap does not fall through', () => {
    test('from a card, Duplicate or Delete', async ({ app, page, thumb, saved }) => {
        await app.createMany(6);
        const before = await saved();
        for (const card of [3, 4]) {
            await thumb.doubleTap(page.getByRole('button', { name: /^Open / }).nth(card));
            await page.waitForTimeout(SETTLE_MS);
            await expect(app.radio('Flat')).toBeChecked();
            await app.tap('Back');
        }
        expect(await saved()).toEqual(before);

        async function expectList(count) {
            await page.waitForTimeout(SETTLE_MS);
            await expect(app.text(`${count}/12`)).toBeVisible();
            await expect(page.getByRole('dialog')).toHaveCount(0);
        }
        await app.tap('Open A', 'Notes');
        await thumb.doubleTap(app.button('Duplicate'));
        await expectList(7);
        await app.tap('Menu for A');
        await page.waitForTimeout(SETTLE_MS);
        await thumb.doubleTap(app.button('Duplicate'));
        await expectList(8);
        await app.tap('Menu for A');
        await app.chooseInMenu('Delete');
        await thumb.doubleTap(app.button('Delete'));
        await expectList(7);
    });

    test('from "Use N mm", or on a switch', async ({ app, page, thumb, saved }) => {
        await app.create(cardFile(900, 150));
        await thumb.doubleTap(app.button('Use 120 mm'));
        await page.waitForTimeout(SETTLE_MS);
        await expect(page.getByRole('dialog')).toHaveCount(0);
        await thumb.doubleTap(app.toggle('Border'));
        await page.waitForTimeout(SETTLE_MS);
        expect(await saved()).toMatchObject([{ params: { widthMm: 120, shape: 'flat', border: true } }]);
    });
});

test('a slow double tap on a menu button chooses nothing from the menu', async ({ app, page, thumb }) => {
    await page.setViewportSize({ width: 320, height: 480 });
    await app.createMany(2);
    const point = await centreOf(app.button('Menu for A'));
    await thumb.tapAt(point);
    await page.waitForTimeout(300);
    await thumb.tapAt(point);
    await page.waitForTimeout(SETTLE_MS);
    await expect(app.button('Rename')).toBeVisible();
});

test('a menu button and then another card give the menu or the card, not both', async ({ app, page, thumb }) => {
    await app.createMany(3);
    const [menu, card] = [await centreOf(app.button('Menu for A')), await centreOf(app.button('Open A copy 2'))];
    await thumb.tapAt(menu);
    await page.waitForTimeout(60);
    await thumb.tapAt(card);
    await page.waitForTimeout(SETTLE_MS);
    expect([await app.button('Rename').isVisible(), await app.button('Build').isVisible()]).not.toEqual([true, true]);
});

test('the build dialog stays until Files has opened, and a Cancel just after it reaches nothing', async ({
    app,
    page,
    thumb,
    saved,
}) => {
    await app.create();
    const release = await app.holdStorage();
    await thumb.tap(app.button('Build'));
    const cancel = await centreOf(app.button('Cancel'));
    const underCancel = page.evaluate(
        ({ x, y }) =>
            new Promise((resolve) => {
                new MutationObserver(() => {
                    if (document.querySelector('[aria-label="Cancel"]')) return;
                    const isFilesOpen = document.querySelector('[aria-label="Share ZIP"]') !== null;
                    requestAnimationFrame(() =>
                        resolve({ isFilesOpen, text: document.elementFromPoint(x, y).textContent }),
                    );
                }).observe(document.body, { childList: true, subtree: true });
            }),
        cancel,
    );
    await release();
    expect(await underCancel).toEqual({ isFilesOpen: true, text: '' });
    await thumb.tapAt(cancel);
    await page.waitForTimeout(SETTLE_MS);
    await expect(app.button('Share ZIP')).toBeVisible();
    expect(await saved()).toMatchObject([{ params: { shape: 'flat' }, output: { state: 'ready' } }]);
});

test.describe('on slow storage', () => {
    test('Duplicate twice makes two copies', async ({ app, thumb }) => {
        await app.createMany(1);
        const release = await app.holdStorage();
        for (let times = 0; times < 2; times++) {
            await thumb.tap(app.button('Menu for A'));
            await app.chooseInMenu('Duplicate');
        }
        await release();
        await expect(app.text('3/12')).toBeVisible();
    });

    test('Duplicate and Back leaves the user in the Editor', async ({ app, page, thumb, saved }) => {
        await app.create();
        await app.tap('Notes');
        const release = await app.holdStorage();
        for (const name of ['Duplicate', 'Back']) await thumb.tap(app.button(name));
        await release();
        await expect.poll(saved).toHaveLength(2);
        await page.waitForTimeout(SETTLE_MS);
        await expect(app.button('Build')).toBeVisible();
    });

    test('Replace photo and Delete wait until a copy is settled', async ({ app, page, thumb }) => {
        const others = ['Replace photo', 'Delete'].map(app.button);
        await app.create();
        await app.tap('Notes');
        const release = await app.holdStorage();
        await thumb.tap(app.button('Duplicate'));
        for (const other of others) await expect(other).toBeDisabled();
        await failSaves(page);
        await release();
        await expect(app.text('could not be duplicated')).toBeVisible();
        for (const other of others) await expect(other).toBeEnabled();
    });

    test('Build of a current kit and Back leaves the user on the list', async ({ app, page, thumb }) => {
        await app.create();
        await app.tap('Build', 'Printing notes', 'Back', 'Back');
        const release = await app.holdStorage();
        for (const name of ['Build', 'Back']) await thumb.tap(app.button(name));
        await release();
        await page.waitForTimeout(SETTLE_MS);
        await expect(app.button('Open Photo')).toBeVisible();
    });
});
