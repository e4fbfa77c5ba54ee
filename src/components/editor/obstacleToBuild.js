import { heightFits, validWidths } from '../../engine/sizing';
import { FIELD_LABELS } from './useParamsForm';

/** Why Build is disabled, in words that name the field, or null if it is not. */
export function obstacleToBuild(photo, size, inError) {
    if (!validWidths(photo)) return 'Replace the photo to build';
    const names = size && !heightFits(size.heightMm) ? ['widthMm', ...inError] : inError;
    return names.length > 0 ? `Fix ${names.map((name) => FIELD_LABELS[name]).join(' and ')} to build` : null;
}
