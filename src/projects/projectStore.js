import { buildKit, bytesToBuild } from '../kit/buildKit';
import { Cancelled, explain, logHidden, needingSpace, UserError } from '../utilities/errors';
import { createPace } from '../utilities/pacing';
import { clip } from '../utilities/text';
import { buildFolder, photoFolder, RECORD_PREFIX } from './paths';
import { LIMIT_NOTICE, PROJECT_LIMIT } from './limit';
import { createPhotoFiles } from './photoFiles';
import { createShownProjects } from './shownProjects';
import { edited, NAME_LENGTH, newRecord, NO_OUTPUT, paramsHash } from './record';
import { createStoredProjects } from './storedProjects';

const COPY_SUFFIX = ' copy';
const buildLock = (id) => `build/${id}`;

/**
 * The saved projects and everything that changes them. Each change reads the stored record afresh under one lock,
 * which browser tabs share, so no change can undo another.
 */
export function createProjectStore({ storage, files, locks, pdf, newId }) {
    const photos = createPhotoFiles(files);
    const stored = createStoredProjects({ storage, files, photos });
    const shown = createShownProjects();
    const builds = new Map();
    const locked = (work) => locks.run('projects', work);

    async function readChecked(id) {
        const record = await stored.read(id);
        return record && stored.clearStaleOutput(record, await locks.isHeld(buildLock(id)));
    }

    async function readOrThrow(id) {
        const record = await readChecked(id);
        if (!record) throw new UserError('This project was deleted');
        return record;
    }

    /** Shows what is stored and tidies up to it. Tidying that fails is done again at the next change or launch. */
    async function showAndTidy(id) {
        const record = await readChecked(id);
        shown.show(id, record);
        await stored.tidy(id, record).catch(logHidden);
    }

    async function commit(record) {
        await stored.write(record);
        shown.show(record.id, record);
    }

    /** One change to one project. Its own outcome is what counts: tidying cannot turn it into a failure. */
    const change = (id, work) => locked(() => work().finally(() => showAndTidy(id).catch(logHidden)));

    const rebuildIndex = () => locked(stored.rebuildIndex).catch(logHidden);

    async function load() {
        let unreadable = 0;
        await locked(async () => {
            // A project that cannot be read is left exactly as it is.
            for (const id of await stored.allIds())
                await showAndTidy(id).catch((error) => {
                    logHidden(error);
                    unreadable++;
                });
        });
        await rebuildIndex();
        shown.setStatus({ unreadable });
    }

    async function add(describe) {
        const id = newId();
        await change(id, async () => {
            if ((await stored.recordIds()).length >= PROJECT_LIMIT) {
                throw new UserError(LIMIT_NOTICE.title, LIMIT_NOTICE.detail);
            }
            await commit(newRecord({ id, ...(await describe(photoFolder(id, newId()))) }));
        });
        await rebuildIndex();
        return id;
    }

    const create = (prepared, { name, isExample }) =>
        add(async (folder) => ({ name, isExample, photo: await photos.save(folder, prepared) }));

    async function duplicate(sourceId) {
        await saveEdits(sourceId);
        return add(async (folder) => {
            const { name, notes, params, isExample, photo } = await readOrThrow(sourceId);
            const copyName = clip(name, NAME_LENGTH - COPY_SUFFIX.length) + COPY_SUFFIX;
            return { name: copyName, notes, params, isExample, photo: await photos.copy(photo, folder) };
        });
    }

    const replacePhoto = (id, prepared) =>
        change(id, async () => {
            const record = await readOrThrow(id);
            const photo = await photos.save(photoFolder(id, newId()), prepared);
            await commit({ ...edited(record, { photo }), isExample: false });
            builds.get(id)?.abort();
        });

    async function remove(id) {
        builds.get(id)?.abort();
        await change(id, async () => {
            await stored.erase(id);
            shown.show(id, null);
        });
        await rebuildIndex();
    }

    /** Saves all of a project's waiting edits as one, so a dragged slider does not queue up a write for each step. */
    const saveEdits = (id) =>
        locked(async () => {
            const changes = shown.unsavedEdits(id);
            if (!changes) return;
            try {
                const record = await readChecked(id);
                if (record) await commit(edited(record, changes));
                shown.markSaved(id, changes);
            } catch (error) {
                shown.markUnsaved(id, error);
                throw error;
            }
            await showAndTidy(id).catch(logHidden);
        });

    /** Takes any of `name`, `notes` and some `params`. They show at once, and stay, with the error, if saving fails. */
    async function edit(id, changes) {
        if (shown.edit(id, changes)) builds.get(id)?.abort();
        await saveEdits(id).catch(logHidden);
    }

    /** Records how a build ended, unless an edit, replacement or delete has taken its place. */
    const endBuild = (id, folder, output) =>
        change(id, async () => {
            const record = await readChecked(id);
            if (record?.output.folder !== folder) throw new Cancelled();
            await commit({ ...record, output });
        });

    async function runBuild(id, folder, signal, onStep) {
        const project = await change(id, async () => {
            const record = await readOrThrow(id);
            await commit({ ...record, output: { state: 'building', folder, files: [] } });
            return record;
        });
        try {
            const builtAt = new Date().toISOString();
            const job = { folder, builtAt, files, pdf, pace: createPace(signal), signal, onStep };
            const picture = await photos.picture(project.photo);
            const kit = await needingSpace(bytesToBuild(project), () => buildKit(project, picture, job));
            await endBuild(id, folder, {
                state: 'ready',
                folder,
                builtAt,
                paramsHash: paramsHash(project),
                files: kit,
            });
        } catch (error) {
            // On a full disk, the record can be written only once the partial files are gone.
            await files.remove(folder).catch(logHidden);
            const cancelled = signal.aborted || error instanceof Cancelled;
            const failed = { state: 'failed', files: [], error: explain(error, 'Build failed').title };
            const ending = await endBuild(id, folder, cancelled ? NO_OUTPUT : failed).catch((thrown) => thrown);
            // Another tab's edit removes the files under a build, which is then no failure of its own.
            throw cancelled || ending instanceof Cancelled ? new Cancelled() : error;
        }
    }

    /** Resolves once the output is ready. Throws Cancelled if it was cancelled or the project changed meanwhile. */
    async function build(id, onStep = () => {}) {
        builds.get(id)?.abort();
        const controller = new AbortController();
        builds.set(id, controller);
        try {
            await saveEdits(id);
            await locks.run(buildLock(id), () => runBuild(id, buildFolder(id, newId()), controller.signal, onStep));
        } finally {
            if (builds.get(id) === controller) builds.delete(id);
        }
    }

    const refresh = (id) => locked(() => showAndTidy(id)).catch(logHidden);

    return {
        subscribe: shown.subscribe,
        snapshot: shown.snapshot,
        /** Follows what other browser tabs save, until the returned function is called. */
        watch: () => storage.watch((key) => key?.startsWith(RECORD_PREFIX) && refresh(key.slice(RECORD_PREFIX.length))),
        load,
        refresh,
        create,
        duplicate,
        replacePhoto,
        remove,
        edit,
        build,
        cancelBuild: (id) => builds.get(id)?.abort(),
        picture: photos.picture,
        thumbnail: photos.thumbnail,
    };
}
