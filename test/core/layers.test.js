import { Linter } from 'eslint';

import config from '../../eslint.config';

const LAYERS = ['screens', 'components', 'device', 'projects', 'kit', 'photo', 'engine', 'utilities', 'styles'];

const importRules = config.flatMap(({ files, rules = {} }) => {
    const rule = rules['no-restricted-imports'];
    return rule ? { files, rules: { 'no-restricted-imports': rule } } : [];
});

const isRefused = (folder, name) =>
    new Linter().verify(`import '${name}';`, [{ files: ['**/*.js'] }, ...importRules], `src/${folder}/a.js`).length > 0;

test.each(LAYERS)('lint lets %s import only the layers beneath it', (folder) => {
    const others = LAYERS.filter((other) => other !== folder);
    const refused = others.filter((other) => isRefused(folder, `../${other}/b`));
    expect(refused).toEqual(LAYERS.slice(0, LAYERS.indexOf(folder)));
});

test('lint keeps React and Expo out of the layers that run without a device', () => {
    for (const name of ['react', 'react-native', 'expo-print']) {
        const refusing = LAYERS.filter((folder) => isRefused(folder, name));
        expect(refusing).toEqual(['projects', 'kit', 'photo', 'engine', 'utilities']);
    }
});
