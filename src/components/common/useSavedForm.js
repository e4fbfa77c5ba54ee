import { useEffect, useRef } from 'react';
import { useForm } from 'react-hook-form';

/**
 * A form of text fields over saved values. A field keeps whatever is typed, readable or not, until its saved value is
 * changed from elsewhere: by a slider, a button or another browser tab. `readers` has each field's reader by name.
 */
export default function useSavedForm(saved, readers) {
    const defaultValues = Object.fromEntries(Object.keys(readers).map((name) => [name, String(saved[name])]));
    const form = useForm({ mode: 'onChange', defaultValues });
    const { getValues, setValue } = form;
    const seen = useRef(saved);

    useEffect(() => {
        for (const [name, read] of Object.entries(readers)) {
            if (saved[name] !== seen.current[name] && saved[name] !== read(getValues(name)).value) {
                setValue(name, String(saved[name]), { shouldValidate: true });
            }
        }
        seen.current = saved;
    }, [saved, readers, getValues, setValue]);

    return { control: form.control, setValue, isValid: Object.keys(form.formState.errors).length === 0 };
}
