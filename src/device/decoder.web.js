// expo-image-manipulator's web version encodes a full-size PNG at every step and resizes in JavaScript, which takes
// seconds. The canvas does the same job natively, and converts to sRGB as it draws.
import { checkPixelCount } from '../photo/header';
import { undecodable } from '../photo/refusals';
import { shrinkSteps } from '../photo/shrinking';

const PIXELS_PER_SLICE = 2_000_000;

async function redraw(image, { width, height }, pace) {
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d', { willReadFrequently: true });
    // The default quality rounds down, which darkens the picture by half a level at each step.
    context.imageSmoothingQuality = 'high';
    const rows = Math.ceil(PIXELS_PER_SLICE / width);
    for (let top = 0; top < height; top += rows) {
        const band = new Path2D();
        band.rect(0, top, width, rows);
        context.save();
        context.clip(band);
        context.drawImage(image, 0, 0, width, height);
        context.restore();
        // A canvas puts its drawing off until it is read.
        context.getImageData(0, 0, 1, 1);
        await pace();
    }
    return canvas;
}

const decoder = {
    async decode({ blob }, { mended, pace }) {
        let bitmap;
        try {
            // Without its MIME type, the content alone decides the format.
            bitmap = await createImageBitmap(new Blob([mended ?? blob]));
            const size = { width: bitmap.width, height: bitmap.height };
            checkPixelCount(size);
            let image = bitmap;
            for (const step of shrinkSteps(size)) image = await redraw(image, step, pace);
            return { decoded: image.getContext('2d').getImageData(0, 0, image.width, image.height), size };
        } catch (error) {
            throw undecodable(error);
        } finally {
            bitmap?.close();
        }
    },
};

export default decoder;
