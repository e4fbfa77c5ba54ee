import { StyleSheet, View } from 'react-native';

import { shared } from '../../styles/theme';
import AppText from './AppText';

export default function TitledCard({ heading, children }) {
    return (
        <View style={[shared.card, styles.inside]}>
            {heading && <AppText kind="heading">{heading}</AppText>}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    inside: { gap: 8, padding: 12 },
});
