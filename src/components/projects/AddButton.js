import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIMIT_NOTICE } from '../../projects/limit';
import { palette } from '../../styles/theme';
import AppText from '../common/AppText';
import Button from '../common/Button';
import Dialog from '../common/Dialog';
import IconButton from '../common/IconButton';
import Tappable from '../common/Tappable';

const SIZE = 70;

/** The round New project button. At the limit it is disabled, and a tap on it says why. */
export default function AddButton({ atLimit, onPress }) {
    const [isExplaining, setExplaining] = useState(false);
    const close = () => setExplaining(false);
    return (
        <View style={styles.corner}>
            <IconButton
                icon="add"
                label="New project"
                size={34}
                colour={palette.white}
                disabled={atLimit}
                style={styles.round}
                onPress={onPress}
            />
            {/* A screen reader has the notice on the list instead. */}
            {atLimit && (
                <Tappable
                    aria-hidden
                    role={undefined}
                    tabIndex={-1}
                    style={StyleSheet.absoluteFill}
                    onPress={() => setExplaining(true)}
                />
            )}
            {isExplaining && (
                <Dialog
                    title={LIMIT_NOTICE.title}
                    buttons={<Button quiet label="Close" onPress={close} />}
                    onDismiss={close}
                >
                    <AppText>{LIMIT_NOTICE.detail}</AppText>
                </Dialog>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    corner: { bottom: 20, position: 'absolute', right: 20 },
    round: {
        backgroundColor: palette.raspberry,
        borderRadius: SIZE / 2,
        boxShadow: '0 4px 8px rgba(0, 0, 0, 0.25)',
        height: SIZE,
        width: SIZE,
    },
});
