const { existsSync } = require('node:fs');
const path = require('node:path');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** The Chromium on PATH, or undefined, which makes Playwright use its own. */
exports.findChromium = () =>
    NAMES.flatMap((name) => process.env.PATH.split(path.delimiter).map((folder) => path.join(folder, name))).find(
        existsSync,
    );
