// Room for the width mark above, the height mark at the right, and the caption below.
const MARGIN = { top: 30, right: 32, bottom: 20, left: 10 };
const GAP = 8;
const LINE = 16;
const LABEL_WIDTH = 130;

/**
 * Where the Tone view puts the picture (`frame`) and the `outline` from above, at one `scale`. The outline goes beside
 * the picture where that leaves the picture larger, as it does for a portrait, and otherwise beneath it.
 */
export function toneLayout(box, { widthMm, heightMm, largestBox }) {
    const roomW = box.width - MARGIN.left - MARGIN.right;
    const roomH = box.height - MARGIN.top - MARGIN.bottom;
    const beneath = Math.min(roomW / Math.max(widthMm, largestBox.x), (roomH - GAP - LINE) / (heightMm + largestBox.z));
    const beside = Math.min(
        (roomW - GAP) / (widthMm + largestBox.x),
        (roomW - GAP - LABEL_WIDTH) / widthMm,
        roomH / heightMm,
        (roomH - 2 * LINE) / largestBox.z,
    );
    const isBeside = beside > beneath;
    const scale = Math.max(beside, beneath, 0.01);
    const [width, height, depth] = [widthMm, heightMm, largestBox.z].map((length) => scale * length);

    if (isBeside) {
        const outlineW = Math.max(LABEL_WIDTH, scale * largestBox.x);
        const x = MARGIN.left + (roomW - GAP - width - outlineW) / 2;
        const outline = {
            centreX: x + width + MARGIN.right + outlineW / 2,
            y: MARGIN.top + (roomH - depth) / 2 - LINE,
        };
        const frame = { x, y: MARGIN.top + (roomH - height) / 2, width, height };
        return { isBeside, scale, frame, outline, labelY: outline.y + depth + LINE };
    }
    const x = Math.min((box.width - width) / 2, box.width - MARGIN.right - width);
    const y = MARGIN.top + (roomH - height - GAP - depth - LINE) / 2;
    const outline = { centreX: x + width / 2, y: y + height + GAP };
    return { isBeside, scale, frame: { x, y, width, height }, outline, labelY: outline.y + depth + LINE - 1 };
}
