import { Cancelled } from '../utilities/errors';
import { runPaced } from '../utilities/pacing';
import { pngChunks } from './bytes';
import { colourSpaceOf } from './colourSpace';
import { checkFileSize, checkHeader } from './header';
import { toLuma } from './luma';
import { readRgba } from './readPng';
import { undecodable } from './refusals';
import { grayPng } from './writePng';

/** The gray `picture` and its `png`, from the PNG that the system decoder made. */
export async function workingCopyFrom(decoded, pace, onProgress) {
    const space = colourSpaceOf(pngChunks(decoded));
    const rgba = await readRgba(decoded, pace, (done) => onProgress(0.8 * done)).catch((error) => {
        throw error instanceof Cancelled ? error : undecodable(error);
    });
    const picture = await runPaced(toLuma(rgba, space), pace);
    onProgress(0.9);
    return { picture, png: await grayPng(picture, pace) };
}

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
