// expo-image-manipulator's web version encodes a full-size PNG at every step and resizes in JavaScript, which takes
// seconds. The canvas does the same job natively, and converts to sRGB as it draws.
import { undecodable } from '../photo/refusals';
import { shrinkSteps } from '../photo/shrinking';

function redraw(image, { width, height }) {
    const canvas = new OffscreenCanvas(width, height);
    canvas.getContext('2d', { willReadFrequently: true }).drawImage(image, 0, 0, width, height);
    return canvas;
}

const decoder = {
    async decode({ blob }) {
        let bitmap;
        try {
            // Without its MIME type, the content alone decides the format.
            bitmap = await createImageBitmap(blob.slice());
            const upright = { width: bitmap.width, height: bitmap.height };
            const png = await shrinkSteps(upright).reduce(redraw, bitmap).convertToBlob({ type: 'image/png' });
            return { png: new Uint8Array(await png.arrayBuffer()), upright };
        } catch (error) {
            throw undecodable(error);
        } finally {
            bitmap?.close();
        }
    },
};

export default decoder;
