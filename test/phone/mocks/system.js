// What the system's pickers and printer do, arranged by a test.
import { randomUUID } from 'node:crypto';

import { getDocumentAsync } from 'expo-document-picker';
import { getPendingResultAsync, launchImageLibraryAsync, requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { card, pngOf } from '../../support/pictures';
import { disk } from './fileSystem';
import { system } from './manipulator';

const CANCELLED = { canceled: true, assets: null };
export const PDF = '%PDF-1.4 a printed report %%EOF\n';

const newPrintFile = (pdf) => disk.plant(`cache/Print/${randomUUID()}.pdf`, pdf);

/** iOS wraps its base64 in lines. */
export const printed = (pdf = PDF) => ({
    uri: newPrintFile(pdf),
    base64: Buffer.from(pdf).toString('base64').replace(/.{16}/g, '$&\n'),
});

/** Android makes its file before it prints, and leaves it behind if the printing then hangs or fails. */
export function printingHangs() {
    newPrintFile('');
    return new Promise(() => {});
}

export async function printingFails() {
    newPrintFile('%PDF');
    throw new Error('An error occurred while writing the PDF data');
}

export function resetSystem() {
    disk.reset();
    system.reset();
    requestMediaLibraryPermissionsAsync.mockReset().mockResolvedValue({ granted: true });
    launchImageLibraryAsync.mockReset().mockResolvedValue(CANCELLED);
    getPendingResultAsync.mockReset().mockResolvedValue(null);
    getDocumentAsync.mockReset().mockResolvedValue(CANCELLED);
    printToFileAsync.mockReset().mockImplementation(async () => printed());
    shareAsync.mockReset().mockResolvedValue();
}

/** Makes both pickers answer with this file, and the decoder with `png` at the size `upright`. */
export function offerPhoto({
    bytes = pngOf(card(40, 30)),
    png = bytes,
    upright = { width: 40, height: 30 },
    size = bytes.length,
    fileName = 'IMG_7.HEIC',
    mimeType = 'image/jpeg',
} = {}) {
    Object.assign(system, { png, size: upright });
    const picked = (asset) => ({ canceled: false, assets: [asset] });
    const fromLibrary = () =>
        picked({ uri: disk.plant('cache/ImagePicker/copy.jpeg', bytes), fileName, fileSize: size });
    launchImageLibraryAsync.mockImplementation(async () => fromLibrary());
    getDocumentAsync.mockImplementation(async ({ type = '*/*', copyToCacheDirectory = true }) => {
        // The browser greys out a file of any other type.
        if (![type].flat().some((each) => [mimeType, 'image/*', '*/*'].includes(each))) return CANCELLED;
        const original = disk.plant('provider/original', bytes);
        // iOS always hands over a copy in its Inbox, which lies outside the app's cache.
        const given = Platform.OS === 'ios' ? disk.plant('tmp/Inbox/copy', bytes) : original;
        const uri = copyToCacheDirectory ? disk.plant('cache/DocumentPicker/copy', bytes) : given;
        return picked({ uri, name: 'Trip.jpg', size });
    });
    return { fromLibrary };
}

/**
 * Android recreates the activity while the library is open: that launch never settles, and the next is answered
 * "cancelled" at once. The returned function ends the first launch, which no phone does, so that later tests start clean.
 */
export function losePick() {
    let end;
    launchImageLibraryAsync.mockImplementationOnce(() => new Promise((resolve) => (end = resolve)));
    launchImageLibraryAsync.mockResolvedValueOnce(CANCELLED);
    return () => end(CANCELLED);
}
