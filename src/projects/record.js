// The stored form of a project. Released formats must open in every later release: to change one, raise
// FORMAT_VERSION, migrate in parseRecord, and add a stored project of the new format to the tests.
import CRC32 from 'crc-32';
import * as v from 'valibot';

import { DEFAULT_PARAMS, RANGES, SAMPLE_CHOICES, SHAPES } from '../engine/params';
import { KIT_FILES } from '../kit/fileNames';
import { logHidden } from '../utilities/errors';
import { characterCount, oneLine } from '../utilities/text';

const FORMAT_VERSION = 1;
export const NAME_LENGTH = 60;
const NOTES_LENGTH = 2000;

export const NO_OUTPUT = { state: 'none', files: [] };
/** Its `error` is part of the stored format, and is not shown: it must stay as it is, whatever the message becomes. */
export const NO_SPACE_OUTPUT = { state: 'failed', files: [], error: 'Not enough space' };
export const MISSING_OUTPUT = { ...NO_OUTPUT, error: 'The built files have gone missing' };

const textUpTo = (length, message) => v.check((text) => characterCount(text) <= length, message);
const wholeNumber = v.pipe(v.number(), v.integer(), v.minValue(1));
const date = v.pipe(v.string(), v.isoTimestamp());
const within = ({ min, max }) => v.pipe(v.number(), v.minValue(min), v.maxValue(max));

export const nameSchema = v.pipe(
    v.string(),
    v.transform(oneLine),
    v.nonEmpty('Enter a name'),
    textUpTo(NAME_LENGTH, `Use at most ${NAME_LENGTH} characters`),
);
export const notesSchema = v.pipe(v.string(), textUpTo(NOTES_LENGTH, `Use at most ${NOTES_LENGTH} characters`));

const outputSchema = v.object({
    state: v.picklist(['none', 'building', 'ready', 'failed']),
    folder: v.optional(v.string()),
    builtAt: v.optional(date),
    paramsHash: v.optional(v.string()),
    files: v.array(v.object({ kind: v.picklist(Object.keys(KIT_FILES)), path: v.string(), bytes: wholeNumber })),
    error: v.optional(v.string()),
});

const recordSchema = v.object({
    version: v.literal(FORMAT_VERSION),
    id: v.string(),
    name: nameSchema,
    notes: notesSchema,
    createdAt: date,
    updatedAt: date,
    isExample: v.boolean(),
    photo: v.object({
        workingPath: v.pipe(v.string(), v.regex(/^projects\/[\w-]+\/photo-[\w-]+\/working\.png$/)),
        widthPx: wholeNumber,
        heightPx: wholeNumber,
        originalWidthPx: wholeNumber,
        originalHeightPx: wholeNumber,
        sourceBytes: wholeNumber,
        sourceMegapixels: v.number(),
    }),
    params: v.object({
        ...Object.fromEntries(Object.entries(RANGES).map(([key, range]) => [key, within(range)])),
        shape: v.picklist(Object.keys(SHAPES)),
        border: v.boolean(),
        flipH: v.boolean(),
        invert: v.boolean(),
        samples: v.picklist(SAMPLE_CHOICES),
    }),
    // Output can be built again, so a damaged one does not cost the project.
    output: v.fallback(outputSchema, NO_OUTPUT),
});

/** The record in a stored text, or null if there is none or it is damaged. Throws for a newer format. */
export function parseRecord(text, id) {
    let stored;
    try {
        stored = JSON.parse(text);
    } catch (error) {
        logHidden(error);
        return null;
    }
    if (stored?.version > FORMAT_VERSION) throw new Error('It was saved by a newer version of this app.');
    const { success, output } = v.safeParse(recordSchema, stored);
    return success && output.id === id ? output : null;
}

/** Throws rather than give a text that could not be read back. */
export const serialize = (record) => JSON.stringify(v.parse(recordSchema, record));

export function newRecord({ id, name, photo, params = DEFAULT_PARAMS, notes = '', isExample = false }) {
    const now = new Date().toISOString();
    return {
        version: FORMAT_VERSION,
        id,
        name,
        notes,
        createdAt: now,
        updatedAt: now,
        isExample,
        photo,
        params,
        output: NO_OUTPUT,
    };
}

const inputsOf = ({ name, notes, photo, params }) =>
    JSON.stringify([
        name,
        notes,
        photo.workingPath,
        Object.keys(params)
            .sort()
            .map((key) => params[key]),
    ]);

/** Stands for everything that a kit is made from. */
export const paramsHash = (record) => (CRC32.str(inputsOf(record)) >>> 0).toString(16);

export const mergeChanges = (base, changes) => ({
    ...base,
    ...changes,
    params: { ...base?.params, ...changes.params },
});

/** The record with changes applied and its output cleared, or the same record if nothing differs. */
export function edited(record, changes) {
    const next = mergeChanges(record, changes);
    if (inputsOf(next) === inputsOf(record)) return record;
    return { ...next, updatedAt: changes.updatedAt ?? new Date().toISOString(), output: NO_OUTPUT };
}
