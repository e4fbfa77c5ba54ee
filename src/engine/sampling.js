import { PIXELS_PER_SLICE } from '../utilities/pacing';

/**
 * Sample i of n is centred at i/(n − 1) of the line and covers one spacing, clipped at the ends. A window is never
 * under one pixel wide, which makes the average a linear interpolation where the photo is smaller than the grid.
 */
function windowsAlong(pixels, samples) {
    const spacing = pixels / (samples - 1);
    const reach = Math.max(spacing, 1) / 2;
    const [first, last, head, tail, span] = [0, 0, 0, 0, 0].map(() => new Float64Array(samples));
    for (let i = 0; i < samples; i++) {
        const from = Math.max(0, i * spacing - reach);
        const to = Math.min(pixels, i * spacing + reach);
        first[i] = Math.floor(from);
        last[i] = Math.ceil(to) - 1;
        head[i] = Math.min(to, first[i] + 1) - from;
        tail[i] = last[i] > first[i] ? to - last[i] : 0;
        span[i] = to - from;
    }
    return { first, last, head, tail, span };
}

function averageWindow(source, width, height, windows, i, target) {
    const first = windows.first[i];
    const across = windows.last[i] - first;
    const head = windows.head[i];
    const tail = windows.tail[i];
    const span = windows.span[i];
    for (let at = first, out = i * height, end = out + height; out < end; at += width, out++) {
        const last = at + across;
        let sum = head * source[at] + tail * source[last];
        for (let inner = at + 1; inner < last; inner++) sum += source[inner];
        target[out] = sum / span;
    }
}

/** Averages every row to `samples` values and transposes, so that two calls resample both axes. */
function* resampleRows(source, width, height, samples) {
    const windows = windowsAlong(width, samples);
    const target = new Float32Array(samples * height);
    const windowsPerSlice = Math.ceil(PIXELS_PER_SLICE / (height * (1 + width / samples)));
    for (let i = 0; i < samples; i++) {
        averageWindow(source, width, height, windows, i, target);
        if ((i + 1) % windowsPerSlice === 0) yield;
    }
    return target;
}

/** Slices of work that give the picture's area averages on the grid: 0 to 255, unrounded, top row first. */
export function* sampleGrid({ data, width, height }, { gridW, gridH }) {
    const columns = yield* resampleRows(data, width, height, gridW);
    return yield* resampleRows(columns, height, gridW, gridH);
}
