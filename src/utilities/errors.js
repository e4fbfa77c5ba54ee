/** An error whose message is written for the user. `detail` names the cause or the way out. */
export class UserError extends Error {
    constructor(message, detail, options) {
        super(message, options);
        this.detail = detail;
    }
}

/** An iPhone reports raw free space, so its writes start to fail somewhat above zero. Small work is safe above this. */
export const LEAST_FREE_BYTES = 20_000_000;

export class NoSpaceError extends UserError {
    constructor(cause, neededBytes = LEAST_FREE_BYTES) {
        const needed = `${Math.ceil(neededBytes / 1e6)} MB`;
        super('Not enough space', `This needs about ${needed} of free storage. Make room, then try again.`, { cause });
    }
}

/** Runs `work`. If the disk fills, the error states what all of that work needs. */
export const needingSpace = (neededBytes, work) =>
    work().catch((error) => {
        throw error instanceof NoSpaceError ? new NoSpaceError(error.cause, neededBytes) : error;
    });

export class PhotoAccessDenied extends UserError {
    constructor() {
        super('Photo access is denied', 'Allow it in Settings, or browse your files instead.');
    }
}

export class Cancelled extends Error {}

/** What was thrown, to keep as a state. A promise can be rejected with null, which would read as no failure. */
export const asFailure = (thrown) => thrown || new Error('Rejected with no reason');

/** For an error that is deliberately not shown to the user. A development build logs it. */
export function logHidden(error) {
    if (process.env.NODE_ENV === 'development') console.warn('Hidden from the user:', error);
}

/** For an error that is shown: logs what `explain` leaves out of it. */
export function logCause(error) {
    const cause = error instanceof UserError ? error.cause : error;
    if (cause) logHidden(cause);
}

/** What to show for any error. Only a UserError speaks for itself: the system's text has paths and jargon. */
export const explain = (error, title) =>
    error instanceof UserError
        ? { title: error.message, detail: error.detail }
        : { title, detail: 'Try again. If it keeps happening, close the app and reopen it.' };

/** The same as one text, for a notice whose own title names what could not be stored. */
export function whyNotStored(error) {
    const { title, detail = '' } = explain(error, 'The device could not save');
    return `${title}. ${detail}`.trim();
}
