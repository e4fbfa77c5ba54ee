import { Cancelled } from '../utilities/errors';
import { runPaced } from '../utilities/pacing';
import { pngChunks } from './bytes';
import { colourSpaceOf } from './colourSpace';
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
