import { couponSteps } from '../engine/coupon';

// A ten-thousandth of a millimetre hides floating-point noise and nothing else.
const rounded = (_, value) => (typeof value === 'number' ? Number(value.toFixed(4)) : value);

export function settingsJson({ name, photo, params }, stats, builtAt) {
    const { originalWidthPx, originalHeightPx, widthPx, heightPx } = photo;
    const settings = {
        about: 'A record of one build. The app does not import it.',
        name,
        builtAt,
        units: 'mm',
        photo: { originalWidthPx, originalHeightPx, widthPx, heightPx },
        params,
        mesh: stats,
        couponThicknessMm: couponSteps(params).map((step) => step.thicknessMm),
    };
    return `${JSON.stringify(settings, rounded, 4)}\n`;
}
