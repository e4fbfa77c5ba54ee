// A PDF's own fonts have only western European letters. The browser has fonts for the rest, and shapes them.
import { INK } from '../kit/drawing';
import { COLUMN_WIDTH, FONT, LINE_HEIGHT, NAME_LINES, TYPE } from '../kit/typesetting';
import { palette } from '../styles/palette';

const PIXELS_PER_POINT = 4;
const NAME_FONT = `${TYPE.body}px ${FONT}`;

/** Lines break after a space, or inside a word that is longer than one. */
function wrap(name, fits) {
    const letters = (word) => Array.from(new Intl.Segmenter().segment(word), ({ segment }) => segment);
    const lines = [''];
    for (const piece of name.match(/\S+ ?/g).flatMap((word) => (fits(word) ? word : letters(word)))) {
        if (fits(lines.at(-1) + piece)) lines.push(lines.pop() + piece);
        else lines.push(piece);
    }
    return lines.slice(0, NAME_LINES);
}

/** A project's name as a `canvas` as wide as the report's column, with its `height` in points. */
export function namePicture(name) {
    const canvas = document.createElement('canvas');
    const context = Object.assign(canvas.getContext('2d'), { font: NAME_FONT });
    const lines = wrap(name, (text) => context.measureText(text).width <= COLUMN_WIDTH);
    // A little more than the lines, for scripts that reach far above or below them.
    const height = LINE_HEIGHT * lines.length + 5;

    Object.assign(canvas, { width: PIXELS_PER_POINT * COLUMN_WIDTH, height: PIXELS_PER_POINT * height });
    context.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
    Object.assign(context, { fillStyle: palette.white }).fillRect(0, 0, COLUMN_WIDTH, height);
    Object.assign(context, { fillStyle: INK.text, font: NAME_FONT });
    // Between these two marks, a text runs the way that its first letter does.
    lines.forEach((line, i) => context.fillText(`\u2068${line}\u2069`, 0, TYPE.body + 2 + LINE_HEIGHT * i));
    return { canvas, height };
}
