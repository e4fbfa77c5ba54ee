import { Buffer } from 'buffer';
import { printToFileAsync } from 'expo-print';

import { reportHtml } from '../kit/reportHtml';
import { PAGE } from '../kit/typesetting';
import { Cancelled, logHidden, NoSpaceError, UserError } from '../utilities/errors';
import { deleteCacheCopy, sweepPrinted } from './cache';
import { asNoSpace } from './space';

const ATTEMPTS = 4;
const PATIENCE_MS = 8000;

async function print(html) {
    // As base64, because in Expo Go on Android the printed file may lie outside the folders that the app can read.
    const options = { html, width: PAGE.width, height: PAGE.height, textZoom: 100, base64: true };
    const { uri, base64 } = await printToFileAsync(options);
    try {
        const bytes = Buffer.from(base64, 'base64');
        const whole = bytes.toString('latin1', 0, 4) === '%PDF' && bytes.slice(-1024).includes('%%EOF');
        if (!whole) throw new Error('The system made an incomplete PDF.');
        return bytes;
    } finally {
        deleteCacheCopy(uri);
    }
}

/** Printing has no timeout of its own. This gives up waiting, but cannot stop it. */
function withPatience(printing) {
    let timer;
    const tooLong = new Promise((_, reject) => {
        timer = setTimeout(() => reject(new UserError('The PDF took too long', 'Try building again.')), PATIENCE_MS);
    });
    return Promise.race([printing, tooLong]).finally(() => clearTimeout(timer));
}

/** Android's printing hangs or fails at random. An attempt that was only slow may still be the first to finish. */
async function firstWholePdf(html, cancelling) {
    const earlier = [];
    for (;;) {
        const attempt = print(html).catch((error) => Promise.reject(asNoSpace(error)));
        try {
            return await withPatience(Promise.race([cancelling, attempt, ...earlier]));
        } catch (error) {
            earlier.push(new Promise((resolve) => attempt.then(resolve, logHidden)));
            if (error instanceof Cancelled || error instanceof NoSpaceError || earlier.length === ATTEMPTS) throw error;
        }
    }
}

const pdf = {
    render(pages, signal) {
        const cancelling = new Promise((_, reject) => signal.addEventListener('abort', () => reject(new Cancelled())));
        return firstWholePdf(reportHtml(pages), cancelling).finally(sweepPrinted);
    },
};

export default pdf;
