import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import permissionTexts from '../../../config/permissionTexts.json';
import { ROOT_DIRECTORY } from '../lib/paths';
import { createTemporaryDirectory, runTool } from './support';

// Prebuild rewrites package.json, so it runs in a copy. The copy has no ignored files, hence no Firebase configuration.
const projectDirectory = createTemporaryDirectory();
const { stdout: sourcePaths } = await runTool({ lines: true })`git ls-files --cached --others --exclude-standard`;
for (const sourcePath of sourcePaths.filter(existsSync)) cpSync(sourcePath, path.join(projectDirectory, sourcePath));
symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
const runInProject = runTool({ cwd: projectDirectory });
await runInProject`expo prebuild --no-install`;

function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

/** Returns the first capture group of each match of `pattern`, sorted. */
function listCaptures(text: string, pattern: RegExp): (string | undefined)[] {
  return [...text.matchAll(pattern)].map((match) => match[1]).sort();
}

const manifest = readProjectFile('android/app/src/main/AndroidManifest.xml');
const infoPlist = readProjectFile('ios/Crewday/Info.plist');

test('the Android manifest requests only the permissions that the app uses', () => {
  const requestPattern = /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g;

  assert.deepEqual(listCaptures(manifest, requestPattern), [
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'READ_CONTACTS',
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
    'VIBRATE',
    'WRITE_CONTACTS',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('the Android manifest removes the media permission that a library declares', () => {
  assert.match(manifest, /READ_MEDIA_IMAGES" tools:node="remove"/);
});

test('only the system can bind the call screening service', () => {
  const [service = ''] = listCaptures(manifest, /(<service [^>]*CallerIdScreeningService.*?<\/service>)/gs);

  assert.match(service, /android:exported="true"/);
  assert.match(service, /android:permission="android\.permission\.BIND_SCREENING_SERVICE"/);
  assert.match(service, /<action android:name="android\.telecom\.CallScreeningService"/);
});

test('the manifest names the call screening service once, by the name of its class', () => {
  const classNames = listCaptures(manifest, /<service android:name="(expo\.modules\.callerid\.\w+)"/g);
  const sourcePath = `modules/caller-id/android/src/main/java/${classNames[0]?.replaceAll('.', '/')}.kt`;

  assert.equal(classNames.length, 1);
  assert.match(readProjectFile(sourcePath), /: CallScreeningService\(\)/);
});

for (const [platform, isLinked] of Object.entries({ android: true, apple: false })) {
  test(`the caller ID module is ${isLinked ? '' : 'not '}linked on ${platform}`, async () => {
    const { stdout } = await runInProject`expo-modules-autolinking resolve --platform ${platform} --json`;
    const { modules }: { modules: { packageName: string }[] } = JSON.parse(stdout);

    assert.equal(
      modules.some(({ packageName }) => packageName === 'caller-id'),
      isLinked,
    );
  });
}

test('Android backups are disabled', () => {
  assert.match(manifest, /android:allowBackup="false"/);
});

test('Android refuses cleartext traffic', () => {
  assert.match(manifest, /android:usesCleartextTraffic="false"/);
});

test('the AsyncStorage limit on Android is 64 MB', () => {
  assert.match(readProjectFile('android/gradle.properties'), /^AsyncStorage_db_size_in_MB=64$/m);
});

test('iOS refuses cleartext traffic', () => {
  assert.match(infoPlist, /<key>NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
});

test('Info.plist describes only the permissions that the app uses', () => {
  assert.deepEqual(listCaptures(infoPlist, /<key>(\w+UsageDescription)</g), Object.keys(permissionTexts.en));
});

test("no library's default replaces a permission text in Info.plist", () => {
  const descriptions = listCaptures(infoPlist, /UsageDescription<\/key>\s*<string>(.*?)</g);

  assert.deepEqual(descriptions, Object.values(permissionTexts.en).sort());
});

test('every iOS permission text has a Korean translation', () => {
  const translations = readProjectFile('ios/Crewday/Supporting/ko.lproj/InfoPlist.strings');

  assert.deepEqual(listCaptures(translations, /(\w+UsageDescription)/g), Object.keys(permissionTexts.en));
});

test('iOS declares only the background modes for scheduled tasks', () => {
  const [modes = ''] = listCaptures(infoPlist, /<key>UIBackgroundModes<\/key>\s*<array>(.*?)<\/array>/gs);

  assert.deepEqual(listCaptures(modes, /<string>(.*?)</g), ['fetch', 'processing']);
});

test('iOS signing does not need the Push capability', () => {
  assert.doesNotMatch(readProjectFile('ios/Crewday/Crewday.entitlements'), /aps-environment/);
});

for (const platform of ['android', 'ios']) {
  test(`Firebase is not linked on ${platform} without its configuration`, async () => {
    const { stdout } = await runInProject`expo-modules-autolinking react-native-config --platform ${platform} --json`;
    const packageNames = Object.keys(JSON.parse(stdout).dependencies);

    assert.ok(packageNames.includes('react-native-svg'), 'Expected autolinking to find the installed packages');
    assert.deepEqual(
      packageNames.filter((name) => name.includes('firebase')),
      [],
    );
  });
}
