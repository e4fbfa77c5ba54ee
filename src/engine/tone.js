import { PIXELS_PER_SLICE } from '../utilities/pacing';

/**
 * Applies contrast and brightness, then gamma, then inversion to gray levels from 0 to 255. The result runs from `dark`
 * for black to `light` for white.
 */
export function applyTone(grays, { brightness, contrast, gamma, invert }, dark, light) {
    const toned = new Float32Array(grays.length);
    const gain = contrast / 255;
    const lift = 0.5 - 0.5 * contrast + brightness;
    const exponent = 1 / gamma;
    const from = invert ? light : dark;
    const span = invert ? dark - light : light - dark;
    const { pow } = Math;
    for (let i = 0, end = grays.length; i < end; i++) {
        const v = grays[i] * gain + lift;
        toned[i] = from + span * (v <= 0 ? 0 : v >= 1 ? 1 : pow(v, exponent));
    }
    return toned;
}

export function mirrorRows(values, width) {
    for (let at = 0; at < values.length; at += width) values.subarray(at, at + width).reverse();
}

function lookUp(source, table, target) {
    for (let i = 0, end = source.length; i < end; i++) target[i] = table[source[i]];
}

/** Slices of work that give the whole picture with its tone and flip applied, in 8 bits. */
export function* adjustPicture({ data, width, height }, params) {
    const levels = Uint8Array.from({ length: 256 }, (_, level) => level);
    const table = Uint8Array.from(applyTone(levels, params, 0, 255), Math.round);
    const adjusted = new Uint8Array(data.length);
    const step = width * Math.ceil(PIXELS_PER_SLICE / width);
    for (let at = 0; at < data.length; at += step) {
        const rows = adjusted.subarray(at, at + step);
        lookUp(data.subarray(at, at + step), table, rows);
        if (params.flipH) mirrorRows(rows, width);
        yield;
    }
    return { data: adjusted, width, height };
}
