import { runPaced } from '../utilities/pacing';
import { checkFileSize, checkHeader } from './header';
import { uprightSize } from './orientation';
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
        const { bytesToDecode, orientation, isOpaquePhoto } = await runPaced(checkHeader(await file.read()), pace);
        onProgress(0.1);
        const { decoded, size } = await decoder.decode(file, { bytesToDecode, isOpaquePhoto, pace });
        const copy = await workingCopyFrom(decoded, pace, (done) => onProgress(0.2 + 0.8 * done), orientation);
        return { ...copy, upright: uprightSize(size, orientation), sourceBytes: file.size };
    } finally {
        await source.discard();
    }
}
