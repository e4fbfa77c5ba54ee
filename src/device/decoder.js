import { Mutex } from 'async-mutex';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

import { pngChunks } from '../photo/bytes';
import { undecodable } from '../photo/refusals';
import { shrinkSteps } from '../photo/shrinking';
import { NoSpaceError } from '../utilities/errors';
import { deleteCacheCopy } from './cache';
import { asNoSpace, isNearlyFull } from './space';

// A full-size bitmap is up to 160 MB, and a cancelled import may still be decoding when the next one starts.
const oneAtATime = new Mutex();

async function render(context, read) {
    const image = await context.renderAsync();
    try {
        return await read(image);
    } finally {
        image.release();
    }
}

async function decode(uri) {
    if (isNearlyFull()) throw new NoSpaceError();
    let context;
    let saved;
    try {
        context = ImageManipulator.manipulate(uri);
        // The decode applies the EXIF orientation, so only its result knows the upright size.
        const upright = await render(context, ({ width, height }) => ({ width, height }));
        // There is a resize even at the same size: without one, iOS keeps the source's colour model.
        for (const size of shrinkSteps(upright)) context.resize(size);
        saved = await render(context, (image) => image.saveAsync({ format: SaveFormat.PNG }));
        const png = await new File(saved.uri).bytes();
        // Android reports success after a full disk has cut the file short.
        if (!pngChunks(png).has('IEND')) throw new NoSpaceError();
        return { png, upright };
    } catch (error) {
        throw asNoSpace(error, undecodable(error));
    } finally {
        context?.release();
        if (saved) deleteCacheCopy(saved.uri);
    }
}

const decoder = {
    /** The upright picture at working size as a `png`, and the `upright` size of the original. */
    decode: ({ uri }) => oneAtATime.runExclusive(() => decode(uri)),
};

export default decoder;
