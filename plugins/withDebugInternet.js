// app.json blocks the internet permission. Debug builds get it back, because they load their code from Metro.
const path = require('node:path');

const { AndroidConfig, withDangerousMod } = require('expo/config-plugins');

const INTERNET = 'android.permission.INTERNET';

async function allowInDebug(mod) {
    for (const variant of ['debug', 'debugOptimized']) {
        const file = path.join(mod.modRequest.platformProjectRoot, 'app/src', variant, 'AndroidManifest.xml');
        const xml = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
        const others = (xml.manifest['uses-permission'] ?? []).filter(({ $ }) => $['android:name'] !== INTERNET);
        xml.manifest['uses-permission'] = [...others, { $: { 'android:name': INTERNET, 'tools:node': 'replace' } }];
        await AndroidConfig.Manifest.writeAndroidManifestAsync(file, xml);
    }
    return mod;
}

module.exports = (config) => withDangerousMod(config, ['android', allowInDebug]);
