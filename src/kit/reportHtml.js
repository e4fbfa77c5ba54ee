import escapeHtml from 'escape-html';

import { PAGE } from './report';
import { PLOT_INK, plotSvg } from './sectionPlot';

const FONT = 'Helvetica, Arial, sans-serif';

// iOS and Android scale a CSS pixel differently and disagree on page margins, so the content is padded instead, and
// leaves over a fifth of each page spare.
const STYLE = `
@page { margin: 0 }
body { margin: 0; font: 12px/1.3 ${FONT}; color: ${PLOT_INK.text}; -webkit-text-size-adjust: none }
section { padding: ${PAGE.margin}px ${PAGE.margin}px 0 }
section + section { page-break-before: always }
h1 { margin: 0 0 4px; font-size: 24px; color: ${PLOT_INK.outline} }
h2 { margin: 14px 0 4px; font-size: 14px }
p { margin: 4px 0 }
.name { font-size: 16px; overflow-wrap: anywhere; max-height: 3.9em; overflow: hidden }
table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: inherit }
th, td { padding: 2px 0; text-align: left; border-bottom: 1px solid ${PLOT_INK.grid} }
svg { display: block; width: 100%; max-width: 700px }`;

const row = (cells, tag) => `<tr>${cells.map((cell) => `<${tag}>${escapeHtml(cell)}</${tag}>`).join('')}</tr>`;

function blockHtml({ title, name, heading, text, head, rows, plot }) {
    if (title) return `<h1>${escapeHtml(title)}</h1>`;
    if (name) return `<p class="name" dir="auto">${escapeHtml(name)}</p>`;
    if (heading) return `<h2>${escapeHtml(heading)}</h2>`;
    if (rows) return `<table>${head ? row(head, 'th') : ''}${rows.map((cells) => row(cells, 'td')).join('')}</table>`;
    return plot ? plotSvg(plot, FONT) : `<p>${escapeHtml(text)}</p>`;
}

export const reportHtml = (pages) =>
    `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8"><title>Lithophane report</title>` +
    `<style>${STYLE}</style></head><body>` +
    pages.map((blocks) => `<section>${blocks.map(blockHtml).join('')}</section>`).join('') +
    `</body></html>`;
