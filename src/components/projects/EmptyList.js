import { StyleSheet, View } from 'react-native';

import { shared } from '../../styles/theme';
import Button from '../common/Button';
import AppText from '../common/AppText';

export default function EmptyList({ onNew, onExample }) {
    return (
        <View style={shared.centred}>
            <AppText kind="title" style={styles.centre}>
                No projects yet
            </AppText>
            <AppText style={[styles.narrow, styles.centre]}>
                Turn a photo into a panel to print, which shows the picture when lit from behind.
            </AppText>
            <Button label="New project" style={styles.narrow} onPress={onNew} />
            <Button quiet label="Try example" style={styles.narrow} onPress={onExample} />
        </View>
    );
}

const styles = StyleSheet.create({
    centre: { textAlign: 'center' },
    narrow: { maxWidth: 300, width: '100%' },
});
