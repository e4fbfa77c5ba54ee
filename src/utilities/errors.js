/** An error whose message is written for the user. `detail` names the cause or the way out. */
export class UserError extends Error {
    constructor(message, detail, options) {
        super(message, options);
        this.detail = detail;
    }
}

export class NoSpaceError extends UserError {
    constructor(cause) {
        super('Not enough space', 'Free some storage on this device, then try again.', { cause });
    }
}

export class PhotoAccessDenied extends UserError {
    constructor() {
        super('Photo access is denied', 'Allow it in Settings, or browse your files instead.');
    }
}

export class Cancelled extends Error {}

/** What to show for any error: a UserError speaks for itself, and others go under `title`. */
export const explain = (error, title) =>
    error instanceof UserError ? { title: error.message, detail: error.detail } : { title, detail: error.message };
