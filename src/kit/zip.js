import CRC32 from 'crc-32';
import { Zip } from 'fflate';

import { baseName } from './fileNames';

const CHUNK_BYTES = 524_288;
// Info-ZIP's unzip reads the names of entries from any other system as a DOS code page, even when flagged as UTF-8.
const UNIX_FILE = { os: 3, attrs: 0o100644 * 2 ** 16 };

/**
 * Streams files from disk into a flat ZIP, through `write`. Entries are stored: on Hermes, deflating the model takes
 * over ten seconds. The checksum comes from crc-32, which is three times as fast there as fflate's own.
 */
export async function zipFiles(entries, write, { files, pace }) {
    const zip = new Zip((error, chunk) => {
        if (error) throw error;
        write(chunk);
    });
    for (const { path, bytes } of entries) {
        const entry = { filename: baseName(path), compression: 0, size: bytes, crc: 0, ...UNIX_FILE };
        zip.add(entry);
        for (let offset = 0; offset < bytes; offset += CHUNK_BYTES) {
            const chunk = await files.read(path, { offset, length: CHUNK_BYTES });
            entry.crc = CRC32.buf(chunk, entry.crc);
            entry.ondata(null, chunk, offset + CHUNK_BYTES >= bytes);
            await pace();
        }
    }
    zip.end();
}
