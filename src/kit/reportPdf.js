// The report drawn with jsPDF, for the web build: a browser cannot print HTML to a file.
import { jsPDF } from 'jspdf';

import { asBuffer } from '../utilities/bytes';
import { oneLine } from '../utilities/text';
import { INK } from './drawing';
import { COLUMN_WIDTH, LINE_HEIGHT, PAGE, TYPE } from './typesetting';

const LEFT = PAGE.margin;
const NAME_FONT = 'DMSans';

// These two draw below `top` and return where they ended.

function drawName(doc, top, name) {
    doc.setFont(NAME_FONT, 'normal').setFontSize(TYPE.body).setTextColor(INK.text);
    const { metadata } = doc.getFont();
    const drawable = Array.from(name.normalize()).filter((letter) => metadata.characterToGlyph(letter.codePointAt(0)));
    const lines = doc.splitTextToSize(oneLine(drawable.join('')), COLUMN_WIDTH);
    lines.forEach((line, i) => doc.text(line, LEFT, top + TYPE.body + LINE_HEIGHT * i));
    return top + LINE_HEIGHT * lines.length;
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

/** `nameFont` is a TrueType file for the project's name: a PDF's own Helvetica has only western European letters. */
export function reportPdf(pages, nameFont) {
    const doc = new jsPDF({ unit: 'pt', format: [PAGE.width, PAGE.height], floatPrecision: 2, putOnlyUsedFonts: true });
    doc.setLineWidth(0.8);
    doc.addFileToVFS(NAME_FONT, asBuffer(nameFont).toString('base64'));
    doc.addFont(NAME_FONT, NAME_FONT, 'normal');
    pages.forEach((parts, page) => {
        if (page > 0) doc.addPage();
        parts.reduce((top, part) => (part.name ? drawName(doc, top, part.name) : draw(doc, top, part)), PAGE.margin);
    });
    return new Uint8Array(doc.output('arraybuffer'));
}
