// Keeps projects out of iCloud backup, and out of Android's device-to-device transfer, which ignores allowBackup.
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { AndroidConfig, withAndroidManifest, withAppDelegate, withDangerousMod } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;
const EXCLUDE_DOCUMENTS = `    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    try? documents.setResourceValues(noBackup)

`;

const exclusions = ['root', 'file', 'database', 'sharedpref']
    .map((domain) => `<exclude domain="${domain}" path="."/>`)
    .join('');
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
    <cloud-backup>${exclusions}</cloud-backup>
    <device-transfer>${exclusions}</device-transfer>
</data-extraction-rules>
`;

function excludeDocuments(mod) {
    const { contents } = mod.modResults;
    if (!LAUNCH.test(contents)) throw new Error('The app delegate has no launch method to exclude backups in');
    if (!contents.includes(EXCLUDE_DOCUMENTS))
        mod.modResults.contents = contents.replace(LAUNCH, `$&${EXCLUDE_DOCUMENTS}`);
    return mod;
}

function nameRules(mod) {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:dataExtractionRules'] =
        '@xml/no_backup';
    return mod;
}

async function writeRules(mod) {
    const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
    await mkdir(folder, { recursive: true });
    await writeFile(path.join(folder, 'no_backup.xml'), RULES);
    return mod;
}

module.exports = (config) =>
    withDangerousMod(withAndroidManifest(withAppDelegate(config, excludeDocuments), nameRules), [
        'android',
        writeRules,
    ]);
