// All that leans on pngjs's internals. Its public calls read or write a whole picture at once, which on Hermes freezes
// the screen for a second or more, so its row filter and its packer are driven directly. pngjs is pinned, and
// test/core/pngjsInternals.test.js fails if they change.
import { PNG } from 'pngjs/browser';

import { asBuffer } from '../utilities/bytes';

const THROUGH_HEADER = 33;

/** For a PNG that is not interlaced: a function that takes its inflated bytes and calls `onRow` with each row. */
export function createUnfilter(png, onRow) {
    const reader = new PNG();
    reader.write(asBuffer(png.subarray(0, THROUGH_HEADER)));
    const stream = reader._parser._filter;
    stream._filter.write = onRow;
    return (inflated) => stream.write(asBuffer(inflated));
}

let packer;

/** pngjs's packer for 8-bit gray with no filter: `packIHDR`, `filterData` and `packIEND`. */
export const grayPacker = () =>
    (packer ??= new PNG({ colorType: 0, inputColorType: 0, inputHasAlpha: false, filterType: 0 })._packer._packer);
