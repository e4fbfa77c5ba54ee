import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';

import { NUMBER_PARSERS } from '../../projects/fieldParsers';
import { readNumber } from '../../utilities/typedNumber';
import useSavedForm from '../common/useSavedForm';
import { useStore } from '../projects/ProjectsProvider';

/** The Editor's fields. `typedWidth` is the width field's number even when out of range, and null when unreadable. */
export default function useParamsForm({ id, params }) {
    const store = useStore();
    const { control, setValue, isValid } = useSavedForm(params, NUMBER_PARSERS);
    const typed = readNumber(useWatch({ control, name: 'widthMm' }), 'mm');

    const form = useMemo(() => {
        const save = (changes) => store.edit(id, { params: changes });
        function setNumber(name, value) {
            setValue(name, String(value), { shouldValidate: true });
            save({ [name]: value });
        }
        return { control, save, setNumber };
    }, [store, id, control, setValue]);

    return { form, isValid, typedWidth: typed >= 0.1 && typed < 1e6 ? typed : null };
}
