// Generates the native projects in a temporary copy, which needs no platform SDK, and checks what a release asks for.
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const copy = fs.mkdtempSync(path.join(os.tmpdir(), 'lithophane-native-'));
const read = (file) => fs.readFileSync(path.join(copy, file), 'utf8');

function permissionsIn(xml, { removed }) {
    const tags = xml.match(/<uses-permission[^>]*>/g) ?? [];
    return tags
        .filter((tag) => tag.includes('tools:node="remove"') === removed)
        .map((tag) => /name="[\w.]*\.(\w+)"/.exec(tag)[1]);
}

function libraryManifests() {
    const { dependencies } = JSON.parse(read('package.json'));
    return Object.keys(dependencies)
        .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
        .filter((file) => fs.existsSync(file));
}

try {
    for (const entry of ['package.json', 'app.json', 'assets', 'plugins'])
        fs.cpSync(entry, path.join(copy, entry), { recursive: true });
    fs.symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'), 'junction');
    const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
    execSync('npx expo prebuild --no-install', { cwd: copy, env, stdio: 'inherit' });

    const manifest = read('android/app/src/main/AndroidManifest.xml');
    const removed = permissionsIn(manifest, { removed: true });
    const asked = [manifest, ...libraryManifests().map(read)].flatMap((xml) => permissionsIn(xml, { removed: false }));
    assert.deepEqual(removed.sort(), ['CAMERA', 'INTERNET', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW']);
    // The picker asks for storage on Android 12 and older.
    assert.deepEqual([...new Set(asked)].filter((name) => !removed.includes(name)).sort(), [
        'READ_EXTERNAL_STORAGE',
        'VIBRATE',
        'WRITE_EXTERNAL_STORAGE',
    ]);
    assert.match(manifest, /android:allowBackup="false"/);
    assert.match(manifest, /android:dataExtractionRules="@xml\/no_backup"/);
    assert.match(read('android/app/src/main/res/xml/no_backup.xml'), /<device-transfer><exclude domain="root"/);
    assert.ok(
        permissionsIn(read('android/app/src/debug/AndroidManifest.xml'), { removed: false }).includes('INTERNET'),
    );

    assert.match(manifest, /<application[^>]* android:supportsRtl="false"/);
    assert.match(
        /<style name="AppTheme"[^]*?<\/style>/.exec(read('android/app/src/main/res/values/styles.xml'))[0],
        /name="android:forceDarkAllowed"[^>]*>false</,
    );

    const handled = /android:configChanges="([^"]*)"/.exec(manifest)[1].split('|');
    assert.deepEqual(
        ['orientation', 'screenSize', 'uiMode'].filter((change) => !handled.includes(change)),
        [],
    );

    // Shrinking renames classes, and an error's code, such as a cancelled folder pick's, is made from its class's name.
    assert.match(read('android/gradle.properties'), /^android\.enableMinifyInReleaseBuilds=false$/m);

    const plist = read('ios/LithophaneMaker/Info.plist');
    const delegate = read('ios/LithophaneMaker/AppDelegate.swift');
    assert.deepEqual(plist.match(/\w+UsageDescription/g).sort(), [
        'NSPhotoLibraryAddUsageDescription',
        'NSPhotoLibraryUsageDescription',
    ]);
    assert.match(plist, /UIApplicationSceneManifest[^]*\.SceneDelegate/);
    assert.match(plist, /UIViewControllerBasedStatusBarAppearance<\/key>\s*<true/);
    assert.match(delegate, /class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider/);
    // The scene's own start needs the factory that this method makes, so the method still runs at every launch.
    assert.match(
        delegate,
        /didFinishLaunchingWithOptions[^{]*\{\s+var noBackup[^}]*isExcludedFromBackup = true[^}]*setResourceValues[^}]*reactNativeFactory = factory/,
    );
    console.log('The native projects have the settings that a release needs, and no more.');
} finally {
    fs.rmSync(copy, { recursive: true, force: true });
}
