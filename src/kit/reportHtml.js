import escapeHtml from 'escape-html';

import { drawingSvg, INK } from './drawing';
import { FONT, NAME_LINES, PAGE, TYPE } from './typesetting';

const MARGIN = `${((100 * PAGE.margin) / PAGE.width).toFixed(2)}%`;

// iOS and Android scale a CSS pixel differently and disagree on page margins. So the content is padded instead, and
// all but the name is SVG that takes its scale from the page's width.
const STYLE = `
@page { margin: 0 }
body { margin: 0; -webkit-text-size-adjust: none }
section { padding: ${MARGIN} ${MARGIN} 0 }
section + section { page-break-before: always }
svg { display: block; width: 100% }
.name { margin: 0; font: ${TYPE.body}pt/1.25 ${FONT}; color: ${INK.text} }
.name { overflow-wrap: anywhere; max-height: ${1.25 * NAME_LINES}em; overflow: hidden }`;

const partHtml = (part) =>
    part.name ? `<p class="name" dir="auto">${escapeHtml(part.name)}</p>` : drawingSvg(part, FONT);

export const reportHtml = (pages) =>
    `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><title>Lithophane report</title>` +
    `<style>${STYLE}</style></head><body>` +
    pages.map((parts) => `<section>${parts.map(partHtml).join('')}</section>`).join('') +
    `</body></html>`;
