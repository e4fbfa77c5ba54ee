const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

/** Imports point from the screens toward the engine, never back. */
const mayNotImport = (folder, patterns) => ({
    files: [`src/${folder}/**`],
    rules: { 'no-restricted-imports': ['error', { patterns }] },
});
const UI = ['**/components/**', '**/screens/**'];
const PLATFORM = [...UI, '**/device/**', 'react', 'react-native*', 'expo*'];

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
    mayNotImport('device', UI),
    mayNotImport('projects', PLATFORM),
    mayNotImport('{kit,photo}', [...PLATFORM, '**/projects/**']),
    mayNotImport('{engine,utilities}', [...PLATFORM, '**/projects/**', '**/kit/**', '**/photo/**']),
]);
