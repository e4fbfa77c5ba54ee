// expo-image-manipulator's web version encodes a full-size PNG at every step and resizes in JavaScript, which takes
// seconds. The canvas does the same job natively, and converts to sRGB as it draws.
import { checkPixelCount } from '../photo/header';
import { undecodable } from '../photo/refusals';
import { shrinkSteps } from '../photo/shrinking';

// The picture goes through all of its steps a band at a time: merely allocating a full-size canvas freezes the page.
const ROWS_PER_BAND = 64;
// More rows than the resizing reads around any one, so that bands meet without a seam.
const OVERLAP = 4;

/** A canvas with rows `top` to `bottom` of the bitmap as it is after `steps`. */
function bandOf(bitmap, steps, top, bottom) {
    const earlier = steps.slice(0, -1);
    const { width, height } = steps.at(-1);
    const sourceHeight = (earlier.at(-1) ?? bitmap).height;
    const scale = height / sourceHeight;
    const sourceTop = earlier.length > 0 ? Math.max(0, Math.floor(top / scale) - OVERLAP) : 0;
    const sourceBottom = Math.min(sourceHeight, Math.ceil(bottom / scale) + OVERLAP);
    const source = earlier.length > 0 ? bandOf(bitmap, earlier, sourceTop, sourceBottom) : bitmap;

    const canvas = new OffscreenCanvas(width, bottom - top);
    const context = canvas.getContext('2d', { willReadFrequently: true });
    // The default quality rounds down, which darkens the picture by half a level at each step.
    context.imageSmoothingQuality = 'high';
    context.drawImage(source, 0, sourceTop * scale - top, width, source.height * scale);
    return canvas;
}

async function shrink(bitmap, pace) {
    const steps = shrinkSteps(bitmap);
    const { width, height } = steps.at(-1);
    const data = new Uint8Array(4 * width * height);
    for (let top = 0; top < height; top += ROWS_PER_BAND) {
        const band = bandOf(bitmap, steps, top, Math.min(height, top + ROWS_PER_BAND));
        data.set(band.getContext('2d').getImageData(0, 0, width, band.height).data, 4 * width * top);
        await pace();
    }
    return { data, width, height };
}

const decoder = {
    async decode({ blob }, { bytesToDecode, pace }) {
        let bitmap;
        try {
            // Without its MIME type, the content alone decides the format.
            bitmap = await createImageBitmap(new Blob([bytesToDecode ?? blob]));
            const size = { width: bitmap.width, height: bitmap.height };
            checkPixelCount(size);
            return { decoded: await shrink(bitmap, pace), size };
        } catch (error) {
            throw undecodable(error);
        } finally {
            bitmap?.close();
        }
    },
};

export default decoder;
