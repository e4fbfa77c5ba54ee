// Once Android has recreated the activity, the photo picker cannot be launched until the process ends. These settings
// would each recreate it, so the activity handles them itself.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const CHANGES = ['fontScale', 'fontWeightAdjustment', 'density', 'locale', 'layoutDirection', 'colorMode'];

function handleChanges(mod) {
    const { $: activity } = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
    const handled = activity['android:configChanges'].split('|');
    activity['android:configChanges'] = [...new Set([...handled, ...CHANGES])].join('|');
    return mod;
}

module.exports = (config) => withAndroidManifest(config, handleChanges);
