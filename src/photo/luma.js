import { toSrgb } from './colourSpace';

// Of encoded sRGB red, green and blue.
const WEIGHTS = [0.2126, 0.7152, 0.0722];
const LIGHT_LEVELS = 16_383;
const ENTRIES_PER_SLICE = 16_384;

// Each loop takes one row: `step` samples to a pixel, with green `next` after red and blue `next` after that.
// Storing into `gray` truncates, so the added halves round.

function weighRow(samples, step, next, gray, [forRed, forGreen, forBlue]) {
    for (let i = 0, at = 0, end = gray.length, last = 2 * next; i < end; i++, at += step) {
        gray[i] = forRed * samples[at] + forGreen * samples[at + next] + forBlue * samples[at + last] + 0.5;
    }
}

/** Colours outside sRGB are clipped. */
function convertRow(samples, step, next, gray, [reds, greens, blues], matrix, [redShare, greenShare, blueShare]) {
    const [rr, rg, rb, gr, gg, gb, br, bg, bb] = matrix;
    const top = LIGHT_LEVELS;
    for (let i = 0, at = 0, end = gray.length, last = 2 * next; i < end; i++, at += step) {
        const r = reds[samples[at]];
        const g = greens[samples[at + next]];
        const b = blues[samples[at + last]];
        const red = rr * r + rg * g + rb * b + 0.5;
        const green = gr * r + gg * g + gb * b + 0.5;
        const blue = br * r + bg * g + bb * b + 0.5;
        gray[i] =
            redShare[red < 0 ? 0 : red > top ? top : red | 0] +
            greenShare[green < 0 ? 0 : green > top ? top : green | 0] +
            blueShare[blue < 0 ? 0 : blue > top ? top : blue | 0] +
            0.5;
    }
}

/** Over white, alpha scales the distance from white. */
function flattenRow(samples, step, white, gray) {
    for (let at = step - 1, end = samples.length; at < end; at += step) {
        if (samples[at] === white) continue;
        const i = (at + 1) / step - 1;
        gray[i] = 255.5 - ((255 - gray[i]) * samples[at]) / white;
    }
}

function* tableOf(last, valueAt) {
    const table = new Float32Array(last + 1);
    for (let i = 0; i <= last; i++) {
        table[i] = valueAt(i / last);
        if (i % ENTRIES_PER_SLICE === 0) yield;
    }
    return table;
}

function* createConverter({ curves, matrix }, white) {
    const lights = [];
    for (const curve of curves) lights.push(yield* tableOf(white, (level) => LIGHT_LEVELS * curve(level)));
    const encoded = yield* tableOf(LIGHT_LEVELS, toSrgb);
    const shares = WEIGHTS.map((weight) => encoded.map((level) => 255 * weight * level));
    return (samples, step, next, gray) => convertRow(samples, step, next, gray, lights, matrix, shares);
}

/** 8-bit RGBA pixels as the rows that toLuma takes. */
export function rgbaRows({ data, width, height }) {
    function* feed(onRow) {
        for (let at = 0; at < data.length; at += 4 * width) yield onRow(data.subarray(at, at + 4 * width));
    }
    return { width, height, channels: 4, white: 255, feed };
}

/**
 * Slices of work that give 8-bit encoded-sRGB luma over white. `feed` is slices of work that pass each row to its
 * argument. A row has 1 to 4 `channels` (gray or RGB, then any alpha) from 0 to `white`, in the colour space `space`
 * (null for sRGB). `onProgress` hears the share done.
 */
export function* toLuma({ width, height, channels, white, feed }, space, onProgress) {
    const weights = WEIGHTS.map((weight) => (255 * weight) / white);
    const writeOpaque = space ? yield* createConverter(space, white) : weighRow;
    const data = new Uint8Array(width * height);
    let done = 0;
    yield* feed((samples) => {
        const gray = data.subarray(done * width, ++done * width);
        writeOpaque(samples, channels, channels > 2 ? 1 : 0, gray, weights);
        if (channels % 2 === 0) flattenRow(samples, channels, white, gray);
        onProgress?.(done / height);
    });
    if (done < height) throw new Error('The picture ends before its last row');
    return { data, width, height };
}
