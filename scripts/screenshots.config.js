module.exports = { ...require('../playwright.config'), testDir: '.', testMatch: 'screenshots.js' };
