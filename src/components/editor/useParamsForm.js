import { useCallback } from 'react';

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
export default function useParamsForm({ id, params }) {
    const store = useStore();
    const save = useCallback((changes) => store.edit(id, { params: changes }), [store, id]);
    return useEntryForm(params, NUMBER_PARSERS, save);
}
