import { createObservable } from '../utilities/observable';
import { edited, mergeChanges } from './record';

// Records that were not touched are the same object, so an edit compares the contents of only one.
const areSame = (projects, others) =>
    projects.length === others.length &&
    projects.every((project, i) => project === others[i] || JSON.stringify(project) === JSON.stringify(others[i]));

/** What the screens see: the stored records, newest first, with edits that are still being saved laid over them. */
export function createShownProjects() {
    const records = new Map();
    const unsaved = new Map();
    const { get: snapshot, set, subscribe } = createObservable({ projects: [], saveErrors: {}, unreadableIds: [] });

    const shown = (id) => (unsaved.has(id) ? edited(records.get(id), unsaved.get(id)) : records.get(id));

    function publish(status) {
        const projects = [...records.keys()]
            .map(shown)
            .sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));
        // Saving an edit usually shows nothing new, and must not redraw the Editor a second time.
        if (!status && areSame(projects, snapshot().projects)) return;
        set({ ...snapshot(), ...status, projects });
    }

    const setSaveError = (id, error) =>
        publish(snapshot().saveErrors[id] === error ? null : { saveErrors: { ...snapshot().saveErrors, [id]: error } });

    return {
        snapshot,
        subscribe,
        project: shown,
        setUnreadable: (unreadableIds) => publish({ unreadableIds }),
        setDuplicateFailure: (duplicateFailure) =>
            duplicateFailure !== snapshot().duplicateFailure && publish({ duplicateFailure }),

        show(id, record) {
            if (record) {
                records.set(id, record);
            } else {
                records.delete(id);
                unsaved.delete(id);
                setSaveError(id, undefined);
            }
            const unreadableIds = snapshot().unreadableIds.filter((other) => other !== id);
            publish(unreadableIds.length < snapshot().unreadableIds.length ? { unreadableIds } : null);
        },

        /** Returns whether the changes make any difference. */
        edit(id, changes) {
            const before = shown(id);
            if (!before || edited(before, changes) === before) return false;
            unsaved.set(id, mergeChanges(unsaved.get(id), { ...changes, updatedAt: new Date().toISOString() }));
            publish();
            return true;
        },
        hasUnsavedEdits: () => unsaved.size > 0,
        unsavedEdits: (id) => unsaved.get(id),
        markSaved(id, changes) {
            if (unsaved.get(id) === changes) unsaved.delete(id);
            setSaveError(id, undefined);
        },
        markUnsaved: setSaveError,
    };
}
