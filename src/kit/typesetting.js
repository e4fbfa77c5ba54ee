// The report's text and tables as drawings, in points. Both PDF writers only draw these, so the pages are the same in
// each, whatever scale a phone's printer gives to HTML.
import { INK } from './drawing';
import { splitStep } from './guidance';

/** A4. */
export const PAGE = { width: 595, height: 842, margin: 36 };
export const COLUMN_WIDTH = PAGE.width - 2 * PAGE.margin;

// On a phone a page is fitted to about 370 pixels, where `body` comes to 9.3 and `small` to 8.4.
export const TYPE = { title: 26, heading: 17, body: 15, small: 13.5 };
export const LINE_HEIGHT = 20;
export const FONT = 'Helvetica, Arial, sans-serif';
export const NAME_LINES = 3;

const ROW_HEIGHT = 23;
const STEP_INDENT = 20;
const GROUP_GAP = 16;
// Above the average in English for Helvetica, and for the Arial or Roboto that may stand in for it.
const LETTER_WIDTH = 0.48 * TYPE.body;

const drawing = (height, labels, lines) => ({ width: COLUMN_WIDTH, height, labels, lines });

export const title = (text) => drawing(34, [{ text, x: 0, y: 24, size: TYPE.title, isBold: true, ink: INK.accent }]);

export const heading = (text) => drawing(38, [{ text, x: 0, y: 31, size: TYPE.heading, isBold: true }]);

/** Wraps our own text. A leading "1. " hangs in the margin. */
export function paragraph(text) {
    const { number, words } = splitStep(text);
    const x = number ? STEP_INDENT : 0;
    const letters = Math.floor((COLUMN_WIDTH - x) / LETTER_WIDTH);
    const lines = words.match(new RegExp(`\\S.{0,${letters - 1}}(?= |$)`, 'g'));
    const label = (line, left, i) => ({ text: line, x: left, y: LINE_HEIGHT * (i + 1), size: TYPE.body });
    const labels = lines.map((line, i) => label(line, x, i));
    return drawing(LINE_HEIGHT * lines.length + 6, number ? [label(number, 0, 0), ...labels] : labels);
}

/** Rows of cells that start at `offsets`, dealt into `groups` side by side, each under any `head`. */
export function table(rows, offsets, { head, groups = 1 } = {}) {
    const perGroup = Math.ceil(rows.length / groups);
    const pitch = (COLUMN_WIDTH + GROUP_GAP) / groups;
    const [labels, lines] = [[], []];
    for (let group = 0; group < groups; group++) {
        const left = group * pitch;
        [...(head ? [head] : []), ...rows.slice(group * perGroup, (group + 1) * perGroup)].forEach((cells, row) => {
            const bottom = ROW_HEIGHT * (row + 1);
            const type = cells === head ? { size: TYPE.small, isBold: true } : { size: TYPE.body };
            labels.push(...cells.map((text, i) => ({ text, x: left + offsets[i], y: bottom - 6.5, ...type })));
            lines.push([left, bottom, left + pitch - GROUP_GAP, bottom, INK.rule]);
        });
    }
    return drawing(ROW_HEIGHT * (perGroup + (head ? 1 : 0)) + 1, labels, lines);
}
