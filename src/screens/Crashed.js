import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import AppText from '../components/common/AppText';
import Button from '../components/common/Button';
import { palette, shared } from '../styles/theme';

/** Takes the place of all screens after one has thrown while rendering. Going back starts them afresh. */
export default function Crashed({ resetErrorBoundary }) {
    return (
        <SafeAreaView style={styles.ground}>
            <ScrollView contentContainerStyle={shared.page}>
                <AppText kind="title">Something went wrong</AppText>
                <AppText>This screen could not be shown. Your projects are still saved.</AppText>
                <Button label="Show projects" onPress={() => resetErrorBoundary()} />
            </ScrollView>
        </SafeAreaView>
    );
}

const styles = StyleSheet.create({
    ground: { backgroundColor: palette.white, flex: 1 },
});
