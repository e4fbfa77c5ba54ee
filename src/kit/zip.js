import { zipSync } from 'fflate';

import { viewOf } from '../utilities/bytes';
import { baseName } from './fileNames';

export const CHUNK_BYTES = 524_288;
// Info-ZIP's unzip reads the names of entries from any other system as a DOS code page, even when flagged as UTF-8.
const STORED_UNIX_FILE = { level: 0, os: 3, attrs: 0o100644 * 2 ** 16 };

// Offsets in the ZIP format's three records. A checksum is followed by the stored size and the full size.
const LOCAL = { checksum: 14, nameLength: 26, name: 30 };
const CENTRAL = { checksum: 16, localOffset: 42, name: 46 };
const END = { directoryOffset: 16, length: 22 };

/**
 * Each entry's local header, and the directory that ends the file. fflate's streaming writer puts the sizes after the
 * data, which Java's ZipInputStream refuses for stored entries. So it zips empty files, and the figures are filled in.
 */
function recordsFor(entries) {
    const empty = Object.fromEntries(entries.map(({ path }) => [baseName(path), new Uint8Array(0)]));
    const records = zipSync(empty, STORED_UNIX_FILE);
    const view = viewOf(records);
    const fill = (at, values) => values.forEach((value, i) => view.setUint32(at + 4 * i, value, true));
    const directoryOffsetAt = records.length - END.length + END.directoryOffset;
    const directoryAt = view.getUint32(directoryOffsetAt, true);

    const headers = [];
    let [localAt, centralAt, dataBytes] = [0, directoryAt, 0];
    for (const { bytes, checksum } of entries) {
        const nameLength = view.getUint16(localAt + LOCAL.nameLength, true);
        fill(localAt + LOCAL.checksum, [checksum, bytes, bytes]);
        fill(centralAt + CENTRAL.checksum, [checksum, bytes, bytes]);
        fill(centralAt + CENTRAL.localOffset, [localAt + dataBytes]);
        headers.push(records.subarray(localAt, localAt + LOCAL.name + nameLength));
        localAt += LOCAL.name + nameLength;
        centralAt += CENTRAL.name + nameLength;
        dataBytes += bytes;
    }
    fill(directoryOffsetAt, [directoryAt + dataBytes]);
    return { headers, directory: records.subarray(directoryAt) };
}

/**
 * Streams files from disk into a flat ZIP, through `write`. An entry is { path, bytes, checksum }. Entries are stored:
 * on Hermes, deflating the model takes over ten seconds.
 */
export async function zipFiles(entries, write, { files, pace }) {
    const { headers, directory } = recordsFor(entries);
    for (const [i, { path, bytes }] of entries.entries()) {
        write(headers[i]);
        for (let offset = 0; offset < bytes; offset += CHUNK_BYTES) {
            write(await files.read(path, { offset, length: CHUNK_BYTES }));
            await pace();
        }
    }
    write(directory);
}
