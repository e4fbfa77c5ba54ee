// expo-image-manipulator. The system's decoding cannot run here, so each test says what comes out of it.
import { randomUUID } from 'node:crypto';

import jpeg from 'jpeg-js';
import { PNG } from 'pngjs';
import { Platform } from 'react-native';

import { pngChunks } from '../../../src/photo/chunks';
import { withChunk } from '../../support/pngChunk.mjs';
import { disk, File } from './fileSystem';

const RGB = 2;

/**
 * Set `size` (the decoded size; null if undecodable) and `png` (the picture once redrawn). The rest is a record of
 * use: the files `opened` from outside, the `resizes`, and the PNG last `saved`.
 */
export const system = {
    reset: () => Object.assign(system, { size: null, png: null, opened: [], resizes: [], saved: null, unreleased: 0 }),
};

function shared(object) {
    system.unreleased++;
    return { ...object, release: () => system.unreleased-- };
}

/** Neither platform converts to sRGB, so whatever is saved keeps the picture's colour space. */
const inSameSpace = (png) =>
    [...pngChunks(system.png)]
        .filter(([type]) => ['cICP', 'iCCP'].includes(type))
        .reduce((tagged, [type, data]) => withChunk(tagged, type, data), png);

/** Android saves an opaque 8-bit RGBA bitmap with no alpha. Any other form is left as the test gave it. */
function redrawnPng() {
    const chunks = pngChunks(system.png);
    const isRgba = chunks.has('IEND') && chunks.get('IHDR').subarray(8, 10).join() === '8,6';
    const pixels = Platform.OS === 'android' && isRgba && PNG.sync.read(system.png);
    const isOpaque = pixels && pixels.data.every((value, i) => i % 4 < 3 || value === 255);
    return isOpaque ? inSameSpace(PNG.sync.write(pixels, { colorType: RGB })) : system.png;
}

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

export const ImageManipulator = {
    manipulate(uri) {
        const bytes = new File(uri).exists && disk.read(uri);
        // A JPEG that was saved here really decodes, and keeps its 8 bits until something redraws it.
        let decoded = uri.includes('/ImageManipulator/') && jpeg.decode(bytes);
        if (!decoded) system.opened.push(bytes);
        let size = decoded || (bytes && system.size);

        async function saveAsync({ format = 'jpeg', compress = 1 } = {}) {
            if (format === 'png') system.saved = decoded ? inSameSpace(PNG.sync.write(decoded)) : redrawnPng();
            const file = format === 'png' ? system.saved : jpeg.encode(PNG.sync.read(system.png), 100 * compress).data;
            return { uri: disk.plant(`cache/ImageManipulator/${randomUUID()}.${format}`, file) };
        }

        return shared({
            resize(to) {
                system.resizes.push(to);
                size &&= to;
                decoded = null;
            },
            async renderAsync() {
                if (!size) throw new Error(`File '${uri}' is not readable`);
                return shared({ width: size.width, height: size.height, saveAsync });
            },
        });
    },
};
