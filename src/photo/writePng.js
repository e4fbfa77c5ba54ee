import { Buffer } from 'buffer';
import { Zlib } from 'fflate';

import { PIXELS_PER_SLICE, runNow } from '../utilities/pacing';
import { pngChecksum } from './chunks';
import { grayPacker } from './pngjsInternals';

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a);

/** On Hermes, the checksum in pngjs's own framing takes four times as long: a sixth of a whole build. */
function dataChunk(data) {
    const chunk = Buffer.alloc(data.length + 12);
    chunk.writeUInt32BE(data.length, 0);
    chunk.write('IDAT', 4, 'latin1');
    chunk.set(data, 8);
    chunk.writeInt32BE(pngChecksum('IDAT', data), data.length + 8);
    return chunk;
}

/** Slices of work that give a gray picture as PNG bytes. On Hermes, compressing them would take several seconds. */
export function* grayPng({ data, width, height }) {
    const packer = grayPacker();
    const chunks = [SIGNATURE, packer.packIHDR(width, height)];
    const zlib = new Zlib({ level: 0 }, (stored) => chunks.push(dataChunk(stored)));
    const step = width * Math.ceil(PIXELS_PER_SLICE / width);
    for (let at = 0; at < data.length; at += step) {
        const rows = data.subarray(at, at + step);
        zlib.push(packer.filterData(rows, width, rows.length / width), at + step >= data.length);
        yield;
    }
    return Buffer.concat([...chunks, packer.packIEND()]);
}

/** A small picture as a data URI. */
export const grayPngUri = (picture) => `data:image/png;base64,${runNow(grayPng(picture)).toString('base64')}`;
