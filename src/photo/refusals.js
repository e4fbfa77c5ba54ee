import { UserError } from '../utilities/errors';

export const tooLarge = (detail) => new UserError('Image too large', detail);

export const unsupported = (detail, cause) => new UserError('Unsupported image', detail, { cause });

export const undecodable = (cause) =>
    unsupported('The file is damaged, or this device cannot decode its format. Save it as JPEG or PNG.', cause);
