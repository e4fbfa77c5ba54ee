// These packages ship only as ES modules or with Flow types, so Babel has to read them.
const UNBUILT = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    '@react-navigation',
    'three',
    'image-dimensions',
];

const common = {
    // Looking up a global through Jest's sandbox is slow enough to dominate a loop over pixels.
    sandboxInjectedGlobals: ['Math'],
    transform: { '\\.m?js$': 'babel-jest' },
    transformIgnorePatterns: [`/node_modules/(?!${UNBUILT.join('|')})`],
};

const phone = (platform) => ({
    ...common,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-reanimated/jest/resolver',
    transform: { '\\.mjs$': 'babel-jest' },
    testMatch: ['<rootDir>/test/phone/*.test.js'],
    setupFilesAfterEnv: ['<rootDir>/test/phone/setup.js'],
    moduleNameMapper: { '^three$': '<rootDir>/node_modules/three/build/three.module.js' },
});

module.exports = {
    testTimeout: 120_000,
    projects: [
        { ...common, displayName: 'core', testMatch: ['<rootDir>/test/core/*.test.js'] },
        phone('ios'),
        phone('android'),
    ],
};
