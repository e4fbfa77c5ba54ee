import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { palette, TOUCH } from '../../styles/theme';
import AppText from './AppText';
import IconButton from './IconButton';

/** `action` is the props of an icon button for the right end. */
export default function TopBar({ title, action }) {
    const navigation = useNavigation();
    const isFirst = useRoute().name === 'Projects';
    return (
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.bar}>
            <View style={styles.end}>
                {!isFirst && (
                    <IconButton icon="back" label="Back" colour={palette.white} onPress={() => navigation.goBack()} />
                )}
            </View>
            <AppText kind="title" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.title}>
                {title}
            </AppText>
            <View style={styles.end}>{action && <IconButton colour={palette.white} {...action} />}</View>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    bar: {
        alignItems: 'center',
        backgroundColor: palette.raspberry,
        borderBottomColor: palette.mint,
        borderBottomWidth: 8,
        flexDirection: 'row',
        padding: 6,
    },
    end: { height: TOUCH, width: TOUCH },
    title: { color: palette.white, flex: 1, textAlign: 'center' },
});
