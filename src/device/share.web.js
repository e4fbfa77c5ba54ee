import { baseName } from '../kit/fileNames';
import { fileBlob } from './files';

const DOWNLOAD_START_MS = 60_000;

const share = {
    async file(path, { mimeType }) {
        const href = URL.createObjectURL(new Blob([await fileBlob(path)], { type: mimeType }));
        Object.assign(document.createElement('a'), { href, download: baseName(path) }).click();
        setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
    },
};

export default share;
