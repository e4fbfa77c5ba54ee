// A photo's folder: the working copy, and two caches of raw gray pixels that are rebuilt from it when missing.
import { sampleGrid } from '../engine/sampling';
import { readStoredGray } from '../photo/readPng';
import { logHidden, UserError } from '../utilities/errors';
import { createPace, runPaced } from '../utilities/pacing';
import { folderOf, workingPathIn } from './paths';

const THUMBNAIL_EDGE_PX = 160;

const grayCache = ({ workingPath, widthPx, heightPx }) => ({
    path: `${folderOf(workingPath)}/gray.raw`,
    width: widthPx,
    height: heightPx,
});

function thumbnailCache({ workingPath, widthPx, heightPx }) {
    const along = (pixels) => Math.max(2, Math.round((THUMBNAIL_EDGE_PX * pixels) / Math.max(widthPx, heightPx)));
    return { path: `${folderOf(workingPath)}/thumbnail.raw`, width: along(widthPx), height: along(heightPx) };
}

async function thumbnailOf(picture, { width, height }) {
    const grays = await runPaced(sampleGrid(picture, { gridW: width, gridH: height }), createPace());
    return new Uint8Array(Uint8ClampedArray.from(grays).buffer);
}

export const photoRecord = (folder, { picture, upright, sourceBytes }) => ({
    workingPath: workingPathIn(folder),
    widthPx: picture.width,
    heightPx: picture.height,
    originalWidthPx: upright.width,
    originalHeightPx: upright.height,
    sourceBytes,
    sourceMegapixels: (upright.width * upright.height) / 1e6,
});

export function createPhotoFiles(files) {
    async function cached({ path, width, height }, make) {
        const stored = await files.read(path).catch(logHidden);
        if (stored?.length === width * height) return { data: stored, width, height };
        const data = await make();
        // The picture is in hand, so a cache that cannot be written is no failure.
        await files.write(path, data).catch(logHidden);
        return { data, width, height };
    }

    async function decode(workingPath) {
        try {
            return await runPaced(readStoredGray(await files.read(workingPath)), createPace());
        } catch (cause) {
            throw new UserError('The photo could not be read', 'Try again, or replace the photo.', { cause });
        }
    }

    const picture = (photo) => cached(grayCache(photo), async () => (await decode(photo.workingPath)).data);

    function thumbnail(photo) {
        const cache = thumbnailCache(photo);
        return cached(cache, async () => thumbnailOf(await picture(photo), cache));
    }

    async function save(folder, prepared) {
        const photo = photoRecord(folder, prepared);
        await files.write(photo.workingPath, prepared.png);
        await files.write(grayCache(photo).path, prepared.picture.data);
        await files.write(thumbnailCache(photo).path, await thumbnailOf(prepared.picture, thumbnailCache(photo)));
        return photo;
    }

    async function copy(photo, folder) {
        const twin = { ...photo, workingPath: workingPathIn(folder) };
        await files.write(twin.workingPath, await files.read(photo.workingPath));
        await files.write(grayCache(twin).path, (await picture(photo)).data);
        await files.write(thumbnailCache(twin).path, (await thumbnail(photo)).data);
        return twin;
    }

    return { picture, thumbnail, save, copy, decode };
}
