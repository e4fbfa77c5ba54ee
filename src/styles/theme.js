import { StyleSheet } from 'react-native';

import { palette } from './palette';

export { palette };

export const fonts = { regular: 'DMSans_400Regular', bold: 'DMSans_700Bold' };

export const RADIUS = 10;
export const TOUCH = 44;

export const shared = StyleSheet.create({
    fill: { flex: 1 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
    centred: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: 16 },
    page: { width: '100%', maxWidth: 720, alignSelf: 'center', gap: 12, padding: 12 },
    card: {
        backgroundColor: palette.white,
        borderColor: palette.grey,
        borderRadius: RADIUS,
        borderWidth: StyleSheet.hairlineWidth,
    },
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.4 },
});
