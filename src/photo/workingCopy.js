import { runPaced } from '../utilities/pacing';
import { turnUpright } from './orientation';
import { readGray } from './readPng';
import { undecodable } from './refusals';
import { grayPng } from './writePng';

// Of the time that both take, reading takes about this share. Progress is reported in this many steps.
const READING_SHARE = 0.85;
const PROGRESS_STEPS = 40;

/** The gray `picture` and its `png`, from the PNG that the system decoder made, turned by any `orientation`. */
export async function workingCopyFrom(decoded, pace, onProgress, orientation) {
    let reported = 0;
    function onRead(share) {
        const step = Math.floor(PROGRESS_STEPS * share);
        if (step > reported) onProgress(READING_SHARE * share);
        reported = step;
    }
    const read = await runPaced(readGray(decoded, onRead), pace).catch((error) => {
        throw undecodable(error);
    });
    const picture = await runPaced(turnUpright(read, orientation), pace);
    return { picture, png: await runPaced(grayPng(picture), pace) };
}
