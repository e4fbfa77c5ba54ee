// Chromium, made to lack what other browsers lack.
import { cardFile, expect, test } from './app';

test("a kit is built where the browser will not estimate its storage, as Safari 16 won't", async ({ app, page }) => {
    await page.evaluate(() => delete window.StorageManager.prototype.estimate);
    await app.create();
    expect((await app.buildKit()).names).toHaveLength(6);
});

test('a write that is aborted with no error, as in private WebKit, is reported', async ({ app, page }) => {
    await page.evaluate(() => {
        IDBObjectStore.prototype.put = function () {
            this.transaction.abort();
        };
    });
    await app.tap('New project');
    await app.choose(cardFile(40, 30));
    await expect(page.getByRole('alert')).toHaveText(/^The browser would not store it.*private/);
});

test('without Web Locks, as over plain HTTP, the message names the cause', async ({ page }) => {
    await page.addInitScript(() => delete Navigator.prototype.locks);
    await page.goto('/');
    await expect(page.getByRole('alert')).toHaveText(/HTTPS or from localhost/);
});
