// Real touch events and single keys. A locator's `click` and `fill` hide the faults that a thumb meets.
import { test as base } from './app';

const MOVES = 12;
// A finger that lifts while moving is a fling, and Chromium drops the tap that stops one.
const REST_MS = 300;

/** Long enough for a tap that is going to do something to have done it. */
export const SETTLE_MS = 600;

export async function centreOf(locator) {
    await locator.scrollIntoViewIfNeeded();
    // Waits until nothing covers it, without pressing it.
    await locator.hover();
    const { x, y, width, height } = await locator.boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
}

/** The centre of a slider's thumb. */
export async function thumbOf(slider) {
    const { y } = await centreOf(slider);
    const { x, width } = await slider.getByTestId('thumb').boundingBox();
    return { x: x + width / 2, y };
}

async function thumbFor(page) {
    const session = await page.context().newCDPSession(page);
    const send = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints });
    const thumb = {
        lift: () => send('touchEnd'),
        /** As when the system takes the touch for a gesture of its own. */
        cancel: () => send('touchCancel'),
        /** The finger comes to rest, and stays down. */
        async drag(...path) {
            await send('touchStart', path[0]);
            for (const [leg, to] of path.slice(1).entries()) {
                for (let i = 1; i <= MOVES; i++) {
                    const along = (axis) => path[leg][axis] + ((to[axis] - path[leg][axis]) * i) / MOVES;
                    await send('touchMove', { x: along('x'), y: along('y') });
                }
            }
            await page.waitForTimeout(REST_MS);
        },
        /** Two fingers come down at `points`, and go `right` together. */
        async dragBoth(points, right) {
            const after = (moves) => points.map(({ x, y }, id) => ({ id, x: x + (right * moves) / MOVES, y }));
            await send('touchStart', ...after(0));
            for (let i = 1; i <= MOVES; i++) await send('touchMove', ...after(i));
            await page.waitForTimeout(REST_MS);
        },
        /** The finger may slip to `slippedTo` before it lifts. */
        async tapAt(point, slippedTo) {
            await send('touchStart', point);
            if (slippedTo) await send('touchMove', slippedTo);
            await thumb.lift();
        },
        tap: async (locator) => thumb.tapAt(await centreOf(locator)),
        async doubleTap(locator) {
            const point = await centreOf(locator);
            await thumb.tapAt(point);
            await page.waitForTimeout(200);
            await thumb.tapAt(point);
        },
        /** Backspaces a field to nothing, then types, key by key. */
        async retype(field, text) {
            await thumb.tap(field);
            await page.keyboard.press('End');
            for (let left = (await field.inputValue()).length; left > 0; left--) await page.keyboard.press('Backspace');
            await page.keyboard.type(text, { delay: 30 });
        },
    };
    return thumb;
}

/** Adds the `thumb`, and `saved`, which gives the stored records. */
export const test = base.extend({
    hasTouch: true,
    thumb: async ({ page }, run) => run(await thumbFor(page)),
    saved: ({ page }, run) =>
        run(() =>
            page.evaluate(() =>
                Object.keys(localStorage)
                    .filter((key) => key.startsWith('project/'))
                    .map((key) => JSON.parse(localStorage[key])),
            ),
        ),
});
