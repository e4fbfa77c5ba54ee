import { memo } from 'react';
import { StyleSheet } from 'react-native';

import AppText from '../common/AppText';
import Button from '../common/Button';
import ButtonRow from '../common/ButtonRow';
import SaveNotice from '../projects/SaveNotice';

/** `obstacle` says why Build is disabled. */
function EditorFooter({ project, obstacle, navigation, onBuild }) {
    const go = (screen) => () => navigation.navigate(screen, { id: project.id });
    return (
        <>
            <SaveNotice project={project} />
            {obstacle && (
                <AppText kind="error" style={styles.obstacle}>
                    {obstacle}
                </AppText>
            )}
            <ButtonRow>
                <Button quiet label="Inspect" onPress={go('Inspector')} />
                <Button quiet label="Files" onPress={go('Files')} />
                <Button quiet label="Notes" onPress={go('Details')} />
                <Button label="Build" disabled={Boolean(obstacle)} onPress={onBuild} />
            </ButtonRow>
        </>
    );
}

export default memo(EditorFooter);

const styles = StyleSheet.create({
    obstacle: { textAlign: 'right' },
});
