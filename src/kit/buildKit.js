import { strToU8 } from 'fflate';

import { couponMesh } from '../engine/coupon';
import { meshCounts } from '../engine/mesh';
import { modelSlices } from '../engine/model';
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

/** The free space that a project's build needs. Each file is written twice: by itself, and in the ZIP. */
export const bytesToBuild = ({ photo, params }) =>
    2 * (stlSize(meshCounts(exportSize(photo, params)).triangles) + photo.widthPx * photo.heightPx) + SPARE_BYTES;

/** Writes a project's kit into `folder` and returns its files. On any throw, the caller removes the folder. */
export async function buildKit(project, picture, { folder, builtAt, files, pdf, pace, signal, onStep }) {
    const { params } = project;
    const size = exportSize(project.photo, params);
    const problem = heightProblem(size.heightMm);
    if (problem) throw new UserError(problem);
    if (((await files.freeSpace()) ?? Infinity) < bytesToBuild(project)) throw new NoSpaceError();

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
    await save('png', await runPaced(grayPng(await runPaced(adjustPicture(picture, params), pace)), pace));
    await save('json', strToU8(settingsJson(project, stats, builtAt)));
    await save('notes', strToU8(notesText(project, stats)));
    await save('zip', (write) => zipFiles(written, write, { files, pace }));
    return written;
}
