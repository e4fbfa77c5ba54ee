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
    const n = outline.length;
    const indices = [];
    for (let k = 0; k < n; k++) {
        const next = (k + 1) % n;
        indices.push(k, next, n + next, k, n + next, n + k);
        // The corner under the thickest step sees the whole outline, so each cap is a fan from it.
        if (k > 0 && next > 0) indices.push(0, next, k, n, n + k, n + next);
    }
    return {
        positions: Float32Array.from([0, COUPON.heightMm].flatMap((y) => outline.flatMap(([x, z]) => [x, y, z]))),
        indices: Uint32Array.from(indices),
    };
}
