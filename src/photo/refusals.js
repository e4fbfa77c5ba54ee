import { Cancelled, UserError } from '../utilities/errors';

export const tooLarge = (detail) => new UserError('Image too large', `${detail} Save or export a smaller copy.`);

export const unsupported = (detail, cause) => new UserError('Unsupported image', detail, { cause });

export const cutShort = () => unsupported('The file is cut short. Save or download it again.');

/** What a failure while decoding means, unless it already says. */
export const undecodable = (cause) =>
    cause instanceof UserError || cause instanceof Cancelled
        ? cause
        : unsupported('The file is damaged, or this device cannot decode its format. Save it as JPEG or PNG.', cause);
