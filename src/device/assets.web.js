import { Asset } from 'expo-asset';

/** A bundled file as a Blob. Call this as the page loads, so that what needs the file works offline. */
export const fetchAsset = (asset) => fetch(Asset.fromModule(asset).uri).then((reply) => reply.blob());
