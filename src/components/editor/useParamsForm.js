import { useCallback, useEffect } from 'react';

import { NEUTRAL_TONE } from '../../engine/params';
import { NUMBER_PARSERS } from '../../projects/fieldParsers';
import useEntryForm from '../common/useEntryForm';
import { useStore } from '../projects/ProjectsProvider';

export const FIELD_LABELS = {
    widthMm: 'Width',
    minThkMm: 'Minimum thickness',
    maxThkMm: 'Maximum thickness',
    brightness: 'Brightness',
    contrast: 'Contrast',
    gamma: 'Gamma',
};

/** The Editor's form, from useEntryForm. Its `values` are the params as they are being entered. */
export default function useParamsForm({ id, photo, params }) {
    const store = useStore();
    const save = useCallback((changes) => store.edit(id, { params: changes }), [store, id]);
    const entries = useEntryForm(params, NUMBER_PARSERS, save);

    // A new photo resets the tone, and so also a tone that was typed and refused.
    useEffect(() => {
        Object.keys(NEUTRAL_TONE).forEach(entries.form.dropDraft);
    }, [entries.form, photo.workingPath]);

    return entries;
}
