import { DEFAULT_PARAMS } from '../../src/engine/params';
import { reportPages } from '../../src/kit/report';
import { reportHtml } from '../../src/kit/reportHtml';
import { expect, pdfPages, test } from './app';

const STATS = {
    widthMm: 100,
    heightMm: 75,
    gridW: 256,
    gridH: 192,
    spacingMm: 0.39,
    triangles: 100_088,
    bbox: { x: 94, y: 75, z: 21 },
};
const htmlFor = (name) =>
    reportHtml(
        reportPages({ name, params: { ...DEFAULT_PARAMS, shape: 'arc90' } }, STATS, [
            [0, 1],
            [100, 3],
        ]),
    );

for (const name of ['<script>document.write("x")</script>', 'W'.repeat(60), '﷽'.repeat(60)]) {
    test(`the phone's HTML prints on two pages with room to spare, named ${name.slice(0, 8)}…`, async ({ page }) => {
        await page.setContent(htmlFor(name));
        // Android prints 96 CSS pixels to the inch, and iOS may print as few as 72.
        for (const scale of [1, 96 / 72]) {
            const pages = await pdfPages(await page.pdf({ width: `${595 / 72}in`, height: `${842 / 72}in`, scale }));
            expect(pages).toEqual([
                expect.stringContaining('Developed width 100 mm'),
                expect.stringContaining('No print was performed'),
            ]);
        }
        await page.setViewportSize({ width: 595, height: 842 });
        const heights = await page
            .locator('section')
            .evaluateAll((sections) => sections.map((each) => each.offsetHeight));
        expect(Math.max(...heights)).toBeLessThan(0.8 * 842);
        await expect(page.locator('.name')).toHaveText(name);
    });
}

for (const [name, stem, isInPdf] of [
    ['<script>(a\\b) ../x a[1]|b Größe €', 'script-a-b-x-a-1-b-Größe', true],
    ['W'.repeat(60), 'W'.repeat(60), true],
    ['Größe 写真 🌄', 'Größe-写真', false],
]) {
    test(`the name ${name.slice(0, 12)}… stays text in the kit`, async ({ app }) => {
        await app.create();
        await app.tap('Notes');
        await app.field('Name').fill(name);
        await app.tap('Back');
        const kit = await app.buildKit();
        const pages = await pdfPages(kit.file('.pdf'));
        expect([kit.names[0], kit.settings.name, pages.length]).toEqual([`${stem}.stl`, name, 2]);
        expect(String(kit.file('.txt'))).toContain(name);
        const [, drawn] = /Lithophane report(.*)Dimensions/.exec(pages[0]);
        expect(drawn.replaceAll(' ', '')).toBe(isInPdf ? name.replaceAll(' ', '') : '');
    });
}
