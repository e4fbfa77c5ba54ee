import { toSrgb } from './colourSpace';

const PIXELS_PER_SLICE = 65_536;
const LIGHT_LEVELS = 16_383;

/** Rewrites RGBA pixels in place as sRGB. Colours outside sRGB are clipped. */
function convertPixels(rgba, [reds, greens, blues], [rr, rg, rb, gr, gg, gb, br, bg, bb], encoded) {
    const top = LIGHT_LEVELS;
    for (let at = 0, end = rgba.length; at < end; at += 4) {
        const r = reds[rgba[at]];
        const g = greens[rgba[at + 1]];
        const b = blues[rgba[at + 2]];
        const red = rr * r + rg * g + rb * b + 0.5;
        const green = gr * r + gg * g + gb * b + 0.5;
        const blue = br * r + bg * g + bb * b + 0.5;
        rgba[at] = encoded[red < 0 ? 0 : red > top ? top : red | 0];
        rgba[at + 1] = encoded[green < 0 ? 0 : green > top ? top : green | 0];
        rgba[at + 2] = encoded[blue < 0 ? 0 : blue > top ? top : blue | 0];
    }
}

function createConverter({ curves, matrix }, white) {
    const lights = curves.map((curve) =>
        Float32Array.from({ length: white + 1 }, (_, level) => LIGHT_LEVELS * curve(level / white)),
    );
    const encoded = Uint16Array.from({ length: LIGHT_LEVELS + 1 }, (_, i) =>
        Math.round(white * toSrgb(i / LIGHT_LEVELS)),
    );
    return (rgba) => convertPixels(rgba, lights, matrix, encoded);
}

function flattenPixels(rgba, white, gray) {
    const scale = 255 / white / white;
    for (let i = 0, at = 0, end = rgba.length; at < end; i++, at += 4) {
        const luma = 0.2126 * rgba[at] + 0.7152 * rgba[at + 1] + 0.0722 * rgba[at + 2];
        // Over white, alpha scales the distance from white. The extra half rounds.
        gray[i] = 255.5 - (white - luma) * rgba[at + 3] * scale;
    }
}

/**
 * Slices of work that give 8-bit encoded-sRGB luma over white. `data` is RGBA from 0 to `white`, in the colour space
 * `space` (null for sRGB), and is overwritten.
 */
export function* toLuma({ data, width, height, white }, space) {
    const convert = space && createConverter(space, white);
    const gray = new Uint8Array(width * height);
    for (let at = 0; at < gray.length; at += PIXELS_PER_SLICE) {
        const rgba = data.subarray(4 * at, 4 * (at + PIXELS_PER_SLICE));
        convert?.(rgba);
        flattenPixels(rgba, white, gray.subarray(at));
        yield;
    }
    return { data: gray, width, height };
}
