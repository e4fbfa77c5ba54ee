import { isArc, shapeName } from '../engine/params';
import { BORDER_MM } from '../engine/relief';
import { arcOf, exactHeightLabel } from '../engine/sizing';
import { boxSize, count, gridSize, mm, mmRange } from '../utilities/format';

const yesNo = (on) => (on ? 'Yes' : 'No');

export const widthLabel = ({ shape }) => (isArc(shape) ? 'Developed width' : 'Width');

// A ten-thousandth of a millimetre hides floating-point noise and nothing else.
export const withoutNoise = (value) => Number(value.toFixed(4));

/** Reads the same from a build's figures as from its settings file, and agrees with the height beside it. */
export const measuredBoxLabel = ({ bbox, heightMm }) =>
    boxSize({ x: withoutNoise(bbox.x), y: heightMm, z: withoutNoise(bbox.z) });

/** The built model in [label, value] rows, for the report and the notes. `stats` are the export mesh's. */
export function modelFacts(params, stats) {
    const arc = arcOf(params);
    return [
        ['Shape', shapeName(params.shape) + (arc ? `, back radius ${mm(arc.radiusMm)}` : '')],
        [widthLabel(params), mm(stats.widthMm)],
        ['Height', exactHeightLabel(stats.heightMm)],
        ['Bounding box', `${measuredBoxLabel(stats)} (X × Y × Z)`],
        ['Thickness', `${mmRange({ min: params.minThkMm, max: params.maxThkMm })}, light to dark`],
        [
            'Thickness used',
            `${mmRange(stats.usedThicknessMm)} ${params.border ? 'inside the border' : 'by the picture'}`,
        ],
        ['Border', params.border ? `${mm(BORDER_MM)} at maximum thickness` : 'None'],
        ['Samples', `${params.samples} on the longest edge (${gridSize(stats)} grid)`],
        ['Sample spacing', mm(stats.spacingMm, 3)],
        ['Triangles', count(stats.triangles)],
        ['Tone', `Brightness ${params.brightness}, contrast ${params.contrast}, gamma ${params.gamma}`],
        ['Flipped', yesNo(params.flipH)],
        ['Inverted', yesNo(params.invert)],
    ];
}
