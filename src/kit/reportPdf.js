// The report drawn with jsPDF, for the web build: a browser cannot print HTML to a file.
import { jsPDF } from 'jspdf';

import { PAGE } from './report';
import { PLOT_INK } from './sectionPlot';

const LEFT = PAGE.margin;
const WIDTH = PAGE.width - 2 * PAGE.margin;
const ROW_HEIGHT = 20;
// What a PDF's built-in Helvetica can draw.
const DRAWABLE = /^[\x20-\x7e\xa0-\xac\xae-\xff‘’“”–—…€]*$/;

// Each of these draws below `y` and returns where it ended.

function drawText(doc, y, text, { size = 10.5, weight = 'normal', ink = PLOT_INK.text, above = 4 } = {}) {
    doc.setFont('helvetica', weight).setFontSize(size).setTextColor(ink);
    const lines = doc.splitTextToSize(text, WIDTH);
    doc.text(lines, LEFT, y + above + size, { lineHeightFactor: 1.3 });
    return y + above + 1.3 * size * lines.length + 2;
}

function drawRow(doc, y, cells, weight) {
    doc.setFont('helvetica', weight).setFontSize(10.5).setTextColor(PLOT_INK.text).setDrawColor(PLOT_INK.grid);
    cells.forEach((cell, i) => doc.text(cell, LEFT + (i * WIDTH) / cells.length, y + 14));
    doc.line(LEFT, y + ROW_HEIGHT, LEFT + WIDTH, y + ROW_HEIGHT);
    return y + ROW_HEIGHT;
}

function drawPlot(doc, y, { height, fontSize, outline, lines, labels }) {
    const path = outline.map(([px, py], i) => ({ op: i ? 'l' : 'm', c: [LEFT + px, y + py] }));
    for (const [x1, y1, x2, y2, ink] of lines) doc.setDrawColor(ink).line(LEFT + x1, y + y1, LEFT + x2, y + y2);
    doc.setFillColor(PLOT_INK.fill).setDrawColor(PLOT_INK.outline).setLineJoin('round').path(path).fillStroke();
    doc.setFont('helvetica', 'normal').setFontSize(fontSize).setTextColor(PLOT_INK.text);
    for (const label of labels) doc.text(label.text, LEFT + label.x, y + label.y, { align: label.align });
    return y + height + 6;
}

function drawBlock(doc, y, { title, name, heading, text, head, rows, plot }) {
    if (title) return drawText(doc, y, title, { size: 22, weight: 'bold', ink: PLOT_INK.outline, above: 0 });
    // A name that the font cannot draw is left out rather than garbled.
    if (name) return DRAWABLE.test(name.normalize()) ? drawText(doc, y, name.normalize(), { size: 14 }) : y;
    if (heading) return drawText(doc, y, heading, { size: 13, weight: 'bold', above: 18 });
    if (rows) {
        const start = head ? drawRow(doc, y, head, 'bold') : y;
        return rows.reduce((top, cells) => drawRow(doc, top, cells, 'normal'), start);
    }
    return plot ? drawPlot(doc, y, plot) : drawText(doc, y, text);
}

export function reportPdf(pages) {
    const doc = new jsPDF({ unit: 'pt', format: [PAGE.width, PAGE.height], floatPrecision: 2, putOnlyUsedFonts: true });
    doc.setLineWidth(0.6);
    pages.forEach((blocks, page) => {
        if (page > 0) doc.addPage();
        blocks.reduce((y, block) => drawBlock(doc, y, block), PAGE.margin);
    });
    return new Uint8Array(doc.output('arraybuffer'));
}
