import { useEffect, useRef, useState } from 'react';

import decoder from '../../device/decoder';
import { preparePhoto } from '../../photo/preparePhoto';
import { dateAndTime } from '../../utilities/format';
import { createPace } from '../../utilities/pacing';
import useAction from '../common/useAction';
import { useStore } from './ProjectsProvider';

const nameFor = (fileName) => fileName.replace(/\.[a-z\d]{2,5}$/i, '') || `Photo ${dateAndTime(new Date())}`;

/** Picks and imports a photo, as a new project or in place of `replaceId`'s. Unmounting cancels it. */
export default function useImport(replaceId, onDone) {
    const store = useStore();
    const { run, busy, error } = useAction();
    const [progress, setProgress] = useState(0);
    const mounted = useRef();

    useEffect(() => {
        const controller = new AbortController();
        mounted.current = controller.signal;
        return () => controller.abort();
    }, []);

    const start = (pick, { isExample } = {}) =>
        run(async () => {
            setProgress(0);
            const source = await pick({ replaceId });
            if (!source) return;
            const pace = createPace(mounted.current);
            const prepared = await preparePhoto(source, { decoder, pace, onProgress: setProgress });
            await pace();
            // From here the photo is being saved, and the sheet no longer offers Cancel.
            setProgress(1);
            const name = isExample ? 'Example landscape' : nameFor(source.name);
            if (replaceId) await store.replacePhoto(replaceId, prepared);
            onDone(replaceId ?? (await store.create(prepared, { name, isExample })));
        });

    return { start, busy, progress, error };
}
