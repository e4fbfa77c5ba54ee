import { Inflate } from 'pako';
import { PNG } from 'pngjs/browser';

import { asBuffer, viewOf } from '../utilities/bytes';
import { eachPngChunk, pngChecksum, pngChunks } from './chunks';
import { colourSpaceOf } from './colourSpace';
import { rgbaRows, toLuma } from './luma';
import { createUnfilter } from './pngjsInternals';

// By a PNG's colour type: gray, RGB, gray with alpha, and RGBA.
const CHANNELS = { 0: 1, 2: 3, 4: 2, 6: 4 };
// A plain area inflates a thousandfold, so the input and the output are each sliced.
const COMPRESSED_PER_SLICE = 2048;
const INFLATED_PER_SLICE = 32_768;
// Inflating from after the zlib header spares the checksum.
const ZLIB_HEADER_BYTES = 2;

/** 16-bit samples stay whole: rounding them before a colour conversion would cost the dark tones. */
function joinBytes(bytes, samples) {
    for (let i = 0, at = 0, end = samples.length; i < end; i++, at += 2) samples[i] = 256 * bytes[at] + bytes[at + 1];
    return samples;
}

function* feedRows(png, onRow) {
    const unfilter = createUnfilter(png, onRow);
    // On Hermes, pako inflates in a little over half the time that fflate takes.
    const zlib = new Inflate({ chunkSize: INFLATED_PER_SLICE, raw: true });
    const inflated = [];
    zlib.onData = (bytes) => inflated.push(bytes);
    let toSkip = ZLIB_HEADER_BYTES;
    for (const { type, data } of eachPngChunk(png)) {
        if (type !== 'IDAT') continue;
        for (let at = toSkip; at < data.length; at += COMPRESSED_PER_SLICE) {
            zlib.push(data.subarray(at, at + COMPRESSED_PER_SLICE));
            for (const bytes of inflated.splice(0)) yield unfilter(bytes);
        }
        toSkip = Math.max(0, toSkip - data.length);
    }
}

function rowsOf(png, chunks) {
    const header = chunks.get('IHDR');
    const [depth, colourType, , , isInterlaced] = header.subarray(8);
    const [width, height] = [0, 4].map((at) => viewOf(header).getUint32(at));
    const channels = CHANNELS[colourType];
    if (channels && depth >= 8 && !isInterlaced && !chunks.has('tRNS')) {
        const wide = depth === 16 && new Uint16Array(channels * width);
        const feed = (onRow) => feedRows(png, wide ? (row) => onRow(joinBytes(row, wide)) : onRow);
        return { width, height, channels, white: 2 ** depth - 1, feed };
    }
    // A redrawn picture has no palette, interlacing or colour key. If one comes all the same, it is read in one go.
    return rgbaRows(PNG.sync.read(asBuffer(png)));
}

/** Slices of work that give a PNG's picture as 8-bit sRGB luma over white. `onProgress` hears the share done. */
export function* readGray(png, onProgress) {
    const chunks = pngChunks(png);
    return yield* toLuma(rowsOf(png, chunks), colourSpaceOf(chunks), onProgress);
}

/** As readGray, for a PNG that has lain in storage: this throws on any damage. */
export function* readStoredGray(png) {
    for (const { type, data, checksum } of eachPngChunk(png)) {
        if (pngChecksum(type, data) !== checksum) throw new Error(`The PNG's ${type} chunk is damaged`);
        yield;
    }
    return yield* readGray(png);
}
