// A drawing is shapes in a box of `width` and `height`, Y down: `lines` as [x1, y1, x2, y2, colour], an optional filled
// `outline`, and `labels` as { text, x, y, size, align, isBold, ink }, whose y is the baseline.
import escapeHtml from 'escape-html';

import { palette } from '../styles/palette';

export const INK = { text: palette.charcoal, rule: palette.grey, accent: palette.raspberry, fill: palette.blush };

const ANCHORS = { left: 'start', center: 'middle', right: 'end' };

export function drawingSvg({ width, height, lines = [], outline, labels }, fontFamily) {
    const points = outline?.map(([x, y]) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');
    const labelSvg = ({ text, x, y, size, align = 'left', isBold, ink = INK.text }) =>
        `<text x="${x}" y="${y}" text-anchor="${ANCHORS[align]}" font-family="${fontFamily}" font-size="${size}"` +
        `${isBold ? ' font-weight="bold"' : ''} fill="${ink}">${escapeHtml(text)}</text>`;
    return [
        `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${width} ${height}">`,
        ...lines.map(([x1, y1, x2, y2, ink]) => `<line x1="${x1}" y1="${y1}" x2="${x2}" y2="${y2}" stroke="${ink}"/>`),
        outline
            ? `<polygon points="${points}" fill="${INK.fill}" stroke="${INK.accent}" stroke-linejoin="round"/>`
            : '',
        ...labels.map(labelSvg),
        '</svg>',
    ].join('');
}
