// The screen follows every keystroke and slider step, but a value is saved only when its entry ends. So the 60 on the
// way to a mistyped 600 is never saved, and never clears a kit.
import { useEffect, useMemo, useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { AppState } from 'react-native';

const endings = new Set();

/** Every button calls this before it acts, because on a phone a button does not blur a field. */
export const endEntries = () => endings.forEach((end) => end());

const textsOf = (saved, parsers) => Object.fromEntries(Object.keys(parsers).map((name) => [name, String(saved[name])]));

/** The values of those `texts` that parse. */
function valuesIn(texts, parsers, names = Object.keys(parsers)) {
    const results = names.map((name) => [name, parsers[name](texts[name])]);
    return Object.fromEntries(results.filter(([, { error }]) => !error).map(([name, { value }]) => [name, value]));
}

function createForm({ control, getValues, setValue }, parsers, save) {
    const entered = new Set();
    const show = (name, value) => setValue(name, String(value), { shouldValidate: true });

    /** Opens an entry. A slider gives its `value`; a field has set its own text. */
    function enter(name, value) {
        if (value !== undefined) show(name, value);
        entered.add(name);
    }

    /** Saves what was entered. A field in error keeps its text, and the value from before stays saved. */
    function end() {
        const values = valuesIn(getValues(), parsers, [...entered]);
        entered.clear();
        if (Object.keys(values).length > 0) save(values);
    }

    return {
        control,
        parsers,
        save,
        enter,
        end,
        textOf: getValues,
        /** A whole entry in one step. */
        set(name, value) {
            enter(name, value);
            end();
        },
        /** Drops any entry, and shows `value`. */
        revert(name, value) {
            entered.delete(name);
            show(name, value);
        },
    };
}

/**
 * A form of text fields over `saved` values. `parsers` has each field's parser by name, and `save` takes some values;
 * neither may change. Gives the `form`, the `values` to show, and the names of the fields `inError`.
 */
export default function useEntryForm(saved, parsers, save) {
    const { control, getValues, setValue } = useForm({ mode: 'onChange', defaultValues: textsOf(saved, parsers) });
    const form = useMemo(
        () => createForm({ control, getValues, setValue }, parsers, save),
        [control, getValues, setValue, parsers, save],
    );

    // Unmounting is the end of Back, the back gesture and Android's back button.
    useEffect(() => {
        const subscription = AppState.addEventListener('change', (state) => state !== 'active' && form.end());
        endings.add(form.end);
        return () => {
            subscription.remove();
            endings.delete(form.end);
            form.end();
        };
    }, [form]);

    // A field keeps whatever is typed until its saved value is changed from elsewhere, as by another browser tab.
    const seen = useRef(saved);
    useEffect(() => {
        for (const [name, parse] of Object.entries(parsers)) {
            const isChanged = saved[name] !== seen.current[name];
            if (isChanged && saved[name] !== parse(getValues(name)).value) form.revert(name, saved[name]);
        }
        seen.current = saved;
    }, [saved, parsers, getValues, form]);

    const texts = useWatch({ control });
    return useMemo(() => {
        const valid = valuesIn(texts, parsers);
        const inError = Object.keys(parsers).filter((name) => !(name in valid));
        return { form, values: { ...saved, ...valid }, inError };
    }, [form, saved, texts, parsers]);
}
