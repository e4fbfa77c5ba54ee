// Keeps each project's record and folder in step. New files get new names, writing the record commits them, and
// `tidy` then removes whatever the record does not name. The same tidying after a failure or at launch finishes or
// undoes any work that was cut short. Callers hold the projects lock.
import { strFromU8, strToU8 } from 'fflate';

import { logHidden } from '../utilities/errors';
import {
    folderOf,
    INDEX_KEY,
    isPhotoFolder,
    projectFolder,
    RECORD_PREFIX,
    recordCopyPath,
    recordKey,
    ROOT,
    workingPathIn,
} from './paths';
import { photoRecord } from './photoFiles';
import { MISSING_OUTPUT, newRecord, NO_OUTPUT, paramsHash, parseRecord, serialize } from './record';

export function createStoredProjects({ storage, files, photos }) {
    const write = (record) => storage.set(recordKey(record.id), serialize(record));

    const contents = async (id) => (await files.list(projectFolder(id))).map((name) => `${projectFolder(id)}/${name}`);

    async function readCopy(id) {
        const path = recordCopyPath(id);
        return (await files.size(path)) === null ? null : strFromU8(await files.read(path));
    }

    /** With the record and its copy both damaged, the photo still makes a project. */
    async function salvage(id) {
        for (const folder of (await contents(id)).filter(isPhotoFolder)) {
            const sourceBytes = await files.size(workingPathIn(folder));
            if (!sourceBytes) continue;
            const picture = await photos.decode(workingPathIn(folder));
            const photo = photoRecord(folder, { picture, upright: picture, sourceBytes });
            return newRecord({ id, name: 'Recovered project', photo });
        }
        return null;
    }

    /** The project's record, restored if it was lost or damaged. Null means that there is no such project. */
    async function read(id) {
        const text = await storage.get(recordKey(id));
        const record = parseRecord(text, id);
        if (record) return record;
        const copy = await readCopy(id);
        if (text === null && copy === null) return null;
        const restored = parseRecord(copy, id) ?? (await salvage(id));
        // If this fails, as on a full disk, the project still opens and is restored again next time.
        if (restored) await write(restored).catch(logHidden);
        return restored;
    }

    async function hasItsFiles({ output }) {
        for (const { path, bytes } of output.files) {
            if ((await files.size(path)) !== bytes) return false;
        }
        return true;
    }

    async function trueOutput(record, isBuilding) {
        const { state } = record.output;
        if (state === 'building' && !isBuilding) return NO_OUTPUT;
        if (state !== 'ready') return record.output;
        if (record.output.paramsHash !== paramsHash(record)) return NO_OUTPUT;
        return (await hasItsFiles(record)) ? record.output : MISSING_OUTPUT;
    }

    /** Clears an output that is stale, incomplete, or left "building" by a build that is not running. */
    async function clearStaleOutput(record, isBuilding) {
        const output = await trueOutput(record, isBuilding);
        if (output === record.output) return record;
        const cleared = { ...record, output };
        // If this fails, the same check clears the output again next time.
        await write(cleared).catch(logHidden);
        return cleared;
    }

    async function tidy(id, record) {
        if (!record) {
            await storage.remove(recordKey(id));
            return files.remove(projectFolder(id));
        }
        const kept = [recordCopyPath(id), folderOf(record.photo.workingPath), record.output.folder];
        const unused = (await contents(id)).filter((path) => !kept.includes(path));
        // Old output goes first, to make room. An old photo stays for as long as the record's copy may name it.
        for (const path of unused.filter((each) => !isPhotoFolder(each))) await files.remove(path);
        const text = serialize(record);
        if ((await readCopy(id)) !== text) await files.write(recordCopyPath(id), strToU8(text));
        if ((await files.size(record.photo.workingPath)) === null) return;
        for (const path of unused.filter(isPhotoFolder)) await files.remove(path);
    }

    async function erase(id) {
        // The copy goes first, or the project would be restored from it.
        await files.remove(recordCopyPath(id));
        await storage.remove(recordKey(id));
    }

    async function recordIds() {
        const keys = await storage.keys();
        return keys.filter((key) => key.startsWith(RECORD_PREFIX)).map((key) => key.slice(RECORD_PREFIX.length));
    }

    /** Every id that has a record or a folder. */
    const allIds = async () => [...new Set([...(await recordIds()), ...(await files.list(ROOT))])];

    const rebuildIndex = async () => storage.set(INDEX_KEY, JSON.stringify((await recordIds()).sort()));

    return { read, write, erase, clearStaleOutput, tidy, recordIds, allIds, rebuildIndex };
}
