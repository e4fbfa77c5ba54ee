const PIXELS_PER_SLICE = 200_000;

/** Gray levels (0 to 255) to lightness (0 to 1): contrast and brightness, then gamma, then inversion. */
export function applyTone(grays, { brightness, contrast, gamma, invert }) {
    const lightness = new Float32Array(grays.length);
    const exponent = 1 / gamma;
    const { pow } = Math;
    for (let i = 0, end = grays.length; i < end; i++) {
        let v = (grays[i] / 255 - 0.5) * contrast + 0.5 + brightness;
        v = v <= 0 ? 0 : v >= 1 ? 1 : exponent === 1 ? v : pow(v, exponent);
        lightness[i] = invert ? 1 - v : v;
    }
    return lightness;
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
    const table = Uint8Array.from(applyTone(levels, params), (v) => Math.round(v * 255));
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
