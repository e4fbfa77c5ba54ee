const { findChromium } = require('./scripts/chromium');

const ADDRESS = `127.0.0.1:${process.env.TEST_PORT ?? 4817}`;

module.exports = {
    testDir: 'test/browser',
    outputDir: `${__dirname}/test-results`,
    fullyParallel: true,
    forbidOnly: true,
    reporter: 'list',
    timeout: 120_000,
    expect: { timeout: 20_000 },
    use: {
        baseURL: `http://${ADDRESS}`,
        viewport: { width: 390, height: 844 },
        actionTimeout: 30_000,
        launchOptions: { executablePath: findChromium() },
    },
    webServer: {
        command: `npx serve dist --listen tcp://${ADDRESS} --no-clipboard --no-request-logging`,
        cwd: __dirname,
        env: { NO_UPDATE_CHECK: '1' },
        url: `http://${ADDRESS}`,
    },
};
