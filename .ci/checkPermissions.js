const { XML } = require('expo/config-plugins');
const assert = require('node:assert/strict');
const { existsSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

const { runAutolinking } = require('./runAutolinking');

const EXPECTED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_MEDIA_LOCATION',
  'android.permission.ACCESS_NETWORK_STATE',
  'android.permission.CAMERA',
  'android.permission.INTERNET',
  'android.permission.VIBRATE',
];

const EXPECTED_IOS_USAGE_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

function listAndroidLibraryDirectories() {
  const { modules } = runAutolinking('resolve', 'android');
  const { dependencies } = runAutolinking('react-native-config', 'android');
  return [
    ...modules.flatMap((module) => module.projects ?? []),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ].map((project) => project.sourceDir);
}

async function readPermissionAttributes(gradleDirectory) {
  const path = join(gradleDirectory, 'src/main/AndroidManifest.xml');
  if (!existsSync(path)) return [];
  const { manifest } = await XML.readXMLAsync({ path });
  return ['uses-permission', 'uses-permission-sdk-23']
    .flatMap((tagName) => manifest[tagName] ?? [])
    .map((element) => element.$);
}

async function checkAndroidPermissions(projectDirectory) {
  const [appEntries, ...libraryEntries] = await Promise.all(
    [
      join(projectDirectory, 'android/app'),
      ...listAndroidLibraryDirectories(),
    ].map(readPermissionAttributes),
  );
  const permissions = new Set(
    [appEntries, ...libraryEntries]
      .flat()
      .map((entry) => entry['android:name']),
  );
  for (const entry of appEntries) {
    if (entry['tools:node'] === 'remove') {
      permissions.delete(entry['android:name']);
    }
  }
  assert.deepEqual([...permissions].sort(), EXPECTED_ANDROID_PERMISSIONS);
  console.log(`Android permissions: ${[...permissions].join(', ')}`);
}

function checkIosPermissions(projectDirectory) {
  const readKeys = (fileName) => {
    const path = join(projectDirectory, 'ios/Nameleaf', fileName);
    return readFileSync(path, 'utf8').match(/(?<=<key>)[^<]+/g) ?? [];
  };
  const usageKeys = readKeys('Info.plist').filter((key) =>
    /UsageDescription|UIBackgroundModes/.test(key),
  );
  assert.deepEqual(usageKeys.sort(), EXPECTED_IOS_USAGE_KEYS);
  assert.deepEqual(readKeys('Nameleaf.entitlements'), []);
  console.log(`iOS usage descriptions: ${usageKeys.join(', ')}`);
}

const projectDirectory = process.argv[2];
checkIosPermissions(projectDirectory);
checkAndroidPermissions(projectDirectory);
