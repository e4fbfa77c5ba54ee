import { Image, StyleSheet, View } from 'react-native';

import { grayPngUri } from '../../photo/writePng';
import { palette, RADIUS } from '../../styles/theme';
import useLoaded from '../common/useLoaded';
import { useStore } from './ProjectsProvider';

export default function Thumbnail({ photo }) {
    const store = useStore();
    const { value: uri } = useLoaded(photo.workingPath, async () => grayPngUri(await store.thumbnail(photo)));
    return (
        <View style={styles.frame} aria-hidden>
            {uri && <Image source={{ uri }} resizeMode="contain" style={styles.picture} />}
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { backgroundColor: palette.charcoal, borderRadius: RADIUS, height: 72, overflow: 'hidden', width: 72 },
    picture: { height: '100%', width: '100%' },
});
