import { getDocumentAsync } from 'expo-document-picker';

import { fetchAsset } from './assets.web';

const sourceOf = (blob) => ({
    name: blob.name ?? '',
    statedBytes: blob.size,
    open: async () => ({ blob, size: blob.size, read: async () => new Uint8Array(await blob.arrayBuffer()) }),
    discard() {},
});

async function choose() {
    const asset = (await getDocumentAsync({ type: 'image/*', base64: false })).assets?.[0];
    if (!asset) return null;
    URL.revokeObjectURL(asset.uri);
    return sourceOf(asset.file);
}

const example = fetchAsset(require('../../assets/photos/example.png'));

const pickers = {
    // A browser has one chooser for both. expo-image-picker's would judge the file by its MIME type.
    library: choose,
    browser: choose,
    example: async () => sourceOf(await example),
    resume: async () => null,
};

export default pickers;
