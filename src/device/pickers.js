// Each picker resolves to a source, or to null if the user backed out. A source is
// { name, statedBytes, open(): { uri, size, read() }, discard() }.
import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { getPendingResultAsync, launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking, Platform } from 'react-native';

import { logHidden, PhotoAccessDenied, UserError } from '../utilities/errors';
import { deleteCacheCopy, isCacheCopy, OWN_CACHE } from './cache';
import { asNoSpace } from './space';
import storage from './storage';

const INTENT_KEY = 'picking-for';

// With these the file arrives as it is. Any other choice recompresses it before the limits are checked.
const UNALTERED = {
    mediaTypes: ['images'],
    quality: 1,
    allowsEditing: false,
    preferredAssetRepresentationMode: 'current',
    exif: false,
    base64: false,
};

function notHandedOver(cause) {
    const hint = 'If it is stored in the cloud, download it to this device first.';
    throw asNoSpace(cause, new UserError('The photo could not be opened', hint, { cause }));
}

function sourceAt(uri, name, statedBytes) {
    let localUri = uri;
    return {
        name: name ?? '',
        statedBytes,
        async open() {
            if (!isCacheCopy(uri)) {
                const folder = new Directory(Paths.cache, OWN_CACHE);
                folder.create({ idempotent: true });
                localUri = new File(folder, randomUUID()).uri;
                await new File(uri).copy(new File(localUri)).catch(notHandedOver);
            }
            const file = new File(localUri);
            return { uri: localUri, size: file.size, read: () => file.bytes() };
        },
        discard: () => deleteCacheCopy(localUri),
    };
}

function librarySource(result) {
    const asset = result?.assets?.[0];
    return asset ? sourceAt(asset.uri, asset.fileName, asset.fileSize) : null;
}

const pickers = {
    /** `intent` is handed back by `resume` if Android destroys the app while the picker is open. */
    async library(intent) {
        // Launching the picker checks no permission by itself.
        if (!(await requestMediaLibraryPermissionsAsync()).granted) throw new PhotoAccessDenied();
        await storage.set(INTENT_KEY, JSON.stringify(intent));
        try {
            return librarySource(await launchImageLibraryAsync(UNALTERED).catch(notHandedOver));
        } finally {
            await storage.remove(INTENT_KEY).catch(logHidden);
        }
    },

    async browser() {
        // Android's own copy has no size limit and blocks the screen, so there `open` makes the copy.
        const options = { type: 'image/*', copyToCacheDirectory: Platform.OS === 'ios' };
        const asset = (await getDocumentAsync(options).catch(notHandedOver)).assets?.[0];
        return asset ? sourceAt(asset.uri, asset.name, asset.size) : null;
    },

    async example() {
        // In an Android release an image asset counts as downloaded while its "local URI" is only a resource name.
        // A fresh Asset has no such state, so it is copied to a real file.
        const { name, type, hash, uri } = Asset.fromModule(require('../../assets/photos/example.png'));
        const { localUri } = await new Asset({ name, type, hash, uri }).downloadAsync();
        return sourceAt(localUri);
    },

    /** The pick that Android parked when it destroyed the app, as { ...intent, pick }, or null. */
    async resume() {
        const parked = getPendingResultAsync();
        if ((await parked.catch(logHidden)) === null) return null;
        const intent = (await storage.get(INTENT_KEY).catch(logHidden)) ?? null;
        await storage.remove(INTENT_KEY).catch(logHidden);
        return { ...JSON.parse(intent), pick: () => parked.then(librarySource, notHandedOver) };
    },

    openSettings: () => Linking.openSettings(),
};

export default pickers;
