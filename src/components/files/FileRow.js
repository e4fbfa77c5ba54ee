import { StyleSheet, View } from 'react-native';

import { baseName, KIT_FILES } from '../../kit/fileNames';
import { palette, shared } from '../../styles/theme';
import { fileSize } from '../../utilities/format';
import AppText from '../common/AppText';
import IconButton from '../common/IconButton';
import Tappable from '../common/Tappable';

/** `onView` is given for a file that the app can show. */
export default function FileRow({ file, onShare, onView }) {
    const name = baseName(file.path);
    const Body = onView ? Tappable : View;
    const opening = onView ? { 'aria-label': `View ${name}`, onPress: onView } : { accessible: true };
    return (
        <View style={[shared.card, styles.line]}>
            <Body style={[shared.row, styles.body]} {...opening}>
                <View style={shared.fill}>
                    <AppText>
                        <AppText kind="strong">{KIT_FILES[file.kind].label}</AppText> · {fileSize(file.bytes)}
                    </AppText>
                    <AppText kind="small">{name}</AppText>
                </View>
                {onView && (
                    <AppText kind="strong" style={styles.view}>
                        View
                    </AppText>
                )}
            </Body>
            <IconButton icon="share" label={`Share ${name}`} colour={palette.raspberry} onPress={onShare} />
        </View>
    );
}

const styles = StyleSheet.create({
    line: { alignItems: 'center', flexDirection: 'row', paddingRight: 4 },
    body: { flex: 1, padding: 12, paddingRight: 6 },
    view: { color: palette.raspberry },
});
