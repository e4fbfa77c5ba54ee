const base = require('../../playwright.config');

const PORT = 4819;
const ADDRESS = `http://localhost:${PORT}`;

module.exports = {
    ...base,
    testDir: '.',
    use: { ...base.use, baseURL: ADDRESS },
    // The first load waits for the whole app to be bundled.
    timeout: 600_000,
    webServer: {
        command: `npm run web -- --port ${PORT}`,
        cwd: base.webServer.cwd,
        // Under CI, Expo's server would watch no files, and so not run as it does for a user.
        env: { BROWSER: 'none', CI: 'false' },
        url: ADDRESS,
    },
};
