// Draws the app icon, and the same mark on a clear ground for Android's adaptive icon and the splash screen.
import { chromium } from '@playwright/test';

import { findChromium } from './chromium.js';

const PANEL = 'M22 33Q50 21 78 33V73Q50 61 22 73Z';
const MARK = `
    <clipPath id="panel"><path d="${PANEL}"/></clipPath>
    <path d="${PANEL}" fill="#94FEEC"/>
    <g clip-path="url(#panel)">
        <circle cx="63" cy="41" r="6" fill="#FFFFFF"/>
        <path d="M18 66L39 40L53 56L60 50L82 72V80H18Z" fill="#342E37"/>
    </g>
    <path d="${PANEL}" fill="none" stroke="#FFFFFF" stroke-width="3.5" stroke-linejoin="round"/>`;

const ICONS = {
    app: { viewBox: '8 8 84 84', ground: '#E41366' },
    mark: { viewBox: '-14 -14 128 128', ground: 'transparent' },
};

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
for (const [name, { viewBox, ground }] of Object.entries(ICONS)) {
    await page.setContent(
        `<body style="margin:0;background:${ground}"><svg style="display:block" viewBox="${viewBox}">${MARK}</svg>`,
    );
    await page.screenshot({ path: `assets/icons/${name}.png`, omitBackground: ground === 'transparent' });
}
await browser.close();
