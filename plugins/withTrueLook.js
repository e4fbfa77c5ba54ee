// Some Android phones darken a light app, which would alter the Tone view's grays. Right-to-left layout would mirror
// the sliders, but not the touches on them.
const { AndroidConfig, withAndroidManifest, withAndroidStyles } = require('expo/config-plugins');

function keepLight(mod) {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
        add: true,
        parent: AndroidConfig.Styles.getAppThemeGroup(),
        name: 'android:forceDarkAllowed',
        value: 'false',
        targetApi: '29',
    });
    return mod;
}

function keepLeftToRight(mod) {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const { $: application } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application['android:supportsRtl'] = 'false';
    // A library's manifest may ask for it, and the merger refuses a conflict that is not settled.
    application['tools:replace'] = 'android:supportsRtl';
    return mod;
}

module.exports = (config) => withAndroidManifest(withAndroidStyles(config, keepLight), keepLeftToRight);
