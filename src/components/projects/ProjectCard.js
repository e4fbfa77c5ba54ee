import { StyleSheet, View } from 'react-native';

import { shapeName } from '../../engine/params';
import { palette, shared } from '../../styles/theme';
import { mm, shortDate } from '../../utilities/format';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import Tappable from '../common/Tappable';
import Thumbnail from './Thumbnail';

export default function ProjectCard({ project, onOpen, onMenu }) {
    const { name, photo, params, updatedAt, output } = project;
    const isReady = output.state === 'ready';
    const summary = `${shapeName(params.shape)} · ${mm(params.widthMm)}`;
    const badge = isReady ? 'Ready' : 'None';
    return (
        <View style={[shared.card, styles.card]}>
            <Tappable
                aria-label={`Open ${name}`}
                accessibilityHint={`${summary}. Updated ${shortDate(updatedAt)}. Output: ${badge}.`}
                style={[shared.row, styles.body]}
                onPress={onOpen}
                onLongPress={onMenu}
            >
                <Thumbnail photo={photo} />
                <View style={shared.fill}>
                    <AppText kind="strong" style={styles.name}>
                        {name}
                    </AppText>
                    <AppText kind="small">{summary}</AppText>
                    <View style={styles.status}>
                        <AppText kind="small">{shortDate(updatedAt)}</AppText>
                        <AppText kind="strong" style={[styles.badge, isReady && styles.ready]}>
                            {badge}
                        </AppText>
                    </View>
                </View>
            </Tappable>
            <IconButton icon="menu" label={`Menu for ${name}`} onPress={onMenu} />
        </View>
    );
}

const styles = StyleSheet.create({
    card: { alignItems: 'center', flexDirection: 'row' },
    body: { flex: 1, paddingLeft: 10, paddingVertical: 10 },
    name: { fontSize: 19 },
    status: { alignItems: 'center', columnGap: 8, flexDirection: 'row', flexWrap: 'wrap', marginTop: 2 },
    badge: {
        backgroundColor: palette.offWhite,
        borderRadius: 5,
        fontSize: 13,
        overflow: 'hidden',
        paddingHorizontal: 8,
        paddingVertical: 2,
    },
    ready: { backgroundColor: palette.mint },
});
