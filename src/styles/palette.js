// Apart from the theme, which needs React Native, so that the kit's report can use it too.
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
