import { Cancelled, UserError } from '../utilities/errors';
import { count } from '../utilities/format';

// The most parts that a picked file may have. docs/using.md sets each beside what real files have.
const MOST_PARTS = {
    chunks: 100_000,
    'data blocks': 1_000_000,
    boxes: 5000,
    'bytes of brands and links': 32_768,
    segments: 5000,
    scans: 64,
};

export const tooLarge = (detail) => new UserError('Image too large', `${detail} Save or export a smaller copy.`);

export const unsupported = (detail, cause) => new UserError('Unsupported image', detail, { cause });

export const cutShort = () => unsupported('The file is cut short. Save or download it again.');

export function checkPartCount(found, kind) {
    if (found <= MOST_PARTS[kind]) return;
    throw unsupported(
        `The file is damaged: it has more than ${count(MOST_PARTS[kind])} ${kind}. Save it again as JPEG or PNG.`,
    );
}

/** What a failure while decoding means, unless it already says. */
export const undecodable = (cause) =>
    cause instanceof UserError || cause instanceof Cancelled
        ? cause
        : unsupported('The file is damaged, or this device cannot decode its format. Save it as JPEG or PNG.', cause);
