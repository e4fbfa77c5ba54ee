import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { BUILD_STEPS } from '../../kit/buildKit';
import { palette, shared } from '../../styles/theme';
import { explain } from '../../utilities/errors';
import Button from '../common/Button';
import AppText from '../common/AppText';
import Dialog from '../common/Dialog';
import Icon from '../common/Icon';
import Notice from '../common/Notice';

export default function BuildDialog({ step = BUILD_STEPS[0], error, onCancel, onClose }) {
    const stepNow = BUILD_STEPS.indexOf(step);
    if (error) {
        return (
            <Dialog
                title="No files were made"
                buttons={<Button quiet label="Close" onPress={onClose} />}
                onDismiss={onClose}
            >
                <Notice {...explain(error, 'Build failed')} />
            </Dialog>
        );
    }
    return (
        <Dialog title="Building" buttons={<Button quiet label="Cancel" onPress={onCancel} />} onDismiss={onCancel}>
            {BUILD_STEPS.map((name, i) => (
                <View
                    key={name}
                    accessible
                    aria-label={`${name}: ${i < stepNow ? 'done' : i === stepNow ? 'working' : 'waiting'}`}
                    style={shared.row}
                >
                    <View style={styles.mark}>
                        {i < stepNow && <Icon name="done" colour={palette.raspberry} />}
                        {i === stepNow && <ActivityIndicator aria-label={name} color={palette.raspberry} />}
                        {i > stepNow && <View style={styles.waiting} />}
                    </View>
                    <AppText kind={i === stepNow ? 'strong' : undefined}>{name}</AppText>
                </View>
            ))}
        </Dialog>
    );
}

const styles = StyleSheet.create({
    mark: { alignItems: 'center', height: 24, justifyContent: 'center', width: 24 },
    waiting: { backgroundColor: palette.grey, borderRadius: 5, height: 10, width: 10 },
});
