import { StyleSheet } from 'react-native';

export const palette = {
    raspberry: '#E41366',
    deepRaspberry: '#A80B4A',
    blush: '#FDEDF3',
    mint: '#94FEEC',
    charcoal: '#342E37',
    slate: '#6B6470',
    grey: '#DDDDDD',
    offWhite: '#F5F5F5',
    white: '#FFFFFF',
    dim: 'rgba(0, 0, 0, 0.5)',
};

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
