// Exports the release bundles, then checks their size, their modules and the app's permissions.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

const require = createRequire(import.meta.url);
const { AndroidConfig } = require('expo/config-plugins');

const APP_DIRECTORY = path.resolve(import.meta.dirname, '..');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');
const EXPO_CLI_PATH = require.resolve('expo/bin/cli');
const AUTOLINKING_CLI_PATH = require.resolve('expo/bin/autolinking');
// On Linux, the Hermes compiler is published for x64 only.
const CAN_COMPILE_BYTECODE = process.platform !== 'linux' || process.arch === 'x64';

const MAX_BUNDLE_BYTES = 4_500_000;
// Source map paths start at the repository root.
const ENTRY_SOURCE = '/driver-app/index.js';
const DEV_SOURCE_PATTERN = /^\/(dev|driver-app\/test-support)\/|\/react-(dom|native-web)\//;

// Those of the app and its native modules. Their Maven dependencies, such as FCM, add more.
const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_COARSE_LOCATION',
  'android.permission.ACCESS_FINE_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.CAMERA',
  // Without it, expo-screen-capture crashes the app at launch on Android 14.
  'android.permission.DETECT_SCREEN_CAPTURE',
  'android.permission.INTERNET',
  'android.permission.POST_NOTIFICATIONS',
  'android.permission.RECEIVE_BOOT_COMPLETED',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.VIBRATE',
];
const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSLocationWhenInUseUsageDescription',
];

function runCli(cliPath, commandArguments) {
  return execFileSync(process.execPath, [cliPath, ...commandArguments], {
    cwd: APP_DIRECTORY,
    encoding: 'utf8',
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

function readOutputJson(fileName) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

async function readModuleManifests() {
  const modules = JSON.parse(
    runCli(AUTOLINKING_CLI_PATH, ['search', '--platform', 'android', '--json']),
  );
  const { dependencies } = JSON.parse(
    runCli(AUTOLINKING_CLI_PATH, ['react-native-config', '--platform', 'android', '--json']),
  );
  const manifestPaths = [...Object.values(modules), ...Object.values(dependencies)]
    .map((module) => path.join(module.path ?? module.root, 'android/src/main/AndroidManifest.xml'))
    .filter((manifestPath) => existsSync(manifestPath));
  const documents = await Promise.all(
    manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync),
  );
  return documents.map(({ manifest }) => manifest);
}

function checkAndroidManifest(manifest, moduleManifests) {
  const entries = [manifest, ...moduleManifests].flatMap(
    (source) => source['uses-permission'] ?? [],
  );
  const toNames = (list) => new Set(list.map(({ $: attributes }) => attributes['android:name']));
  const blockedEntries = entries.filter(
    ({ $: attributes }) => attributes['tools:node'] === 'remove',
  );
  const permissions = toNames(entries).difference(toNames(blockedEntries));
  assert.deepEqual([...permissions].sort(), EXPECTED_ANDROID_PERMISSIONS);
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
  assert.equal(path.extname(bundlePath), CAN_COMPILE_BYTECODE ? '.hbc' : '.js');
  const { size } = statSync(path.join(OUTPUT_DIRECTORY, bundlePath));
  assert.ok(
    size <= MAX_BUNDLE_BYTES,
    `${platform} bundle of ${size} bytes exceeds ${MAX_BUNDLE_BYTES}`,
  );

  const { sources } = readOutputJson(`${bundlePath}.map`);
  assert.ok(sources.includes(ENTRY_SOURCE), `${platform} source map lacks ${ENTRY_SOURCE}`);
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  assert.deepEqual(devSources, [], `${platform} bundle contains ${devSources.join(', ')}`);
  console.log(
    `${platform}: ${size} bytes of ${path.extname(bundlePath)}, ${sources.length} modules`,
  );
}

const { modResults } = JSON.parse(
  runCli(EXPO_CLI_PATH, ['config', '--type', 'introspect', '--json']),
)._internal;
checkAndroidManifest(modResults.android.manifest.manifest, await readModuleManifests());
checkInfoPlist(modResults.ios.infoPlist);
console.log('permissions: as expected');

const bytecodeFlags = CAN_COMPILE_BYTECODE ? [] : ['--no-bytecode'];
runCli(EXPO_CLI_PATH, [
  'export',
  '--source-maps',
  '--output-dir',
  OUTPUT_DIRECTORY,
  ...bytecodeFlags,
]);
const { fileMetadata } = readOutputJson('metadata.json');
for (const platform of ['android', 'ios']) {
  checkBundle(platform, fileMetadata[platform].bundle);
}
