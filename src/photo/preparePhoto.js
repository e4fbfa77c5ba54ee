import { checkFileSize, checkHeader } from './header';
import { workingCopyFrom } from './workingCopy';

/**
 * Checks a picked file and makes its working copy in memory, so a refusal leaves nothing behind.
 * `source` comes from a picker, and is discarded whatever happens.
 */
export async function preparePhoto(source, { decoder, pace, onProgress }) {
    try {
        // The stated size spares copying a huge file, but providers may state none, or a wrong one.
        checkFileSize(source.statedBytes ?? 0);
        const file = await source.open();
        checkFileSize(file.size);
        checkHeader(await file.read());
        onProgress(0.1);
        await pace();
        const { png, upright } = await decoder.decode(file);
        const copy = await workingCopyFrom(png, pace, (done) => onProgress(0.2 + 0.8 * done));
        await pace();
        return { ...copy, upright, sourceBytes: file.size };
    } finally {
        source.discard();
    }
}
