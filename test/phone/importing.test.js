import { getDocumentAsync } from 'expo-document-picker';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';
import { PNG } from 'pngjs';
import { Platform } from 'react-native';

import { sweepCache } from '../../src/device/cache';
import decoder from '../../src/device/decoder';
import pickers from '../../src/device/pickers';
import storage from '../../src/device/storage';
import { preparePhoto } from '../../src/photo/preparePhoto';
import { createPace } from '../../src/utilities/pacing';
import { DECODER_PNGS, graysOf, P3_PROFILE, withProfile } from '../support/colour';
import { gif, heif, webp } from '../support/headers';
import { card, exifOf, jpegOf, pngOf, storedAs } from '../support/pictures';
import { withChunk } from '../support/pngChunk.mjs';
import { randomFrom } from '../support/random.mjs';
import { disk } from './mocks/fileSystem';
import { system } from './mocks/manipulator';
import { offerPhoto } from './mocks/system';

const importWith = async (picker) =>
    preparePhoto(await pickers[picker]({}), { decoder, pace: createPace(), onProgress() {} });
const HEIC = heif(['heic', 'mif1'], 6000, 4000);

afterEach(() => {
    expect({ copies: disk.filesIn('cache'), bitmaps: system.unreleased }).toEqual({ copies: [], bitmaps: 0 });
});

test.each(DECODER_PNGS)('a decoded PNG in %s becomes sRGB luma over white', async (_, png, grays) => {
    offerPhoto({ bytes: png, upright: { width: 3, height: 1 } });
    const result = graysOf((await importWith('library')).png);
    expect(result).toHaveLength(3);
    result.forEach((gray, i) => expect(Math.abs(gray - grays[i])).toBeLessThanOrEqual(grays[i] % 255 ? 1 : 0));
});

test('the upright size comes from the decoder, and the shrinking ends at the working size', async () => {
    offerPhoto({ bytes: HEIC, png: pngOf(card(4, 6)), upright: { width: 4000, height: 6000 } });
    expect(await importWith('library')).toMatchObject({
        upright: { width: 4000, height: 6000 },
        sourceBytes: HEIC.length,
    });
    expect(system.resizes.at(-1)).toEqual({ width: 1365, height: 2048 });
    expect(launchImageLibraryAsync).toHaveBeenCalledWith(
        expect.objectContaining({ quality: 1, allowsEditing: false, preferredAssetRepresentationMode: 'current' }),
    );
});

test('a small photo is redrawn at its own size', async () => {
    offerPhoto();
    await importWith('browser');
    expect(system.resizes).toEqual([{ width: 40, height: 30 }]);
});

test.each([
    ['imported', pngOf(card(40, 30)), null],
    ['refused', gif(2), null],
    ['refused for its stated size', gif(1), 50e6],
])("a file outside the app's cache may be the user's original, and is left alone once %s", async (_, bytes, size) => {
    offerPhoto({ bytes });
    const uri = disk.plant(Platform.OS === 'ios' ? 'iCloud/Trip.jpg' : 'provider/Trip.jpg', bytes);
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Trip.jpg', size }] });
    await Promise.allSettled([importWith('browser')]);
    expect(disk.read(uri)).toEqual(bytes);
});

test.each(['jpeg', 'png', 'webp', 'gif', 'bmp', 'heic', 'avif'])('Browse files offers image/%s', async (subtype) => {
    offerPhoto({ mimeType: `image/${subtype}` });
    const source = await pickers.browser();
    expect(source.name).toBe('Trip.jpg');
    source.discard();
});

describe('a Display P3 photo', () => {
    const random = randomFrom(3);
    const [width, height] = [64, 48];
    const data = Uint16Array.from({ length: 4 * width * height }, (_, i) =>
        i % 4 === 3 ? 65535 : 65535 * (0.45 + 0.4 * Math.sin(((i >> 2) % width) / 9 + 2 * (i % 4)) + 0.1 * random()),
    );
    const png = withProfile(PNG.sync.write({ width, height, data }, { bitDepth: 16 }), P3_PROFILE);

    async function imported(bytes) {
        offerPhoto({ bytes, png, upright: { width, height } });
        const { picture } = await importWith('library');
        return { grays: picture.data, bitDepth: system.saved[24] };
    }

    test('is read in 8 bits on iOS, with the same grays, unless it may be transparent', async () => {
        const direct = await imported(heif(['heic'], width, height, 'urn:mpeg:hevc:2015:auxid:1'));
        const ordinary = await imported(heif(['heic'], width, height));
        expect([direct.bitDepth, ordinary.bitDepth]).toEqual([16, Platform.OS === 'ios' ? 8 : 16]);
        const error = direct.grays.reduce((sum, gray, i) => sum + Math.abs(gray - ordinary.grays[i]), 0);
        expect(error / direct.grays.length).toBeLessThan(1);
    });
});

describe.each([
    ['WebP', (stored, exif) => webp(stored.width, stored.height, { exif })],
    ['PNG', (stored, exif) => withChunk(pngOf(stored), 'eXIf', exif)],
])('a %s', (_, fileOf) => {
    test.each([2, 3, 4, 5, 6, 7, 8])('with EXIF orientation %i is turned upright, once', async (orientation) => {
        const stored = storedAs(card(8, 12), orientation);
        const exif = exifOf({ orientation });
        offerPhoto({ bytes: fileOf(stored, exif), png: pngOf(stored), upright: stored });
        expect(await importWith('library')).toMatchObject({ picture: card(8, 12), upright: { width: 8, height: 12 } });
        expect(system.opened.map((bytes) => bytes.includes(exif))).toEqual([false]);
    });
});

test('a JPEG with no end marker reaches the decoder with one', async () => {
    const jpeg = jpegOf(card(40, 30));
    offerPhoto({ bytes: jpeg.subarray(0, -2), png: pngOf(card(40, 30)) });
    await importWith('browser');
    expect(system.opened).toEqual([jpeg]);
});

test('a picture that decodes larger than its header says is too large', async () => {
    offerPhoto({ upright: { width: 9000, height: 9000 } });
    await expect(importWith('library')).rejects.toThrow('Image too large');
    expect(system.resizes).toEqual([]);
});

test.each([
    ['a build of the app', false],
    ['an older Expo Go', true],
])('in %s, a provider that streams gives its photo, within the size limit', async (_, skipsPipes) => {
    Object.assign(disk, { providerStreams: true, skipsPipes });
    offerPhoto({ size: null });
    expect((await importWith('browser')).picture).toEqual(card(40, 30));
    offerPhoto({ bytes: Buffer.alloc(40_000_001), size: null });
    await expect(importWith('browser')).rejects.toThrow('Image too large');
});

describe.each(['library', 'browser'])('from the %s', (picker) => {
    test.each([
        ['a stated 50 MB', () => ({ size: 50e6 }), 'Image too large'],
        [
            'a file over 40 MB that states no size',
            () => ({ bytes: Buffer.alloc(40_000_001), size: null }),
            'Image too large',
        ],
        ['48 megapixels', () => ({ bytes: heif(['heic'], 8064, 6048) }), 'Image too large'],
        ['an animation', () => ({ bytes: gif(2) }), 'Unsupported image'],
    ])('%s is refused before decoding', async (_, photo, message) => {
        offerPhoto(photo());
        await expect(importWith(picker)).rejects.toThrow(message);
        expect(system.opened).toEqual([]);
    });

    test('backing out is no error', async () => {
        expect(await pickers[picker]({})).toBeNull();
    });
});

test('a file that the system cannot decode is unsupported', async () => {
    offerPhoto({ bytes: HEIC, upright: null });
    await expect(importWith('library')).rejects.toThrow('Unsupported image');
});

test('a PNG that a full disk cut short is not blamed on the photo', async () => {
    offerPhoto({ png: pngOf(card(40, 30)).subarray(0, 60) });
    await expect(importWith('library')).rejects.toThrow('Not enough space');
});

test('a nearly full disk is named before a photo is decoded', async () => {
    offerPhoto();
    disk.reported = 5e6;
    await expect(importWith('library')).rejects.toThrow('Not enough space');
    expect(system.opened).toEqual([]);
});

test("iOS's copy is deleted, though its path is spelt with /private", async () => {
    offerPhoto();
    const { assets } = await launchImageLibraryAsync();
    launchImageLibraryAsync.mockResolvedValue({
        assets: [{ ...assets[0], uri: assets[0].uri.replace('///', '///private/') }],
    });
    await importWith('library');
    expect(disk.filesIn('cache')).toEqual([]);
});

test('two imports never hold their bitmaps at the same time', async () => {
    const { fromLibrary } = offerPhoto();
    const [{ uri }] = fromLibrary().assets;
    const decodes = [decoder.decode({ uri }, {}), decoder.decode({ uri }, {})];
    await Promise.race(decodes);
    expect(system.resizes).toHaveLength(1);
    await Promise.all(decodes);
    sweepCache();
});

if (Platform.OS === 'android') {
    test('a file that is too large is refused without being copied', async () => {
        offerPhoto({ size: 50e6 });
        const source = await pickers.browser();
        expect([source.statedBytes, disk.filesIn('cache')]).toEqual([50e6, []]);
    });

    test('a disk that fills while a file is copied in asks for room for that file too', async () => {
        offerPhoto({ size: 30e6 });
        disk.room = 10;
        await expect(importWith('browser')).rejects.toMatchObject({ detail: expect.stringContaining('about 50 MB') });
    });
}

test("a picker's failure has its own message", async () => {
    launchImageLibraryAsync.mockRejectedValue(new Error('Cannot load representation of type public.heic'));
    await expect(importWith('library')).rejects.toThrow('The photo could not be opened');
});

test('what a pick is for is stored while the library is open, and only then', async () => {
    let stored;
    launchImageLibraryAsync.mockImplementation(async () => {
        stored = await storage.get('picking-for');
        return { canceled: true, assets: null };
    });
    await pickers.library({ replaceId: 'abc' });
    expect([JSON.parse(stored), await storage.keys()]).toEqual([{ replaceId: 'abc' }, []]);
});

test("a lost pick's purpose serves a result that is parked late, but no later pick", async () => {
    const purposeOfParked = async () => {
        getPendingResultAsync.mockResolvedValueOnce({ canceled: false, assets: [] });
        return (await pickers.resume({ atLaunch: false })).replaceId;
    };
    await storage.set('picking-for', JSON.stringify({ replaceId: 'abc' }));
    await pickers.resume({ atLaunch: true });
    expect(await purposeOfParked()).toBe('abc');
    await pickers.library({});
    expect(await purposeOfParked()).toBeUndefined();
});

test('copies left by a killed run are swept', () => {
    for (const folder of ['ImagePicker', 'DocumentPicker', 'ImageManipulator', 'Print', 'Import'])
        disk.plant(`cache/${folder}/left`, 'x');
    sweepCache();
    expect(disk.filesIn('cache')).toEqual([]);
});
