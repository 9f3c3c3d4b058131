// Exports the release bundles, then checks their size, their modules and the app's permissions.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const APP_DIRECTORY = path.resolve(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

const MAX_BUNDLE_BYTES = 4_500_000;
// Source map paths start at the repository root.
const ENTRY_SOURCE = '/driver-app/index.js';
const DEV_SOURCE_PATTERN = /^\/(dev|driver-app\/test-support)\/|\/react-(dom|native-web)\//;

// Introspection omits the permissions that libraries declare in their own manifests.
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
];
const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];

function runExpo(commandArguments) {
  return execFileSync(process.execPath, [EXPO_CLI_PATH, ...commandArguments], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
  });
}

function readOutputJson(fileName) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

function checkAndroidManifest(manifest) {
  const permissions = manifest['uses-permission']
    .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
    .map(({ $: attributes }) => attributes['android:name']);
  assert.deepEqual(permissions.sort(), EXPECTED_ANDROID_PERMISSIONS);
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
}

function checkInfoPlist(infoPlist) {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.includes('UsageDescription'));
  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  for (const key of usageKeys) {
    assert.match(infoPlist[key], /^O Trecho /, `${key} has a plugin's default text`);
  }
}

function checkBundle(platform, bundlePath) {
  assert.match(bundlePath, /\.hbc$/, `${bundlePath} is not Hermes bytecode`);
  const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundlePath));
  assert.ok(
    size <= MAX_BUNDLE_BYTES,
    `${platform} bundle of ${size} bytes exceeds ${MAX_BUNDLE_BYTES}`,
  );

  const { sources } = readOutputJson(`${bundlePath}.map`);
  assert.ok(sources.includes(ENTRY_SOURCE), `${platform} source map lacks ${ENTRY_SOURCE}`);
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  assert.deepEqual(devSources, [], `${platform} bundle contains ${devSources.join(', ')}`);
  console.log(`${platform}: ${size} bytes, ${sources.length} modules`);
}

const { modResults } = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']))._internal;
checkAndroidManifest(modResults.android.manifest.manifest);
checkInfoPlist(modResults.ios.infoPlist);
console.log('permissions: as expected');

runExpo(['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);
const { fileMetadata } = readOutputJson('metadata.json');
for (const platform of ['android', 'ios']) {
  checkBundle(platform, fileMetadata[platform].bundle);
}
