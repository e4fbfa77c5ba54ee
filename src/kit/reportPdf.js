// The report drawn with jsPDF, for the web build: a browser cannot print HTML to a file.
import { jsPDF } from 'jspdf';

import { INK } from './drawing';
import { COLUMN_WIDTH, PAGE } from './typesetting';

const LEFT = PAGE.margin;

// These two draw below `top` and return where they ended.

function drawName(doc, top, { canvas, height }) {
    doc.addImage(canvas, 'JPEG', LEFT, top, COLUMN_WIDTH, height);
    return top + height;
}

function draw(doc, top, { height, lines = [], outline, labels }) {
    for (const [x1, y1, x2, y2, ink] of lines) doc.setDrawColor(ink).line(LEFT + x1, top + y1, LEFT + x2, top + y2);
    if (outline) {
        const path = outline.map(([x, y], i) => ({ op: i ? 'l' : 'm', c: [LEFT + x, top + y] }));
        doc.setFillColor(INK.fill).setDrawColor(INK.accent).setLineJoin('round').path(path).fillStroke();
    }
    for (const { text, x, y, size, align, isBold, ink = INK.text } of labels) {
        doc.setFont('helvetica', isBold ? 'bold' : 'normal')
            .setFontSize(size)
            .setTextColor(ink);
        doc.text(text, LEFT + x, top + y, { align });
    }
    return top + height;
}

/** `pictureOf` draws the project's name, as { canvas, height }. */
export function reportPdf(pages, pictureOf) {
    const doc = new jsPDF({ unit: 'pt', format: [PAGE.width, PAGE.height], floatPrecision: 2, putOnlyUsedFonts: true });
    doc.setLineWidth(0.8);
    pages.forEach((parts, page) => {
        if (page > 0) doc.addPage();
        parts.reduce(
            (top, part) => (part.name ? drawName(doc, top, pictureOf(part.name)) : draw(doc, top, part)),
            PAGE.margin,
        );
    });
    return new Uint8Array(doc.output('arraybuffer'));
}
