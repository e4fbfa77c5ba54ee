// Draws the example photo: mountains at sunrise over a lake. It spans black to white and is not symmetric, so a print
// of it shows both the thickness range and which way round the panel is.
import { writeFileSync } from 'node:fs';

import { PNG } from 'pngjs';

const [WIDTH, HEIGHT] = [1200, 900];
const SHORE = 0.66;
const SUN = { x: 0.94, y: 0.25, radius: 0.06 };
const RIDGES = [
    { base: 0.5, peak: 0.34, roughness: 2.1, tone: 0.66 },
    { base: 0.58, peak: 0.2, roughness: 2.9, tone: 0.45 },
    { base: 0.65, peak: 0.1, roughness: 3.7, tone: 0.24 },
];
// [x, foot, height]
const PINES = [
    [0.07, 0.95, 0.62],
    [0.19, 0.95, 0.45],
    [0.29, 0.97, 0.3],
    [1.2, 1, 0.24],
    [1.29, 0.99, 0.36],
];

const mix = (a, b, share) => a + (b - a) * share;
const ease = (v) => (v <= 0 ? 0 : v >= 1 ? 1 : v * v * (3 - 2 * v));
const fraction = (v) => v - Math.floor(v);

function lattice(i, j) {
    const seed = Math.imul(i, 374761393) + Math.imul(j, 668265263);
    const mixed = Math.imul(seed ^ (seed >>> 13), 1274126177);
    return ((mixed ^ (mixed >>> 16)) >>> 0) / 2 ** 32;
}

function noise(x, y, octaves) {
    const [i, j] = [Math.floor(x), Math.floor(y)];
    const row = (k) => mix(lattice(i, k), lattice(i + 1, k), ease(x - i));
    const here = mix(row(j), row(j + 1), ease(y - j));
    return octaves === 1 ? here : 0.55 * here + 0.45 * noise(2.1 * x + 7, 2.1 * y + 3, octaves - 1);
}

function sky(x, y) {
    const fromSun = Math.hypot(x - SUN.x, y - SUN.y);
    if (fromSun < SUN.radius) return 1;
    const glow = 0.5 + 0.5 * y + 0.3 * Math.exp(-5 * fromSun);
    return mix(glow, 0.97, 0.8 * ease(5 * (noise(3 * x, 13 * y, 5) - 0.53)));
}

function distance(x, y) {
    let tone = sky(x, y);
    RIDGES.forEach(({ base, peak, roughness, tone: rock }, k) => {
        const crest =
            base -
            peak * (1 - Math.abs(2 * noise(roughness * x + 4.2, 9 * k + 2, 5) - 1)) ** 2 * (1 - 0.4 * ease(x - 0.2));
        if (y < crest) return;
        const gullies = noise(26 * x + 16 * y + 4 * noise(9 * x, 9 * y, 2), 9 * y + k, 4) - 0.5;
        const mist = ease((y - crest) / (peak + 0.06));
        tone = mix(rock - 0.12 + 0.45 * rock * gullies, rock + 0.2, mist);
    });
    return tone;
}

function lake(x, y) {
    const depth = y - SHORE;
    const ripple = noise(9 * x, 42 * Math.log(depth + 0.04), 3) - 0.5;
    const mirrored = distance(x + 0.12 * depth * ripple, SHORE - 1.35 * depth + 0.05 * ripple * ease(12 * depth));
    return 0.86 * mirrored + 0.1 * ripple + 0.2 * Math.exp(-900 * depth);
}

function inPine(x, y, [centre, foot, height]) {
    const down = (y - foot + height) / height;
    const boughs =
        down < 0.88 ? 0.19 * down * (0.5 + 0.5 * fraction(11 * down) + 0.5 * (noise(90 * x, 90 * y, 2) - 0.5)) : 0.014;
    return down > 0 && Math.abs(x - centre) < height * boughs;
}

function scene(x, y) {
    const bank =
        1.03 - 0.16 * Math.exp(-6 * x * x) - 0.1 * Math.exp(-12 * (x - 1.33) ** 2) + 0.02 * noise(25 * x, 0, 3);
    if (y > bank || PINES.some((pine) => inPine(x, y, pine))) return 0.14 * noise(70 * x, 70 * y, 2) - 0.02;
    return y < SHORE ? distance(x, y) : lake(x, y);
}

const data = new Uint8ClampedArray(WIDTH * HEIGHT).map((_, i) => {
    const at = (dx, dy) => scene(((i % WIDTH) + dx) / HEIGHT, (Math.floor(i / WIDTH) + dy) / HEIGHT);
    return (255 * (at(0.25, 0.25) + at(0.75, 0.25) + at(0.25, 0.75) + at(0.75, 0.75))) / 4;
});
const gray = { colorType: 0, inputColorType: 0, inputHasAlpha: false };
writeFileSync('assets/photos/example.png', PNG.sync.write({ width: WIDTH, height: HEIGHT, data }, gray));
