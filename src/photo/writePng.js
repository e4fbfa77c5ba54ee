import { Buffer } from 'buffer';
import { Zlib } from 'fflate';
import { PNG } from 'pngjs/browser';

import { createPace } from '../utilities/pacing';
import { asBuffer } from './bytes';

// 8-bit gray with no metadata, filter or compression: on Hermes, pngjs's defaults take several seconds for one photo.
const PLAIN_GRAY = { colorType: 0, inputColorType: 0, inputHasAlpha: false, filterType: 0 };
const BYTES_PER_SLICE = 131_072;

/** A gray picture as PNG bytes, at the given pace. */
export async function grayPng(picture, pace) {
    // pngjs's own zlib is slow even when it only stores, and cannot pause. It accepts another as a stream, so this one
    // takes its rows and passes them through fflate in slices.
    const listeners = {};
    const deflate = { on: (event, listener) => (listeners[event] = listener) };
    const packed = new Promise((resolve) => (deflate.end = resolve));
    const png = Object.assign(new PNG({ ...PLAIN_GRAY, deflateFactory: () => deflate }), picture);
    const chunks = [];
    png.on('data', (chunk) => chunks.push(chunk)).pack();

    const rows = await packed;
    const zlib = new Zlib({ level: 0 }, (stored) => listeners.data(asBuffer(stored)));
    for (let at = 0; at < rows.length; at += BYTES_PER_SLICE) {
        await pace();
        zlib.push(rows.subarray(at, at + BYTES_PER_SLICE), at + BYTES_PER_SLICE >= rows.length);
    }
    listeners.end();
    const bytes = Buffer.concat(chunks);
    return new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);
}

export async function grayPngUri(picture) {
    const png = await grayPng(picture, createPace());
    return `data:image/png;base64,${asBuffer(png).toString('base64')}`;
}
