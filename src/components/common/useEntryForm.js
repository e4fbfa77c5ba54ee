// A field shows its draft if it has one, and otherwise its saved value. The form keeps no other copy of a value, so the
// screen cannot differ from the record once the drafts are gone. The screen follows every key and slider step through
// them, while the 60 on the way to a mistyped 600 is never saved, and never clears a kit.
import { useEffect, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { AppState } from 'react-native';

import { askBeforeUnload } from '../../device/unloading';

/** A draft is its `text`, and that text's `value` or `error`. */
function createForm({ control, getValues, setValue }, parsers, save, setTyping) {
    const names = Object.keys(parsers);
    // The fields whose latest touch may still drag. A finger that stays down cannot revive a drag that was ended.
    const draggable = new Set();
    const dropDraft = (name) => getValues(name) && setValue(name, null);
    const draggedValue = (name) => (getValues(name)?.isDragged ? getValues(name).value : null);

    /** Saves what was typed together with `changes`. A refused text stays, with its error, and other drags go on. */
    function saveValues(changes) {
        const values = {};
        for (const name of names) {
            const draft = getValues(name);
            if (draft && !draft.error && !draft.isDragged) values[name] = draft.value;
        }
        Object.assign(values, changes);
        Object.keys(values).forEach(dropDraft);
        if (Object.keys(values).length > 0) save(values);
    }

    function dropDragged(name) {
        draggable.delete(name);
        if (draggedValue(name) !== null) dropDraft(name);
    }

    return {
        control,
        setTyping,
        dropDraft,
        dropDragged,
        hasDrafts: () => names.some((name) => getValues(name)),
        allowDrag: (name) => draggable.add(name),
        draftTyped(name, text) {
            draggable.delete(name);
            setValue(name, { text, ...parsers[name](text) });
        },
        draftDragged(name, value) {
            if (!draggable.has(name) || draggedValue(name) === value) return;
            setValue(name, { text: String(value), value, isDragged: true });
        },
        saveValues,
        saveTyped: () => saveValues({}),
        saveDragged: (name) => draggedValue(name) !== null && saveValues({ [name]: draggedValue(name) }),
        /** A drag is no choice until it is let go, so this undoes it. */
        endEntries() {
            names.forEach(dropDragged);
            saveValues({});
        },
    };
}

/**
 * A form over `saved` values. `parsers` has each field's parser by name, and `save` takes some values; neither may
 * change. Gives the `form`, the `values` to show, the names of the fields `inError`, and whether the user `isTyping`.
 */
export default function useEntryForm(saved, parsers, save) {
    const { control, getValues, setValue } = useForm();
    const [isTyping, setTyping] = useState(false);
    const form = useMemo(
        () => createForm({ control, getValues, setValue }, parsers, save, setTyping),
        [control, getValues, setValue, parsers, save],
    );

    // Unmounting is the end of the back gesture and of Android's back button.
    useEffect(() => {
        const subscription = AppState.addEventListener('change', (state) => state !== 'active' && form.endEntries());
        return () => {
            subscription.remove();
            form.endEntries();
        };
    }, [form]);

    useEffect(() => askBeforeUnload(form.hasDrafts), [form]);

    const drafts = useWatch({ control });
    const shown = useMemo(() => {
        const values = { ...saved };
        const inError = [];
        for (const name of Object.keys(parsers)) {
            if (drafts[name]?.error) inError.push(name);
            else if (drafts[name]) values[name] = drafts[name].value;
        }
        return { values, inError };
    }, [saved, parsers, drafts]);

    return { form, isTyping, ...shown };
}
