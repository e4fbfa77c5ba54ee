import { StyleSheet, Text } from 'react-native';

import { fonts, palette } from '../../styles/theme';

/** All of the app's text. `kind` is a style below. */
export default function AppText({ kind, style, ...props }) {
    const isHeading = kind === 'title' || kind === 'heading';
    return <Text role={isHeading ? 'heading' : undefined} style={[styles.body, styles[kind], style]} {...props} />;
}

const styles = StyleSheet.create({
    body: { color: palette.charcoal, fontFamily: fonts.regular, fontSize: 16 },
    strong: { fontFamily: fonts.bold },
    title: { fontFamily: fonts.bold, fontSize: 25 },
    heading: { fontFamily: fonts.bold, fontSize: 19 },
    small: { color: palette.slate, fontSize: 14 },
    error: { color: palette.deepRaspberry, fontSize: 14 },
});
