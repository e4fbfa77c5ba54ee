import { useState } from 'react';
import { ActivityIndicator } from 'react-native';

import saveToFolder from '../../device/saveToFolder';
import { safeStem } from '../../kit/fileNames';
import { palette } from '../../styles/theme';
import { explain } from '../../utilities/errors';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Dialog from '../common/Dialog';
import Notice from '../common/Notice';
import useAction from '../common/useAction';
import { useStore } from '../projects/ProjectsProvider';

/** The button, and the dialog that keeps the user here while the files are copied and then says where they are. */
export default function SaveToFolder({ project: { id, name, output } }) {
    const store = useStore();
    const { run, busy, error, clear } = useAction();
    const [{ isPicked, place }, setProgress] = useState({});

    const save = () =>
        run(async () => {
            const paths = output.files.filter(({ kind }) => kind !== 'zip').map(({ path }) => path);
            const saving = saveToFolder(paths, safeStem(name), () => setProgress({ isPicked: true }));
            // If a file has gone, the output is no longer ready.
            setProgress({ place: await saving.finally(() => store.refresh(id)) });
        });

    function close() {
        if (busy) return;
        setProgress({});
        clear();
    }

    return (
        <>
            <Button quiet label="Save to folder" disabled={busy} onPress={save} />
            {(isPicked || place || error) && (
                <Dialog
                    title={busy ? 'Saving' : error ? 'Not saved' : 'Saved'}
                    buttons={<Button quiet label="Close" disabled={busy} onPress={close} />}
                    onDismiss={close}
                >
                    {busy && <ActivityIndicator aria-label="Saving the files" color={palette.raspberry} size="large" />}
                    {error && <Notice {...explain(error, 'The files could not be saved')} />}
                    {place && <AppText role="alert">{`The six files are in the new folder “${place}”.`}</AppText>}
                </Dialog>
            )}
        </>
    );
}
