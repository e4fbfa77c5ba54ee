import { buildKit, bytesToBuild } from '../kit/buildKit';
import { Cancelled, explain, logHidden, needingSpace, NoSpaceError } from '../utilities/errors';
import { createPace } from '../utilities/pacing';
import { buildFolder } from './paths';
import { NO_OUTPUT, NO_SPACE_OUTPUT, paramsHash } from './record';

export const buildLock = (id) => `build/${id}`;

/** The `title` and `detail` for a project whose output has an `error`. */
export function whyNoFiles(project) {
    const { state, error } = project.output;
    if (error === NO_SPACE_OUTPUT.error) return explain(new NoSpaceError(undefined, bytesToBuild(project)));
    const detail =
        state === 'failed' ? 'The last build made no files.' : 'Something outside the app removed or changed them.';
    return { title: error, detail };
}

const failedOutput = (error) =>
    error instanceof NoSpaceError
        ? NO_SPACE_OUTPUT
        : { state: 'failed', files: [], error: explain(error, 'Build failed').title };

/** Runs builds and records how they end. `records` is the store's way to read and change a project under its lock. */
export function createBuilds({ files, locks, pdf, newId }, photos, records) {
    const controllers = new Map();
    const cancel = (id) => controllers.get(id)?.abort();

    /** The project, marked as building, or null if its kit is current: another would only put that one at risk. */
    const begin = (id, folder) =>
        records.change(id, async () => {
            const record = await records.readOrThrow(id);
            if (record.output.state === 'ready') return null;
            await records.commit({ ...record, output: { state: 'building', folder, files: [] } });
            return record;
        });

    /** Records how a build ended, unless an edit, replacement or delete has taken its place. */
    const end = (id, folder, output) =>
        records.change(id, async () => {
            const record = await records.readChecked(id);
            if (record?.output.folder !== folder) throw new Cancelled();
            await records.commit({ ...record, output });
        });

    async function run(id, signal, onStep) {
        const folder = buildFolder(id, newId());
        const project = await begin(id, folder);
        if (!project) return;
        try {
            const builtAt = new Date().toISOString();
            const job = { folder, builtAt, files, pdf, pace: createPace(signal), signal, onStep };
            const picture = await photos.picture(project.photo);
            const kit = await buildKit(project, picture, job);
            await end(id, folder, { state: 'ready', folder, builtAt, paramsHash: paramsHash(project), files: kit });
        } catch (error) {
            const cancelled = signal.aborted || error instanceof Cancelled;
            // On a full disk, the record can be written only once the partial files are gone.
            await files.remove(folder).catch(logHidden);
            const ending = await end(id, folder, cancelled ? NO_OUTPUT : failedOutput(error)).catch((thrown) => thrown);
            // Another tab's edit removes the files under a build, which is then no failure of its own.
            throw cancelled || ending instanceof Cancelled ? new Cancelled() : error;
        }
        // Cancel counts until the very end, also while the record was being written.
        if (signal.aborted) {
            await end(id, folder, NO_OUTPUT);
            throw new Cancelled();
        }
    }

    /** Resolves once the output is ready. Throws Cancelled if it was cancelled or the project changed meanwhile. */
    async function build(id, onStep = () => {}) {
        cancel(id);
        const controller = new AbortController();
        controllers.set(id, controller);
        const project = records.shown(id);
        try {
            // Whichever write meets a full disk, even a record's, the user must make room for the whole build.
            await needingSpace(project && bytesToBuild(project), async () => {
                await records.saveEdits(id);
                await locks.run(buildLock(id), () => run(id, controller.signal, onStep));
            });
        } finally {
            if (controllers.get(id) === controller) controllers.delete(id);
        }
    }

    return { build, cancel };
}
