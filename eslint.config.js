const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const LAYERS = ['screens', 'components', 'device', 'projects', 'kit', 'photo', 'engine', 'utilities', 'styles'];
const WITHOUT_PLATFORM = ['projects', 'kit', 'photo', 'engine', 'utilities'];

/** Imports point from the screens toward the engine, never back. */
function importRule(folder, depth) {
    const above = LAYERS.slice(0, depth).map((layer) => `**/${layer}/**`);
    const platform = WITHOUT_PLATFORM.includes(folder) ? ['react', 'react-native*', 'expo*'] : [];
    return {
        files: [`src/${folder}/**`],
        rules: { 'no-restricted-imports': ['error', { patterns: [...above, ...platform] }] },
    };
}

module.exports = defineConfig([
    { ignores: ['dist/', 'generated/', 'android/', 'ios/', 'test-results/'] },
    expo,
    { rules: { 'no-unused-vars': 'error', 'prefer-const': 'error' } },
    {
        files: ['*.config.js', 'bench/**', 'plugins/**', 'scripts/**', 'test/**'],
        languageOptions: { globals: globals.node },
    },
    { files: ['test/**'], ignores: ['test/{browser,server}/**'], languageOptions: { globals: globals.jest } },
    {
        files: ['src/**'],
        rules: {
            'no-restricted-syntax': [
                'error',
                {
                    selector: "CallExpression[callee.property.name='catch'] > ArrowFunctionExpression[params.length=0]",
                    message: 'Pass an error that is not shown to logHidden.',
                },
            ],
        },
    },
    ...LAYERS.map(importRule),
]);
