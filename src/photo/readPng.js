import { PNG } from 'pngjs/browser';

import { nextTask, runPaced } from '../utilities/pacing';
import { asBuffer } from './bytes';

const SLICES = 60;
const SAMPLES_PER_SLICE = 500_000;
const RGBA = 6;

function joinBytes(bytes, samples, from, to) {
    for (let i = from, at = 2 * from; i < to; i++, at += 2) samples[i] = 256 * bytes[at] + bytes[at + 1];
}

function* sixteenBitSamples(bytes) {
    const samples = new Uint16Array(bytes.length / 2);
    for (let from = 0; from < samples.length; from += SAMPLES_PER_SLICE) {
        joinBytes(bytes, samples, from, Math.min(samples.length, from + SAMPLES_PER_SLICE));
        yield;
    }
    return samples;
}

/**
 * A decoder's PNG as RGBA from 0 to `white`, fed to pngjs in slices so that progress moves. 16-bit samples stay whole:
 * rounding them before a colour conversion would cost the dark tones.
 */
export async function readRgba(bytes, pace, onProgress) {
    const png = new PNG({ skipRescale: true });
    let white;
    const outcome = new Promise((resolve) => {
        png.on('parsed', (data) => resolve({ data }));
        png.on('error', (error) => resolve({ error }));
        png.on('metadata', ({ depth, palette, colorType, interlace }) => {
            white = palette ? 255 : 2 ** depth - 1;
            // pngjs's last pass turns its unfiltered rows into RGBA, and on Hermes freezes the screen for a second, or
            // for eight at 16 bits. Phones save RGBA already, so those rows are taken from its private hook instead.
            if (colorType === RGBA && !interlace) png._parser._complete = (rows) => resolve({ rows });
        });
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
    const { data, rows, error } = await outcome;
    if (error) throw error;
    const samples = data ?? (white === 255 ? rows : await runPaced(sixteenBitSamples(rows), pace));
    return { data: samples, width: png.width, height: png.height, white };
}

/** A stored working copy as RGBA. This blocks, but unlike the stream it throws on any damage. */
export const readStoredRgba = (bytes) => ({ ...PNG.sync.read(asBuffer(bytes)), white: 255 });
