import fs from 'node:fs';

import * as fc from 'fast-check';

import { checkFileSize, checkHeader as headerSlices } from '../../src/photo/header';
import { UserError } from '../../src/utilities/errors';
import { runNow } from '../../src/utilities/pacing';
import { u32 } from '../support/bigEndian';
import { ENDLESS_FILES } from '../support/endlessFiles';
import { bmp, box, gif, heif, webp } from '../support/headers';
import { bytePerBlockJpeg } from '../support/jpegParts';
import { bytesOf, card, draw, exifOf, jpegOf, pngOf, withExif, withSegment } from '../support/pictures';
import { withChunk } from '../support/pngChunk.mjs';
import { randomFrom } from '../support/random.mjs';

const checkHeader = (bytes) => runNow(headerSlices(bytes));
const random = randomFrom(2);
const noisy = jpegOf(draw(90, 70, () => 256 * random()));
// Random colours, written by libjpeg's cjpeg with -progressive -restart 2.
const progressive = fs.readFileSync(`${__dirname}/../support/progressive.jpg`);
// Random colours, written by cjpeg with -sample 2x2: baseline 4:2:0, as cameras write it.
const subsampled = fs.readFileSync(`${__dirname}/../support/subsampled.jpg`);
// Faint patches on gray, by cjpeg with -progressive: its scans pass over runs of blocks, some with values to refine.
const sparse = fs.readFileSync(`${__dirname}/../support/sparse.jpg`);
const TRAILER = bytesOf('\0\0\x01\nImage_UTC_Data', [0xff, 0xe1, 0xff, 0xda], 'SEFT');
const track = box('moov', box('trak'));
const jpeg = jpegOf(card(40, 30));
const png = pngOf(card(40, 30));
const pngClaiming = (width, height) => bytesOf(png.subarray(0, 16), u32(width), u32(height), png.subarray(24));
const chunk = (type) => bytesOf(u32(0), type, u32(0));
const apng = bytesOf(
    withChunk(png, 'acTL', Array(8).fill(0)).subarray(0, -12),
    chunk('fcTL'),
    chunk('tEXt'),
    chunk('fdAT'),
    chunk('IEND'),
);
const withThumbnail = withSegment(jpeg, 0xe1, bytesOf('Exif\0\0', jpegOf(card(8, 8))));

const withLongBox = (file) => bytesOf(file.subarray(0, 20), u32(1), 'mdat', u32(0), u32(19), 'abc', file.subarray(20));
function gifWithPalettes(frames) {
    const palette = Array(24).fill(0x2c);
    const frame = [0x2c, 0, 0, 0, 0, 30, 0, 20, 0, 0x82, ...palette, 2, 2, 0x44, 1, 0];
    return bytesOf('GIF89a', [30, 0, 20, 0, 0x82, 0, 0], palette, ...Array(frames).fill(frame), ';');
}

const STILLS = [
    ['JPEG', jpeg, 40, 30],
    ['JPEG whose EXIF states another size', withExif(jpeg, { statedSize: [9000, 9000] }), 40, 30],
    ['JPEG with a thumbnail', withThumbnail, 40, 30],
    ['JPEG with a gain map', bytesOf(jpeg, jpegOf(card(8, 8))), 40, 30],
    ['JPEG with a motion clip', bytesOf(jpeg, u32(16), 'ftypmp42', [0xff, 0xda, 0xd9, 1]), 40, 30],
    ['JPEG with no end marker', jpeg.subarray(0, -2), 40, 30],
    ['progressive JPEG with no end marker', progressive.subarray(0, -2), 72, 56],
    ['PNG', png, 40, 30],
    ['PNG with EXIF', withChunk(png, 'eXIf', exifOf({ orientation: 3 })), 40, 30],
    ['PNG of exactly 40 megapixels', pngClaiming(8000, 5000), 8000, 5000],
    ['GIF', gif(1), 1, 1],
    ['GIF whose frame is larger than its screen', gif(1, 30, 20), 30, 20],
    ['WebP', webp(400, 300), 400, 300],
    ['WebP with EXIF', webp(400, 300, { exif: exifOf({ orientation: 3 }) }), 400, 300],
    ['WebP of one frame', webp(400, 300, { frames: 1 }), 400, 300],
    [
        'BMP with the oldest header',
        bytesOf('BM', Array(12).fill(0), [12, 0, 0, 0, 200, 0, 150, 0, 1, 0, 24, 0]),
        200,
        150,
    ],
    ['HEIC with a 64-bit box size', withLongBox(heif(['heic'], 400, 300)), 400, 300],
    ['GIF whose palettes look like frames', gifWithPalettes(1), 30, 20],
    ['BMP stored top down', bmp(200, -150), 200, 150],
    ['tiled HEIC', heif(['heic', 'mif1'], 400, 300), 400, 300],
    ['HEIC that lists a sequence brand but has no track', heif(['heic', 'hevc'], 400, 300), 400, 300],
    ['HEIC with a motion clip', bytesOf(heif(['heic', 'hevc'], 400, 300), box('ftyp', 'mp42'), track), 400, 300],
    ['AVIF', heif(['avif', 'mif1'], 400, 300), 400, 300],
];

const refusal = (message, detail) => expect.objectContaining({ message, detail: expect.stringContaining(detail) });

test.each(STILLS)('%s is a still', (_, bytes, width, height) => {
    expect(checkHeader(bytes)).toMatchObject({ width, height });
});

test.each([
    ['a PNG one row over', pngClaiming(8000, 5001), '40.1 megapixels; the limit is 40'],
    ['a 48 MP HEIC', heif(['heic'], 8064, 6048), '48.8 megapixels; the limit is 40'],
    ['a BMP', bmp(10000, 5000), '50 megapixels; the limit is 40. Save or export a smaller copy.'],
    ['a GIF with a small screen', gif(1, 12000, 12000), '144 megapixels'],
])('%s is too large', (_, bytes, detail) => {
    expect(() => checkHeader(bytes)).toThrow(refusal('Image too large', detail));
});

test('40 MB is the largest file', () => {
    expect(() => checkFileSize(40_000_000)).not.toThrow();
    expect(() => checkFileSize(40_000_001)).toThrow(refusal('Image too large', '40.1 MB; the limit is 40'));
});

test.each([
    ['an animated GIF', gif(2), 'animated'],
    ['an animated GIF with a palette for each frame', gifWithPalettes(2), 'animated'],
    ['an animated PNG', apng, 'animated'],
    ['an animated WebP', webp(4, 3, { frames: 2 }), 'animated'],
    ['an AVIF sequence', bytesOf(heif(['avis', 'avif'], 4, 3), track), 'animated'],
    ['a HEIF sequence', bytesOf(heif(['heic', 'msf1'], 4, 3), track), 'animated'],
    ['a HEIF sequence with no still', bytesOf(box('ftyp', 'msf1', u32(0), 'hevc'), track), 'animated'],
    ['an empty file', bytesOf(), 'empty'],
    ['a TIFF or RAW file', bytesOf('II*\0', u32(8)), 'TIFF and RAW'],
    ['a big-endian TIFF', bytesOf('MM\0*', u32(8)), 'TIFF and RAW'],
    ['text that starts like a TIFF', bytesOf('MMS from the holiday'), 'is not a JPEG'],
    ['an SVG', bytesOf('<svg xmlns="http://www.w3.org/2000/svg"/>'), 'is not a JPEG'],
    ['text that starts like a BMP', bytesOf('BMX bikes are for sale at the shop'), 'is not a JPEG'],
    ['a picture with no pixels', pngClaiming(0, 30), 'damaged'],
    ['half a JPEG, though its thumbnail is whole', withThumbnail.subarray(0, -40), 'cut short'],
    ['half a PNG', png.subarray(0, -20), 'cut short'],
    ['half a WebP', webp(4, 3).subarray(0, -2), 'cut short'],
])('%s is unsupported', (_, bytes, detail) => {
    expect(() => checkHeader(bytes)).toThrow(refusal('Unsupported image', detail));
});

describe.each([
    ['baseline', noisy],
    ['baseline 4:2:0', subsampled],
    ['progressive', progressive],
    ['sparse progressive', sparse],
])('a %s JPEG with no end marker', (_, whole) => {
    const unmarked = whole.subarray(0, -2);

    test.each([
        ['nothing', []],
        ['zeros', Buffer.alloc(3000)],
        ['fill bytes', Buffer.alloc(3000, 0xff)],
        ['a trailer', TRAILER],
    ])('and %s after it gets the marker back', (__, tail) => {
        const ended = Buffer.from(checkHeader(bytesOf(unmarked, tail)).bytesToDecode);
        expect([ended.indexOf(unmarked), [...ended.subarray(-2)]]).toEqual([0, [0xff, 0xd9]]);
        expect(ended.length - whole.length).toBeLessThanOrEqual(2);
        expect(checkHeader(whole).bytesToDecode).toBeUndefined();
    });

    test('is refused wherever a download stopped, also if zeros fill the rest', () => {
        // Within the last 8 × 8 pixels, zeros can complete the picture as any other bytes would.
        for (let length = 700; length < unmarked.length - 100; length += 13) {
            for (const padding of [0, whole.length - length]) {
                const cut = bytesOf(unmarked.subarray(0, length), Buffer.alloc(padding));
                expect(() => checkHeader(cut)).toThrow(refusal('Unsupported image', 'cut short'));
            }
        }
    });
});

test.each([
    ['noise', noisy],
    ['noise at 4:2:0', subsampled],
    ['plain white', jpegOf(card(400, 300))],
])('a JPEG that ends in %s may lack its end marker and the 9 bytes before it', (_, whole) => {
    const cut = whole.subarray(0, -11);
    expect(Buffer.from(checkHeader(cut).bytesToDecode)).toEqual(bytesOf(cut, [0xff, 0xd9]));
});

test.each([
    [50, 0, 16],
    [50, 300, 16],
    [20, 0, 4],
    [5, 0, 0],
])('a JPEG %i blocks wide, with a restart interval of %i, may lack %i blocks and no more', (across, interval, most) => {
    const whole = bytePerBlockJpeg(across, interval);
    const lacking = (blocks) => () => checkHeader(whole.subarray(0, whole.length - blocks));
    expect(lacking(most)).not.toThrow();
    expect(lacking(most + 1)).toThrow(refusal('Unsupported image', 'cut short'));
});

test('a JPEG may stop anywhere around its last restart markers', () => {
    const whole = bytePerBlockJpeg(50, 2);
    for (let lost = 1; lost <= 9; lost++) expect(checkHeader(whole.subarray(0, -lost))).toMatchObject({ width: 400 });
});

test.each([
    ['a JPEG', jpeg, true],
    ['a HEIC with a depth map', heif(['heic'], 4, 3), true],
    ['a HEIC with alpha', heif(['heic'], 4, 3, 'urn:mpeg:hevc:2015:auxid:1'), false],
    ['an AVIF with alpha', heif(['avif'], 4, 3, 'urn:mpeg:mpegB:cicp:systems:auxiliary:alpha'), false],
    ['a PNG', png, false],
])('whether %s is an opaque photo', (_, bytes, isOpaquePhoto) => {
    expect(checkHeader(bytes)).toMatchObject({ isOpaquePhoto });
});

test.each(ENDLESS_FILES)('a $kind is refused', ({ verdict, make }) => {
    expect(() => checkHeader(make(4_000_000))).toThrow(refusal('Unsupported image', verdict));
});

test.each([
    ['JPEG whose download stopped, then zeros', 100],
    ['JPEG of 64 empty scans', 20_000],
])('a %s is not counted block by block', (name, mostSlices) => {
    const slices = headerSlices(ENDLESS_FILES.find(({ kind }) => kind === name).make(4_000_000));
    let count = 0;
    expect(() => {
        while (!slices.next().done) count++;
    }).toThrow('Unsupported image');
    expect(count).toBeLessThan(mostSlices);
});

test.each([
    [
        'a PNG with a chunk for each of 40,000 rows',
        bytesOf(png.subarray(0, -12), bytesOf(chunk('IDAT')).toString('latin1').repeat(40_000), chunk('IEND')),
    ],
    [
        'a JPEG with 600 segments of metadata',
        Array(600)
            .fill()
            .reduce((file) => withSegment(file, 0xe1, bytesOf('xmp')), jpeg),
    ],
])('%s is within the limits', (_, bytes) => {
    expect(checkHeader(bytes)).toMatchObject({ width: 40, height: 30 });
});

test.each([
    ['big-endian', exifOf({ orientation: 6 })],
    ['little-endian', bytesOf('II*\0', [8, 0, 0, 0], [1, 0], [0x12, 1, 3, 0, 1, 0, 0, 0, 6, 0, 0, 0], u32(0))],
    ['prefixed as in a JPEG', bytesOf('Exif\0\0', exifOf({ orientation: 6 }))],
])('the orientation is taken out of EXIF that is %s', (_, exif) => {
    for (const [file, without] of [
        [withChunk(png, 'eXIf', exif), png],
        [webp(4, 3, { exif }), webp(4, 3)],
    ]) {
        const { orientation, bytesToDecode } = checkHeader(file);
        expect([orientation, Buffer.from(bytesToDecode)]).toEqual([6, without]);
    }
});

test('a truncated or mutated file is either accepted or refused with a message', () => {
    const file = fc.constantFrom(
        ...STILLS.map(([, bytes]) => bytes),
        apng,
        gif(2),
        bytesOf(heif(['msf1'], 4, 3), track),
    );
    const edits = fc.array(
        fc.tuple(fc.oneof(fc.nat(60), fc.nat()), fc.oneof(fc.constantFrom(0, 1, 255), fc.nat(255))),
        { maxLength: 6 },
    );
    const property = fc.property(file, edits, fc.option(fc.nat(), { freq: 2 }), (original, changes, cut) => {
        const bytes = Uint8Array.from(original);
        for (const [at, value] of changes) bytes[at % bytes.length] = value;
        try {
            const { width, height } = checkHeader(cut === null ? bytes : bytes.slice(0, cut % bytes.length));
            return width > 0 && height > 0 && width * height <= 40_000_000;
        } catch (error) {
            return error instanceof UserError;
        }
    });
    fc.assert(property, { seed: 4, numRuns: 20_000 });
});
