import { runPaced } from '../utilities/pacing';
import { rgbaRows, toLuma } from './luma';
import { turnUpright } from './orientation';
import { readGray } from './readPng';
import { undecodable } from './refusals';
import { grayPng } from './writePng';

// Of the time that both take, reading takes about this share. Progress is reported in this many steps.
const READING_SHARE = 0.85;
const PROGRESS_STEPS = 40;

/** The gray `picture` and its `png`, turned by any `orientation`. `decoded` is a phone's PNG or a canvas's pixels. */
export async function workingCopyFrom(decoded, pace, onProgress, orientation) {
    let reported = 0;
    function onRead(share) {
        const step = Math.floor(PROGRESS_STEPS * share);
        if (step > reported) onProgress(READING_SHARE * share);
        reported = step;
    }
    const reading = decoded.data ? toLuma(rgbaRows(decoded), null, onRead) : readGray(decoded, onRead);
    const read = await runPaced(reading, pace).catch((error) => {
        throw undecodable(error);
    });
    const picture = await runPaced(turnUpright(read, orientation), pace);
    return { picture, png: await runPaced(grayPng(picture), pace) };
}
