import { band, fan, sequence } from './strips';

export const COUPON = { steps: 21, stepMm: 5, heightMm: 20 };

export const couponSteps = ({ minThkMm, maxThkMm }) =>
    Array.from({ length: COUPON.steps }, (_, step) => ({
        step,
        fromMm: step * COUPON.stepMm,
        toMm: (step + 1) * COUPON.stepMm,
        thicknessMm: minThkMm + (step * (maxThkMm - minThkMm)) / (COUPON.steps - 1),
    }));

/** The staircase's outline in X and Z, extruded along Y: one solid with no inner walls. */
export function couponMesh(params) {
    const steps = couponSteps(params);
    const outline = [
        [steps[steps.length - 1].toMm, 0],
        [0, 0],
        ...steps.flatMap(({ fromMm, toMm, thicknessMm }) => [
            [fromMm, thicknessMm],
            [toMm, thicknessMm],
        ]),
    ];
    // The outline's vertices at each end, closed by repeating the first.
    const near = sequence(outline.length + 1, (k) => k % outline.length);
    const far = near.map((vertex) => vertex + outline.length);
    // The corner under the thickest step sees the whole outline, so each cap is a fan from it.
    const cap = (ring) => fan(ring[0], ring.slice(1, -1));
    return {
        positions: Float32Array.from([0, COUPON.heightMm].flatMap((y) => outline.flatMap(([x, z]) => [x, y, z]))),
        strips: [band(far, near), ...cap([...near].reverse()), ...cap(far)],
    };
}
