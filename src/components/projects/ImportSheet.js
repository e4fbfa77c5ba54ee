import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import pickers from '../../device/pickers';
import { palette } from '../../styles/theme';
import { explain, PhotoAccessDenied } from '../../utilities/errors';
import Button from '../common/Button';
import AppText from '../common/AppText';
import ButtonRow from '../common/ButtonRow';
import Dialog from '../common/Dialog';
import Notice from '../common/Notice';
import useImport from './useImport';

/** `pick`, if given, supplies the first photo without asking: the example, or one that Android parked. */
export default function ImportSheet({ replaceId, isExample, pick, onDone, onCancel }) {
    const { start, busy, progress, error } = useImport(replaceId, onDone);
    const percent = Math.floor(100 * progress);
    const isSaving = busy && progress === 1;

    const startGiven = useEffectEvent(() => pick && start(pick, { isExample }));
    useEffect(() => {
        startGiven();
    }, [pick]);

    const buttons = (
        <View style={styles.buttons}>
            <ButtonRow>
                <Button label="Photos" disabled={busy} onPress={() => start(pickers.library)} />
                <Button label="Browse files" disabled={busy} onPress={() => start(pickers.browser)} />
            </ButtonRow>
            <Button quiet label="Cancel" disabled={isSaving} onPress={onCancel} />
        </View>
    );
    return (
        <Dialog
            title={replaceId ? 'Replace photo' : 'Choose a photo'}
            buttons={buttons}
            onDismiss={() => isSaving || onCancel()}
        >
            {error && (
                <Notice {...explain(error, 'The photo could not be imported')}>
                    {error instanceof PhotoAccessDenied && (
                        <Button label="Open Settings" onPress={pickers.openSettings} />
                    )}
                </Notice>
            )}
            {replaceId && (
                <AppText>
                    The present photo and any built files will go, and Brightness, Contrast and Gamma will be reset. The
                    other settings stay.
                </AppText>
            )}
            {busy ? (
                <>
                    <AppText>Preparing the photo…</AppText>
                    <View
                        accessible
                        role="progressbar"
                        aria-label="Import"
                        aria-valuemin={0}
                        aria-valuemax={100}
                        aria-valuenow={percent}
                        style={styles.track}
                    >
                        <View style={[styles.done, { width: `${percent}%` }]} />
                    </View>
                </>
            ) : (
                <AppText kind="small">
                    One still picture, up to 40 MB and 40 megapixels. It stays on this device.
                </AppText>
            )}
        </Dialog>
    );
}

const styles = StyleSheet.create({
    buttons: { gap: 6 },
    track: { backgroundColor: palette.grey, borderRadius: 4, height: 8, overflow: 'hidden' },
    done: { backgroundColor: palette.raspberry, height: 8 },
});
