import { strToU8 } from 'fflate';

import { couponMesh } from '../engine/coupon';
import { boundingBox, meshCounts, meshPositions, meshStrips } from '../engine/mesh';
import { makeRelief, midSection } from '../engine/relief';
import { sampleGrid } from '../engine/sampling';
import { exportSize, heightProblem } from '../engine/sizing';
import { stlChunks, stlSize } from '../engine/stl';
import { adjustPicture } from '../engine/tone';
import { grayPng } from '../photo/writePng';
import { NoSpaceError, UserError } from '../utilities/errors';
import { runPaced } from '../utilities/pacing';
import { kitFileName } from './fileNames';
import { notesText } from './notes';
import { reportPages } from './report';
import { settingsJson } from './settings';
import { zipFiles } from './zip';

export const BUILD_STEPS = ['Mesh', 'STL', 'Coupon', 'PDF', 'ZIP'];

// For the small files, and because a phone reports raw free space, of which an app cannot use all.
const SPARE_BYTES = 5_000_000;

function* modelSlices(picture, size, params) {
    const relief = makeRelief(yield* sampleGrid(picture, size), size, params);
    yield;
    const positions = meshPositions(relief, params);
    yield;
    const strips = meshStrips(size);
    yield;
    const { widthMm, heightMm, gridW, gridH, spacingMm } = size;
    const stats = { widthMm, heightMm, gridW, gridH, spacingMm, ...meshCounts(size), bbox: boundingBox(positions) };
    return { mesh: { positions, strips }, section: midSection(relief), stats };
}

async function checkSpace(files, size, picture) {
    // Each file is written twice: by itself, and in the ZIP.
    const needed = 2 * (stlSize(meshCounts(size).triangles) + picture.data.length) + SPARE_BYTES;
    if (((await files.freeSpace()) ?? Infinity) < needed) throw new NoSpaceError();
}

/** Writes a project's kit into `folder` and returns its files. On any throw, the caller removes the folder. */
export async function buildKit(project, picture, { folder, builtAt, files, pdf, pace, signal, onStep }) {
    const { params } = project;
    const size = exportSize(project.photo, params);
    const problem = heightProblem(size.heightMm);
    if (problem) throw new UserError(problem);
    await checkSpace(files, size, picture);

    const written = [];
    const save = async (kind, content) => {
        const path = `${folder}/${kitFileName(project.name, kind)}`;
        written.push({ kind, path, bytes: await files.write(path, content) });
        await pace();
    };
    const stlOf = (mesh) => async (write) => {
        for (const chunk of stlChunks(mesh)) {
            write(chunk);
            await pace();
        }
    };

    onStep('Mesh');
    const { mesh, section, stats } = await runPaced(modelSlices(picture, size, params), pace);
    onStep('STL');
    await save('stl', stlOf(mesh));
    onStep('Coupon');
    await save('coupon', stlOf(couponMesh(params)));
    onStep('PDF');
    await save('pdf', await pdf.render(reportPages(project, stats, section), signal));
    onStep('ZIP');
    await save('png', await grayPng(await runPaced(adjustPicture(picture, params), pace), pace));
    await save('json', strToU8(settingsJson(project, stats, builtAt)));
    await save('notes', strToU8(notesText(project, stats)));
    await save('zip', (write) => zipFiles(written, write, { files, pace }));
    return written;
}
