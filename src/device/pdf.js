import { Buffer } from 'buffer';
import { printToFileAsync } from 'expo-print';

import { reportHtml } from '../kit/reportHtml';
import { PAGE } from '../kit/typesetting';
import { Cancelled, UserError } from '../utilities/errors';
import { deleteCacheCopy } from './cache';
import { asNoSpace } from './space';

const TIMEOUT_MS = 30_000;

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

const pdf = {
    /** The system's printing has no timeout or cancel of its own. A late result is deleted all the same. */
    render(pages, signal) {
        let timer;
        return new Promise((resolve, reject) => {
            const tooLong = new UserError('The PDF took too long', 'Try building again.');
            timer = setTimeout(() => reject(tooLong), TIMEOUT_MS);
            signal.addEventListener('abort', () => reject(new Cancelled()));
            print(reportHtml(pages))
                .catch((error) => Promise.reject(asNoSpace(error)))
                .then(resolve, reject);
        }).finally(() => clearTimeout(timer));
    },
};

export default pdf;
