// A field shows its draft if it has one, and otherwise its saved value. The form keeps no other copy of a value, so the
// screen cannot differ from the record once the drafts are gone. The screen follows every key and slider step through
// them, while the 60 on the way to a mistyped 600 is never saved, and never clears a kit.
import { useEffect, useMemo, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { AppState } from 'react-native';

/** A draft is its `text`, and that text's `value` or `error`. Only the methods that are named `save…` save. */
function createForm({ control, getValues, setValue }, parsers, save, setTyping) {
    const dropDraft = (name) => getValues(name) && setValue(name, null);

    /** Ends every entry, and saves what was typed together with `changes`. A refused text stays, with its error. */
    function saveTypedAnd(changes) {
        const values = {};
        for (const name of Object.keys(parsers)) {
            const draft = getValues(name);
            if (!draft || (draft.error && !(name in changes))) continue;
            // A drag is no choice until it is let go.
            if (!draft.isDragged) values[name] = draft.value;
            dropDraft(name);
        }
        Object.assign(values, changes);
        if (Object.keys(values).length > 0) save(values);
    }

    return {
        control,
        setTyping,
        dropDraft,
        draftTyped: (name, text) => setValue(name, { text, ...parsers[name](text) }),
        draftDragged(name, value) {
            const draft = getValues(name);
            if (!draft?.isDragged || draft.value !== value)
                setValue(name, { text: String(value), value, isDragged: true });
        },
        saveValues: saveTypedAnd,
        saveTyped: () => saveTypedAnd({}),
        saveDragged(name) {
            const draft = getValues(name);
            if (draft?.isDragged) saveTypedAnd({ [name]: draft.value });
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
        const subscription = AppState.addEventListener('change', (state) => state !== 'active' && form.saveTyped());
        return () => {
            subscription.remove();
            form.saveTyped();
        };
    }, [form]);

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
