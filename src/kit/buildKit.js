import CRC32 from 'crc-32';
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
import { CHUNK_BYTES, zipFiles } from './zip';

export const BUILD_STEPS = ['Mesh', 'STL', 'Coupon', 'PDF', 'ZIP'];

// For the small files, and because an iPhone reports raw free space, of which an app cannot use all.
const SPARE_BYTES = 5_000_000;

function* chunksOf(bytes) {
    for (let at = 0; at < bytes.length; at += CHUNK_BYTES) yield bytes.subarray(at, at + CHUNK_BYTES);
}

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

    const pathOf = (kind) => `${folder}/${kitFileName(project.name, kind)}`;
    const written = [];
    // The ZIP states each file's checksum before its data, so it is taken on the way to the disk.
    async function save(kind, chunks) {
        let checksum = 0;
        const bytes = await files.write(pathOf(kind), async (write) => {
            for (const chunk of chunks) {
                write(chunk);
                checksum = CRC32.buf(chunk, checksum);
                await pace();
            }
        });
        written.push({ kind, path: pathOf(kind), bytes, checksum });
    }

    onStep('Mesh');
    const { mesh, section, stats } = await runPaced(modelSlices(picture, size, params), pace);
    onStep('STL');
    await save('stl', stlChunks(mesh));
    onStep('Coupon');
    await save('coupon', stlChunks(couponMesh(params)));
    onStep('PDF');
    await save('pdf', chunksOf(await pdf.render(reportPages(project, stats, section), signal)));
    onStep('ZIP');
    const adjusted = await runPaced(adjustPicture(picture, params), pace);
    await save('png', chunksOf(await runPaced(grayPng(adjusted), pace)));
    await save('json', [strToU8(settingsJson(project, stats, builtAt))]);
    await save('notes', [strToU8(notesText(project, stats))]);
    const zipBytes = await files.write(pathOf('zip'), (write) => zipFiles(written, write, { files, pace }));
    return [
        ...written.map(({ kind, path, bytes }) => ({ kind, path, bytes })),
        { kind: 'zip', path: pathOf('zip'), bytes: zipBytes },
    ];
}
