import { launchImageLibraryAsync } from 'expo-image-picker';
import { Platform } from 'react-native';

import { sweepCache } from '../../src/device/cache';
import decoder from '../../src/device/decoder';
import pickers from '../../src/device/pickers';
import storage from '../../src/device/storage';
import { preparePhoto } from '../../src/photo/preparePhoto';
import { createPace } from '../../src/utilities/pacing';
import { DECODER_PNGS, graysOf } from '../support/colour';
import { gif, heif } from '../support/headers';
import { card, pngOf } from '../support/pictures';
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
    offerPhoto({ bytes: HEIC, png, upright: { width: 3, height: 1 } });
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

test('a small photo is redrawn at its own size, and the original is left alone', async () => {
    offerPhoto();
    await importWith('browser');
    expect(system.resizes).toEqual([{ width: 40, height: 30 }]);
    expect(disk.filesIn('provider')).toEqual(Platform.OS === 'android' ? ['original'] : []);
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
        expect(system.decodes).toBe(0);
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

test('copies left by a killed run are swept', () => {
    for (const folder of ['ImagePicker', 'DocumentPicker', 'ImageManipulator', 'Print', 'Import'])
        disk.plant(`cache/${folder}/left`, 'x');
    sweepCache();
    expect(disk.filesIn('cache')).toEqual([]);
});
