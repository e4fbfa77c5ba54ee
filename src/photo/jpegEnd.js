// Some phones save a whole JPEG with no end marker, and a download that stopped part-way has none either. Decoders
// show both without complaint, each with filler of its own, so the two are told apart by counting the coded blocks.
import { spliced } from '../utilities/bytes';
import { skipScans } from './jpegScans';
import { END } from './jpegSegments';
import { cutShort } from './refusals';

const END_OF_BLOCK = 0;
// A picture's last bytes may happen to be zero. More than this many are the padding of an unfinished download.
const MOST_FINAL_ZEROS = 4;
const PROBE = { length: 64, stride: 16_384 };

const areZeros = (bytes, from, to) => bytes.subarray(Math.max(0, from), to).every((byte) => byte === 0);

/** A place early in the zeros that end the file, or else its length. Counting blocks beyond it would take seconds. */
function earlyInPadding(bytes) {
    let found = bytes.length;
    for (let at = found; at > 0 && areZeros(bytes, at - PROBE.length, at); at -= PROBE.stride) found = at;
    return found;
}

/** Slices of work that give the file with an end marker, if its `frame` is whole in its `scans`. Throws if not. */
export function* withEndMarker(bytes, { frame, scans }) {
    const last = scans[scans.length - 1];
    // With tables fitted to the picture, zeros can code a plain area. Those stop exactly where the file does.
    const zerosArePlain = last.parts.every(({ ac }) => ac?.symbols[0] === END_OF_BLOCK);
    const lastEnd = zerosArePlain ? last.end : Math.min(last.end, earlyInPadding(bytes));
    const end = yield* skipScans(bytes, frame, [...scans.slice(0, -1), { ...last, end: lastEnd }]);
    const endsInZeros = areZeros(bytes, end - MOST_FINAL_ZEROS - 1, end + 1);
    if (endsInZeros && !(zerosArePlain && end === bytes.length)) throw cutShort();
    return spliced(bytes, end, bytes.length, [0xff, END]);
}
