import { Mutex } from 'async-mutex';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Platform } from 'react-native';

import { pngChunks } from '../photo/chunks';
import { checkPixelCount } from '../photo/header';
import { undecodable } from '../photo/refusals';
import { shrinkSteps } from '../photo/shrinking';
import { NoSpaceError } from '../utilities/errors';
import { deleteCacheCopy, newCacheFile } from './cache';
import { writeFile } from './files';
import { asNoSpace, isNearlyFull } from './space';

// A full-size bitmap is up to 160 MB, and a cancelled import may still be decoding when the next one starts.
const oneAtATime = new Mutex();

/** Runs `work` on a bitmap's holder, and then frees the bitmap. */
async function using(holder, work) {
    try {
        return await work(holder);
    } finally {
        holder.release();
    }
}

const opened = (uri, work) => using(ImageManipulator.manipulate(uri), work);
const rendered = async (context, work) => using(await context.renderAsync(), work);

async function decode(uri, { bytesToDecode, isOpaquePhoto }) {
    if (isNearlyFull()) throw new NoSpaceError();
    const copies = [];
    async function save(context, format) {
        const saved = await rendered(context, (image) => image.saveAsync({ format, compress: 1 }));
        copies.push(saved.uri);
        return saved.uri;
    }
    // iOS redraws a wide-colour photo in 16 bits, which takes twice as long to read. A JPEG has 8, and one that is
    // opened and saved with no resize is not redrawn.
    const throughJpeg = Platform.OS === 'ios' && isOpaquePhoto;

    try {
        if (bytesToDecode) {
            copies.push(newCacheFile().uri);
            await writeFile(new File(copies[0]), bytesToDecode);
        }
        const { size, shrunk } = await opened(bytesToDecode ? copies[0] : uri, async (context) => {
            // The decode applies the EXIF orientation, so only its result knows the size.
            const full = await rendered(context, ({ width, height }) => ({ width, height }));
            checkPixelCount(full);
            // There is a resize even at the same size: without one, iOS keeps the source's colour model.
            for (const step of shrinkSteps(full)) context.resize(step);
            return { size: full, shrunk: await save(context, throughJpeg ? SaveFormat.JPEG : SaveFormat.PNG) };
        });
        const saved = throughJpeg ? await opened(shrunk, (context) => save(context, SaveFormat.PNG)) : shrunk;
        const png = await new File(saved).bytes();
        // Android reports success after a full disk has cut the file short.
        if (!pngChunks(png).has('IEND')) throw new NoSpaceError();
        return { decoded: png, size };
    } catch (error) {
        throw asNoSpace(error, undecodable(error));
    } finally {
        copies.forEach(deleteCacheCopy);
    }
}

const decoder = {
    /** The picture `decoded` at working size, and its full `size`. `header` is from checkHeader. */
    decode: ({ uri }, header) => oneAtATime.runExclusive(() => decode(uri, header)),
};

export default decoder;
