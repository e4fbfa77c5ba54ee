import { StyleSheet, View } from 'react-native';

import { shared } from '../../styles/theme';
import Copy from './Copy';

export default function Group({ heading, children }) {
    return (
        <View style={[shared.card, styles.inside]}>
            {heading && <Copy kind="heading">{heading}</Copy>}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    inside: { gap: 8, padding: 12 },
});
