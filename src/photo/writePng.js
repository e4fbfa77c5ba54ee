import { Buffer } from 'buffer';
import { zlibSync } from 'fflate';
import { PNG } from 'pngjs/browser';

// 8-bit gray with no metadata, filter or compression: on Hermes, pngjs's defaults take several seconds for one photo.
const PLAIN_GRAY = { colorType: 0, inputColorType: 0, inputHasAlpha: false, filterType: 0, deflateLevel: 0 };
const BYTES_PER_SLICE = 262_144;

/** A small picture as a data URI, at once. */
export const grayPngUri = (picture) =>
    `data:image/png;base64,${PNG.sync.write(picture, PLAIN_GRAY).toString('base64')}`;

/** A picture of any size as PNG bytes, at the given pace. */
export async function grayPng(picture, pace) {
    // pngjs's own zlib is slow even when it only stores, and cannot pause. It takes another as a stream, so this one
    // collects the rows from it and plays fflate's result back in slices.
    const listeners = {};
    const deflate = { on: (event, listener) => (listeners[event] = listener) };
    const rows = new Promise((resolve) => (deflate.end = resolve));
    const png = Object.assign(new PNG({ ...PLAIN_GRAY, deflateFactory: () => deflate }), picture);
    const chunks = [];
    png.on('data', (chunk) => chunks.push(chunk)).pack();
    await rows;
    await pace();

    const stored = zlibSync(await rows, { level: 0 });
    for (let at = 0; at < stored.length; at += BYTES_PER_SLICE) {
        await pace();
        listeners.data(
            Buffer.from(stored.buffer, stored.byteOffset + at, Math.min(BYTES_PER_SLICE, stored.length - at)),
        );
    }
    listeners.end();
    const bytes = Buffer.concat(chunks);
    return new Uint8Array(bytes.buffer, bytes.byteOffset, bytes.length);
}
