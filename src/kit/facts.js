import { isArc, shapeName } from '../engine/params';
import { BORDER_MM } from '../engine/relief';
import { arcOf, heightLabel } from '../engine/sizing';
import { boxSize, count, decimal, gridSize, mm, mmRange } from '../utilities/format';

const yesNo = (on) => (on ? 'Yes' : 'No');

export const widthLabel = ({ shape }) => (isArc(shape) ? 'Developed width' : 'Width');

/** The built model in [label, value] rows, for the report and the notes. `stats` are the export mesh's. */
export function modelFacts(params, stats) {
    const arc = arcOf(params);
    return [
        ['Shape', shapeName(params.shape) + (arc ? `, back radius ${mm(arc.radiusMm)}` : '')],
        [widthLabel(params), mm(stats.widthMm)],
        ['Height', heightLabel(stats.heightMm)],
        ['Bounding box (X × Y × Z)', boxSize(stats.bbox)],
        ['Thickness, light to dark', mmRange({ min: params.minThkMm, max: params.maxThkMm })],
        ['Border', params.border ? `${mm(BORDER_MM)} at maximum thickness` : 'None'],
        ['Samples', `${params.samples} on the longest edge (${gridSize(stats)} grid)`],
        ['Sample spacing', mm(stats.spacingMm, 3)],
        ['Triangles', count(stats.triangles)],
        [
            'Brightness, contrast, gamma',
            [params.brightness, params.contrast, params.gamma].map((value) => decimal(value)).join(', '),
        ],
        ['Flipped', yesNo(params.flipH)],
        ['Inverted', yesNo(params.invert)],
    ];
}
