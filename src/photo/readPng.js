import { PNG } from 'pngjs/browser';

import { nextTask } from '../utilities/pacing';
import { asBuffer } from './bytes';

const SLICES = 60;

/**
 * A decoder's PNG as RGBA from 0 to `white`, fed to pngjs in slices so that progress moves. 16-bit samples stay whole:
 * rounding them before a colour conversion would cost the dark tones.
 */
export async function readRgba(bytes, pace, onProgress) {
    const png = new PNG({ skipRescale: true });
    let white;
    png.on('metadata', ({ depth, palette }) => (white = palette ? 255 : 2 ** depth - 1));
    const outcome = new Promise((resolve) => {
        png.on('parsed', (data) => resolve({ data }));
        png.on('error', (error) => resolve({ error }));
    });
    const step = Math.max(32_768, Math.ceil(bytes.length / SLICES));
    for (let at = 0; at < bytes.length; at += step) {
        png.write(asBuffer(bytes.subarray(at, at + step)));
        // pngjs does its work on a timer, so each slice needs a turn of its own.
        await nextTask();
        await pace();
        onProgress(Math.min(1, (at + step) / bytes.length));
    }
    png.end();
    const { data, error } = await outcome;
    if (error) throw error;
    return { data, width: png.width, height: png.height, white };
}

/** A stored working copy as RGBA. This blocks, but unlike the stream it throws on any damage. */
export const readStoredRgba = (bytes) => ({ ...PNG.sync.read(asBuffer(bytes)), white: 255 });
