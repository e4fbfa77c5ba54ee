import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';

import { logHidden } from '../utilities/errors';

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

const fetchExample = () =>
    fetch(Asset.fromModule(require('../../assets/photos/example.png')).uri).then((reply) => reply.blob());

// Fetched as the page loads, so that it works offline. If that fails, each use tries again.
const example = fetchExample().catch(logHidden);

const pickers = {
    // A browser has one chooser for both. expo-image-picker's would judge the file by its MIME type.
    library: choose,
    browser: choose,
    example: async () => sourceOf((await example) ?? (await fetchExample())),
    resume: async () => null,
};

export default pickers;
