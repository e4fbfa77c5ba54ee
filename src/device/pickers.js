// Each picker resolves to a source, or to null if the user backed out. A source is
// { name, statedBytes, open(): { uri, size, read() }, discard() }. Its sheet may close once `discard` has resolved.
import { Asset } from 'expo-asset';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { getPendingResultAsync, launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking, Platform } from 'react-native';

import { checkFileSize } from '../photo/header';
import { LEAST_FREE_BYTES, logHidden, needingSpace, PhotoAccessDenied, UserError } from '../utilities/errors';
import { deleteCacheCopy, isCacheCopy, newCacheFile } from './cache';
import { writeFile } from './files';
import { asNoSpace } from './space';
import storage from './storage';

const INTENT_KEY = 'picking-for';

// iOS's pickers answer while they are still sliding away. A dialog that closes in that time dismisses the picker in
// place of itself, and stays as a layer that takes every touch.
const PICKER_LEAVING_MS = 600;
const pickerLeaving = () => Platform.OS === 'ios' && new Promise((resolve) => setTimeout(resolve, PICKER_LEAVING_MS));

// With these the file arrives as it is. Any other choice recompresses it before the limits are checked.
const UNALTERED = {
    mediaTypes: ['images'],
    quality: 1,
    allowsEditing: false,
    preferredAssetRepresentationMode: 'current',
    exif: false,
    base64: false,
};

// Android's picker gives a media id as the name, or the random name of its own copy.
const MACHINE_NAME = /^(\d+|[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12})(\.\w+)?$/i;

// If Android recreates the activity during a pick and the process lives on, the library no longer opens: it still
// waits for that pick. The file browser is another module, and does open.
let libraryIsWaiting = false;
let libraryIsStuck = false;
// A pick's result can be parked a moment after the app has started and found none.
let lostIntent;

const stuckLibrary = () =>
    new UserError('Photos cannot open just now', 'Use Browse files, or close the app fully and reopen it.');

const lostPick = () =>
    new UserError('No photo arrived', 'Android closed the app while you were choosing. Use Browse files to get it.');

function notHandedOver(cause) {
    const hint = 'If it is stored in the cloud, download it to this device first.';
    throw asNoSpace(cause, new UserError('The photo could not be opened', hint, { cause }));
}

async function copyIn(original, copy) {
    await original.copy(copy).catch(notHandedOver);
    if (copy.size > 0) return;
    // An Expo Go with expo-file-system before 58.0.14 copies nothing from a provider that streams. `bytes` reads it.
    const bytes = await original.bytes().catch(notHandedOver);
    checkFileSize(bytes.length);
    await writeFile(copy, bytes);
}

function sourceAt(uri, name, statedBytes) {
    let localUri = uri;
    const leaving = pickerLeaving();
    return {
        name: name ?? '',
        statedBytes,
        async open() {
            if (!isCacheCopy(uri)) {
                localUri = newCacheFile().uri;
                await needingSpace(LEAST_FREE_BYTES + (statedBytes ?? 0), () =>
                    copyIn(new File(uri), new File(localUri)),
                );
            }
            const file = new File(localUri);
            return { uri: localUri, size: file.size, read: () => file.bytes().catch(notHandedOver) };
        },
        async discard() {
            deleteCacheCopy(localUri);
            await leaving;
        },
    };
}

function librarySource(result) {
    const asset = result?.assets?.[0];
    return asset ? sourceAt(asset.uri, MACHINE_NAME.test(asset.fileName) ? '' : asset.fileName, asset.fileSize) : null;
}

async function takeIntent() {
    const text = await storage.get(INTENT_KEY).catch(logHidden);
    if (!text) return undefined;
    await storage.remove(INTENT_KEY).catch(logHidden);
    return JSON.parse(text);
}

const pickers = {
    /** `intent` is handed back by `resume` if Android destroys the app while the picker is open. */
    async library(intent) {
        if (libraryIsStuck) throw stuckLibrary();
        // Launching the picker checks no permission by itself.
        if (!(await requestMediaLibraryPermissionsAsync()).granted) throw new PhotoAccessDenied();
        await storage.set(INTENT_KEY, JSON.stringify(intent));
        lostIntent = undefined;
        libraryIsWaiting = true;
        try {
            return librarySource(await launchImageLibraryAsync(UNALTERED).catch(notHandedOver));
        } finally {
            libraryIsWaiting = libraryIsStuck = false;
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

    /**
     * The pick that Android cut off by destroying the app, as { ...intent, pick }, or null. `pick` gives the photo if
     * it was parked. Only `atLaunch` does an intent with no result mean that it was lost: later, it is still under way.
     */
    async resume({ atLaunch }) {
        const parked = getPendingResultAsync();
        if ((await parked.catch(logHidden)) !== null) {
            const intent = (await takeIntent()) ?? lostIntent;
            return { ...intent, pick: () => parked.then(librarySource, notHandedOver) };
        }
        if (!atLaunch) return null;
        libraryIsStuck = libraryIsWaiting;
        lostIntent = await takeIntent();
        return lostIntent && Platform.OS === 'android'
            ? { ...lostIntent, pick: () => Promise.reject(lostPick()) }
            : null;
    },

    openSettings: () => Linking.openSettings(),
};

export default pickers;
