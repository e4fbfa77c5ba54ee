import CRC32 from 'crc-32';

const AFTER_HEADER = 33;

export function chunkOf(type, data) {
    const chunk = Buffer.concat([Buffer.alloc(4), Buffer.from(type), Buffer.from(data), Buffer.alloc(4)]);
    chunk.writeUInt32BE(data.length);
    chunk.writeInt32BE(CRC32.buf(chunk.subarray(4, -4)), chunk.length - 4);
    return chunk;
}

/** The PNG with one more chunk, straight after its header. */
export const withChunk = (png, type, data) =>
    Buffer.concat([png.subarray(0, AFTER_HEADER), chunkOf(type, data), png.subarray(AFTER_HEADER)]);
