// Phone decoders hand back a PNG in the photo's own colour space, which on an iPhone is Display P3. A space here is
// `curves` (for each channel, encoded 0..1 to linear light) and `matrix` (linear RGB to linear sRGB, by rows).
import { unzlibSync } from 'fflate';

import { asciiAt, viewOf } from '../utilities/bytes';
import { unsupported } from './refusals';

const IDENTITY = [1, 0, 0, 0, 1, 0, 0, 0, 1];
// ICC profiles state their primaries in XYZ, adapted to D50.
const XYZ_TO_SRGB = [3.13386, -1.61687, -0.49061, -0.97877, 1.91614, 0.03345, 0.07195, -0.22899, 1.40524];

const fromSrgb = (v) => (v <= 0.04045 ? v / 12.92 : ((v + 0.055) / 1.055) ** 2.4);
export const toSrgb = (light) => (light <= 0.0031308 ? light * 12.92 : 1.055 * light ** (1 / 2.4) - 0.055);
const fromVideo = (v) => (v < 0.081 ? v / 4.5 : ((v + 0.099) / 1.099) ** (1 / 0.45));

// By their code points in ITU-T H.273: sRGB, BT.2020 and Display P3 primaries, and the transfer curves that are not HDR.
const CICP_MATRICES = {
    1: IDENTITY,
    9: [1.66049, -0.58764, -0.07285, -0.12455, 1.1329, -0.00835, -0.01815, -0.10058, 1.11873],
    12: [1.22494, -0.22494, 0, -0.04206, 1.04206, 0, -0.01964, -0.07864, 1.09828],
};
const CICP_CURVES = {
    1: fromVideo,
    4: (v) => v ** 2.2,
    6: fromVideo,
    8: (v) => v,
    13: fromSrgb,
    14: fromVideo,
    15: fromVideo,
};
const CICP_HDR_CURVES = [16, 18];

const fixedAt = (view, at) => view.getInt32(at) / 65536;

function tableCurve(view) {
    const points = view.getUint32(8);
    if (points === 0) return (v) => v;
    if (points === 1) return (v) => v ** (view.getUint16(12) / 256);
    const point = (i) => view.getUint16(12 + 2 * i) / 65535;
    return (v) => {
        const at = v * (points - 1);
        const i = Math.min(Math.floor(at), points - 2);
        return point(i) + (at - i) * (point(i + 1) - point(i));
    };
}

function parametricCurve(view) {
    const kind = view.getUint16(8);
    const values = Array.from({ length: [1, 3, 4, 5, 7][kind] }, (_, i) => fixedAt(view, 12 + 4 * i));
    const [g, a = 1, b = 0, c = 0, d = 0, e = 0, f = 0] = values;
    const power = (v) => Math.max(0, a * v + b) ** g;
    return kind < 3 ? (v) => power(v) + c : (v) => (v >= d ? power(v) + e : c * v + f);
}

function iccSpace(profile) {
    const view = viewOf(profile);
    const tag = (name) => {
        for (let at = 132, end = at + 12 * view.getUint32(128); at < end; at += 12) {
            const offset = view.getUint32(at + 4);
            if (asciiAt(profile, at) === name) return profile.subarray(offset, offset + view.getUint32(at + 8));
        }
        throw new Error(`The profile has no ${name} tag`);
    };
    const curve = (name) => (asciiAt(tag(name), 0) === 'para' ? parametricCurve : tableCurve)(viewOf(tag(name)));
    if (asciiAt(profile, 16) === 'GRAY') return { curves: Array(3).fill(curve('kTRC')), matrix: IDENTITY };

    const primaries = ['rXYZ', 'gXYZ', 'bXYZ'].map((name) => [8, 12, 16].map((at) => fixedAt(viewOf(tag(name)), at)));
    const matrix = [0, 3, 6].flatMap((row) =>
        primaries.map((xyz) => xyz.reduce((sum, value, k) => sum + XYZ_TO_SRGB[row + k] * value, 0)),
    );
    return { curves: ['rTRC', 'gTRC', 'bTRC'].map(curve), matrix };
}

function statedSpace(chunks) {
    const [primaries, transfer] = chunks.get('cICP') ?? [];
    if (CICP_MATRICES[primaries] && CICP_CURVES[transfer]) {
        return { curves: Array(3).fill(CICP_CURVES[transfer]), matrix: CICP_MATRICES[primaries] };
    }
    const icc = chunks.get('iCCP');
    // A name, its terminator and a method byte come before the compressed profile.
    if (icc && !CICP_HDR_CURVES.includes(transfer)) return iccSpace(unzlibSync(icc.subarray(icc.indexOf(0) + 2)));
    if (chunks.has('cICP')) throw new Error(`No conversion for cICP ${primaries}/${transfer}`);
    return null;
}

/** How far a space is from sRGB. Reading every curve from end to end also shows up a damaged one, as NaN or a throw. */
function distanceFromSrgb({ curves, matrix }) {
    const levels = Array.from({ length: 52 }, (_, i) => i / 51);
    return Math.max(
        ...matrix.map((value, i) => Math.abs(value - IDENTITY[i])),
        ...curves.flatMap((curve) => levels.map((v) => Math.abs(toSrgb(curve(v)) - v))),
    );
}

/** The colour space that a PNG's chunks state, or null for sRGB, which needs no conversion. */
export function colourSpaceOf(chunks) {
    try {
        const space = statedSpace(chunks);
        const distance = space ? distanceFromSrgb(space) : 0;
        if (!Number.isFinite(distance)) throw new Error('The profile has a broken curve');
        return distance > 0.002 ? space : null;
    } catch (error) {
        throw unsupported('Its HDR or custom colour profile cannot be converted. Save it as an sRGB JPEG.', error);
    }
}
