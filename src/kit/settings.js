import { couponSteps } from '../engine/coupon';
import { withoutNoise } from './facts';

const rounded = (_, value) => (typeof value === 'number' ? withoutNoise(value) : value);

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
