import { zlibSync } from 'fflate';
import { PNG } from 'pngjs';

import { u16, u32 } from './bigEndian';
import { bytesOf, pixelsPng } from './pictures';
import { withChunk } from './pngChunk.mjs';

const fixed = (value) => u32(Math.round(value * 65536));
const parametric = (kind, ...values) => bytesOf('para', u32(0), u16(kind), u16(0), ...values.map(fixed));
const table = (...points) =>
    bytesOf('curv', u32(0), u32(points.length), ...points.map((point) => u16(Math.round(point))));
const SRGB_CURVE = parametric(3, 2.4, 1 / 1.055, 0.055 / 1.055, 1 / 12.92, 0.04045);

export function iccProfile(space, tags) {
    const entries = Object.entries(tags);
    let offset = 132 + 12 * entries.length;
    const directory = entries.map(([name, data]) =>
        bytesOf(name, u32((offset += data.length) - data.length), u32(data.length)),
    );
    return bytesOf(
        Array(16).fill(0),
        space,
        Array(108).fill(0),
        u32(entries.length),
        ...directory,
        ...Object.values(tags),
    );
}

const rgbProfile = (primaries, curve) =>
    iccProfile(
        'RGB ',
        Object.fromEntries(
            [...'rgb'].flatMap((channel, k) => [
                [`${channel}XYZ`, bytesOf('XYZ ', u32(0), ...primaries[k].map(fixed))],
                [`${channel}TRC`, curve],
            ]),
        ),
    );

export const P3_PROFILE = rgbProfile(
    [
        [0.5151, 0.2412, -0.0011],
        [0.292, 0.6922, 0.0419],
        [0.1571, 0.0666, 0.7841],
    ],
    SRGB_CURVE,
);
const ADOBE_PROFILE = rgbProfile(
    [
        [0.6097, 0.3111, 0.0195],
        [0.2053, 0.6257, 0.0609],
        [0.1492, 0.0632, 0.7446],
    ],
    table(563),
);
const LINEAR_GRAY_PROFILE = iccProfile('GRAY', { kTRC: table(0, 32768, 65535) });

export const withProfile = (png, profile) => withChunk(png, 'iCCP', bytesOf('Profile\0\0', zlibSync(profile)));

const opaque = (colours, white) => colours.map((colour) => [...colour.map((v) => Math.round(v * white)), white]);
const SRGB = [
    [1, 0, 0],
    [0, 1, 0],
    [0, 0, 1],
];
// The same three colours, in other spaces.
const P3 = [
    [0.9175, 0.2003, 0.1386],
    [0.4584, 0.9853, 0.2983],
    [0, 0, 0.9596],
];
const ADOBE = [
    [0.8586, 0, 0],
    [0.565, 1, 0.2344],
    [0, 0, 0.9811],
];
const PRIMARY_LUMAS = [54, 182, 18];
const channels = (colorType, inputHasAlpha) => ({ colorType, inputColorType: colorType, inputHasAlpha });

/** pngjs writes no palettes, so this relabels a gray PNG's levels as indices. */
function palettePng() {
    const gray = pixelsPng([[0], [1], [2]], channels(0, false));
    const header = Buffer.from(gray.subarray(16, 29)).fill(3, 9, 10);
    const relabelled = withChunk(gray, 'IHDR', header);
    const indexed = bytesOf(gray.subarray(0, 8), relabelled.subarray(33));
    return withChunk(withChunk(indexed, 'tRNS', [255, 255, 0]), 'PLTE', [255, 0, 0, 0, 255, 0, 0, 0, 0]);
}

/** [what it is, a PNG as a phone's decoder may return it, the grays that it must give]. */
export const DECODER_PNGS = [
    ['sRGB', pixelsPng(opaque(SRGB, 255)), PRIMARY_LUMAS],
    ['16-bit sRGB', pixelsPng(opaque(SRGB, 65535), { bitDepth: 16 }), PRIMARY_LUMAS],
    [
        'RGB without alpha',
        pixelsPng(
            SRGB.map((colour) => colour.map((v) => 255 * v)),
            channels(2, false),
        ),
        PRIMARY_LUMAS,
    ],
    ['Display P3 by cICP', withChunk(pixelsPng(opaque(P3, 255)), 'cICP', [12, 13, 0, 1]), PRIMARY_LUMAS],
    [
        '16-bit Display P3 by profile',
        withProfile(pixelsPng(opaque(P3, 65535), { bitDepth: 16 }), P3_PROFILE),
        PRIMARY_LUMAS,
    ],
    [
        'P3 white, gray and out-of-gamut red',
        withProfile(pixelsPng(opaque([[1, 1, 1], [0.4, 0.4, 0.4], SRGB[0]], 255)), P3_PROFILE),
        [255, 102, 54],
    ],
    ['Adobe RGB', withProfile(pixelsPng(opaque(ADOBE, 65535), { bitDepth: 16 }), ADOBE_PROFILE), PRIMARY_LUMAS],
    ['gray', pixelsPng([[0], [77], [255]], channels(0, false)), [0, 77, 255]],
    [
        'gray with a linear profile',
        withProfile(pixelsPng([[0], [55], [255]], channels(0, false)), LINEAR_GRAY_PROFILE),
        [0, 128, 255],
    ],
    [
        '16-bit gray with alpha',
        pixelsPng(
            [
                [0, 0],
                [0, 65535],
                [25700, 65535],
            ],
            { ...channels(4, true), bitDepth: 16 },
        ),
        [255, 0, 100],
    ],
    ['palette with transparency', palettePng(), [54, 182, 255]],
    [
        'transparent black',
        pixelsPng([
            [0, 0, 0, 0],
            [0, 0, 0, 51],
            [0, 0, 0, 255],
        ]),
        [255, 204, 0],
    ],
];

export const graysOf = (png) => [...PNG.sync.read(Buffer.from(png)).data.filter((_, i) => i % 4 === 0)];
