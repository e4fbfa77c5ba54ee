import { strFromU8 } from 'fflate';

import { NEUTRAL_TONE } from '../engine/params';
import { asFailure, logHidden, UserError } from '../utilities/errors';
import { buildLock, createBuilds } from './builds';
import { LIMIT_NOTICE, PROJECT_LIMIT } from './limit';
import { copyName, importName } from './names';
import { photoFolder, RECORD_PREFIX } from './paths';
import { createPhotoFiles } from './photoFiles';
import { edited, newRecord } from './record';
import { createShownProjects } from './shownProjects';
import { createStoredProjects } from './storedProjects';

/**
 * The saved projects and everything that changes them. Each change reads the stored record afresh under one lock,
 * which browser tabs share, so no change can undo another.
 */
export function createProjectStore(device) {
    const { storage, files, locks, newId } = device;
    const photos = createPhotoFiles(files);
    const stored = createStoredProjects({ storage, files, photos });
    const shown = createShownProjects();
    // The latest copy that was asked for of each project, until it is settled.
    const copiesUnderWay = new Map();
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

    /** Writes all of a project's waiting edits as one, so quick typing does not queue up a write for each key. */
    async function writeEdits(id) {
        const changes = shown.unsavedEdits(id);
        if (!changes) return;
        try {
            const record = await readChecked(id);
            const next = record && edited(record, changes);
            if (next !== record) await commit(next);
            shown.markSaved(id, changes);
        } catch (error) {
            shown.markUnsaved(id, asFailure(error));
            throw error;
        }
        await showAndTidy(id).catch(logHidden);
    }

    const saveEdits = (id) => locked(() => writeEdits(id));

    const builds = createBuilds(device, photos, {
        change,
        readChecked,
        readOrThrow,
        commit,
        saveEdits,
        shown: shown.project,
    });

    const rebuildIndex = () => locked(stored.rebuildIndex).catch(logHidden);

    async function load() {
        const unreadableIds = [];
        await locked(async () => {
            // A project that cannot be read is left exactly as it is.
            for (const id of await stored.allIds())
                await showAndTidy(id).catch((error) => {
                    logHidden(error);
                    unreadableIds.push(id);
                });
        });
        await rebuildIndex();
        shown.setUnreadable(unreadableIds);
    }

    async function add(describe) {
        const id = newId();
        await change(id, async () => {
            if ((await stored.recordIds()).length >= PROJECT_LIMIT) {
                throw new UserError(LIMIT_NOTICE.title, LIMIT_NOTICE.detail);
            }
            const names = shown.snapshot().projects.map((project) => project.name);
            await commit(newRecord({ id, ...(await describe(photoFolder(id, newId()), names)) }));
        });
        await rebuildIndex();
        return id;
    }

    const create = (prepared, { name, isExample }) =>
        add(async (folder, taken) => ({
            name: importName(name, taken),
            isExample,
            photo: await photos.save(folder, prepared),
        }));

    const forgetDuplicateFailure = () => shown.setDuplicateFailure(undefined);

    /**
     * Copies a project as it is shown now, whatever is done to it next. A failure also stays in the snapshot, since the
     * screen that asked may have gone by then.
     */
    async function duplicate(id) {
        const { name, notes, params, photo: shownPhoto } = shown.project(id) ?? {};
        forgetDuplicateFailure();
        const copying = add(async (folder, taken) => {
            const { isExample, photo } = await readOrThrow(id);
            const wasReplaced = photo.workingPath !== shownPhoto.workingPath;
            return {
                name: copyName(name, taken),
                notes,
                params: wasReplaced ? { ...params, ...NEUTRAL_TONE } : params,
                isExample,
                photo: await photos.copy(photo, folder),
            };
        });
        copiesUnderWay.set(id, copying);
        try {
            return await copying;
        } catch (error) {
            shown.setDuplicateFailure({ name, error });
            throw error;
        } finally {
            if (copiesUnderWay.get(id) === copying) copiesUnderWay.delete(id);
        }
    }

    /** The tone was chosen for the old photo, and goes with it. */
    const replacePhoto = (id, prepared) =>
        change(id, async () => {
            await writeEdits(id);
            const record = await readOrThrow(id);
            const photo = await photos.save(photoFolder(id, newId()), prepared);
            await commit({ ...edited(record, { photo, params: NEUTRAL_TONE }), isExample: false });
            builds.cancel(id);
        });

    /** A user who duplicates and then deletes is counting on the copy. */
    async function remove(id) {
        builds.cancel(id);
        await copiesUnderWay.get(id)?.catch((cause) => {
            throw new UserError('The project was not deleted', 'The copy that you asked for failed.', { cause });
        });
        forgetDuplicateFailure();
        await change(id, async () => {
            await stored.erase(id);
            shown.show(id, null);
        });
        await rebuildIndex();
    }

    /** Takes any of `name`, `notes` and some `params`. They show at once, and stay, with the error, if saving fails. */
    async function edit(id, changes) {
        if (shown.edit(id, changes)) builds.cancel(id);
        await saveEdits(id).catch(logHidden);
    }

    /** The export's figures, from the settings file of a ready kit. */
    async function builtStats({ output }) {
        const { path } = output.files.find(({ kind }) => kind === 'json');
        return JSON.parse(strFromU8(await files.read(path))).mesh;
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
        forgetDuplicateFailure,
        replacePhoto,
        remove,
        edit,
        hasUnsavedEdits: shown.hasUnsavedEdits,
        build: builds.build,
        cancelBuild: builds.cancel,
        builtStats,
        picture: photos.picture,
        thumbnail: photos.thumbnail,
    };
}
