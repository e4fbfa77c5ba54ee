import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { BUILD_STEPS } from '../../kit/buildKit';
import { palette, shared } from '../../styles/theme';
import { explain } from '../../utilities/errors';
import Button from '../common/Button';
import AppText from '../common/AppText';
import Dialog from '../common/Dialog';
import Icon from '../common/Icon';
import Notice from '../common/Notice';

export default function BuildDialog({ step, error, onCancel, onClose }) {
    const current = BUILD_STEPS.indexOf(step);
    if (error) {
        return (
            <Dialog title="No files were made" onDismiss={onClose}>
                <Notice {...explain(error, 'Build failed')} />
                <Button quiet label="Close" onPress={onClose} />
            </Dialog>
        );
    }
    return (
        <Dialog title="Building" onDismiss={onCancel}>
            {BUILD_STEPS.map((name, i) => (
                <View
                    key={name}
                    accessible
                    aria-label={`${name}: ${i < current ? 'done' : i === current ? 'working' : 'waiting'}`}
                    style={shared.row}
                >
                    <View style={styles.mark}>
                        {i < current && <Icon name="done" colour={palette.raspberry} />}
                        {i === current && <ActivityIndicator aria-label={name} color={palette.raspberry} />}
                        {i > current && <View style={styles.waiting} />}
                    </View>
                    <AppText kind={i === current ? 'strong' : undefined}>{name}</AppText>
                </View>
            ))}
            <Button quiet label="Cancel" onPress={onCancel} />
        </Dialog>
    );
}

const styles = StyleSheet.create({
    mark: { alignItems: 'center', height: 24, justifyContent: 'center', width: 24 },
    waiting: { backgroundColor: palette.grey, borderRadius: 5, height: 10, width: 10 },
});
