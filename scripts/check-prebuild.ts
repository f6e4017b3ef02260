import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { copyFileSync, existsSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

import plist from '@expo/plist';
import { AndroidConfig, IOSConfig, XML } from 'expo/config-plugins';

import { getToolPath, PROJECT_ROOT, runExpo, runInTemporaryDirectory } from './run-tools';

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

const ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  // expo-screen-capture registers a callback at launch, which throws without it.
  'DETECT_SCREEN_CAPTURE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'RECORD_AUDIO',
  'USE_BIOMETRIC',
  'USE_FINGERPRINT',
  'VIBRATE',
];

const IOS_USAGE_DESCRIPTION_KEYS = [
  'NSCameraUsageDescription',
  'NSFaceIDUsageDescription',
  'NSMicrophoneUsageDescription',
  // The picker shows no prompt, but App Store Connect requires the key when Photos is linked.
  'NSPhotoLibraryUsageDescription',
  'NSSpeechRecognitionUsageDescription',
];

/** expo-dev-client adds this key, and removes it from release builds. */
const DEV_CLIENT_KEY = 'NSLocalNetworkUsageDescription';

const IOS_ENTITLEMENT_KEYS = [
  'com.apple.developer.icloud-container-environment',
  'com.apple.developer.icloud-container-identifiers',
  'com.apple.developer.icloud-services',
  'com.apple.developer.ubiquity-container-identifiers',
  'com.apple.security.application-groups',
];

const MAIN_MANIFEST_PATH = 'src/main/AndroidManifest.xml';

interface LinkedModule {
  packageName: string;
  /** Only Android modules have projects. */
  projects?: { sourceDir: string }[];
}

function resolveLinkedModules(platform: 'apple' | 'android'): LinkedModule[] {
  const args = ['resolve', '--platform', platform, '--json'];
  const output = execFileSync(getToolPath('expo-modules-autolinking'), args, { cwd: PROJECT_ROOT });
  return JSON.parse(output.toString()).modules;
}

/** Generates the native projects from a copy of the configuration, so the work tree is unchanged. */
function runPrebuild(directory: string): void {
  for (const name of ['app.json', 'package.json']) {
    copyFileSync(path.join(PROJECT_ROOT, name), path.join(directory, name));
  }
  for (const name of ['assets', 'modules', 'node_modules', 'plugins']) {
    symlinkSync(path.join(PROJECT_ROOT, name), path.join(directory, name));
  }
  runExpo(['prebuild', '--no-install'], directory);
}

function checkLinkedModules(platform: 'apple' | 'android', sourceDirectoryName: string): void {
  const linkedNames = resolveLinkedModules(platform).map(({ packageName }) => packageName);
  const modulesDirectory = path.join(PROJECT_ROOT, 'modules');
  for (const name of readdirSync(modulesDirectory)) {
    const hasSources = existsSync(path.join(modulesDirectory, name, sourceDirectoryName));
    assert.ok(!hasSources || linkedNames.includes(name), `${name} is not linked on ${platform}`);
  }
}

/** Merges the manifests of the app and its Expo modules. Maven artifacts need a Gradle build. */
async function checkAndroidPermissions(appManifestPath: string): Promise<void> {
  const moduleManifestPaths = resolveLinkedModules('android')
    .flatMap(({ projects = [] }) => projects)
    .map(({ sourceDir }) => path.join(sourceDir, MAIN_MANIFEST_PATH))
    .filter((manifestPath) => existsSync(manifestPath));
  const permissions = new Set<string>();
  // The app's manifest comes last, so that its removals apply.
  for (const manifestPath of [...moduleManifestPaths, appManifestPath]) {
    const document = await XML.readXMLAsync({ path: manifestPath });
    const { manifest } = document as unknown as AndroidConfig.Manifest.AndroidManifest;
    for (const { $: attributes } of manifest['uses-permission'] ?? []) {
      const name = attributes['android:name'].replace('android.permission.', '');
      if (attributes['tools:node'] === 'remove') permissions.delete(name);
      else permissions.add(name);
    }
  }
  assert.deepEqual([...permissions].sort(), ANDROID_PERMISSIONS);
}

/** Android 12 transfers data to a new phone despite `allowBackup`, unless the rules leave it out. */
async function checkAndroidBackup(appManifestPath: string): Promise<void> {
  const { $: attributes } = getMainApplicationOrThrow(
    await readAndroidManifestAsync(appManifestPath),
  );
  assert.equal(attributes['android:allowBackup'], 'false', 'android:allowBackup must be false');
  assert.equal(
    attributes['android:dataExtractionRules'],
    '@xml/secure_store_data_extraction_rules',
  );

  const rulesPath =
    'expo-secure-store/android/src/main/res/xml/secure_store_data_extraction_rules.xml';
  const rules = readFileSync(path.join(PROJECT_ROOT, 'node_modules', rulesPath), 'utf8');
  const transferRules = /<device-transfer>(.*)<\/device-transfer>/s.exec(rules)?.[1] ?? '';
  const domains = [...transferRules.matchAll(/<include domain="(\w+)"/g)].map((match) => match[1]);
  assert.deepEqual(domains, ['sharedpref'], 'Device transfer must include only shared preferences');
}

function checkIosProject(directory: string): void {
  const readPlist = (name: string): Record<string, unknown> =>
    plist.parse(readFileSync(path.join(directory, 'ios', 'Sheaf', name), 'utf8'));

  const info = readPlist('Info.plist');
  const usageKeys = Object.keys(info).filter(
    (key) => key.endsWith('UsageDescription') && key !== DEV_CLIENT_KEY,
  );
  assert.deepEqual(usageKeys.sort(), IOS_USAGE_DESCRIPTION_KEYS);
  for (const key of usageKeys) {
    assert.match(String(info[key]), /^Sheaf /, `${key} has a plugin's default text`);
  }
  assert.equal(info.UIBackgroundModes, undefined, 'UIBackgroundModes must be absent');
  assert.deepEqual(Object.keys(readPlist('Sheaf.entitlements')).sort(), IOS_ENTITLEMENT_KEYS);
  assert.equal(readPlist('PrivacyInfo.xcprivacy').NSPrivacyTracking, false);
}

function checkIosPrivacyManifests(directory: string): void {
  const { objects } = IOSConfig.XcodeUtils.getPbxproj(directory).hash.project;
  const manifestCounts = Object.values<{ files?: { comment: string }[] }>(
    objects.PBXResourcesBuildPhase,
  )
    .flatMap(({ files }) => (files ? [files] : []))
    .map((files) => files.filter(({ comment }) => comment.startsWith('PrivacyInfo')).length);
  assert.deepEqual(
    manifestCounts,
    [1, 1],
    'The app and its extension each need a privacy manifest',
  );
}

void runInTemporaryDirectory(async (directory) => {
  checkLinkedModules('apple', 'ios');
  checkLinkedModules('android', 'android');
  runPrebuild(directory);
  const appManifestPath = path.join(directory, 'android', 'app', MAIN_MANIFEST_PATH);
  await checkAndroidPermissions(appManifestPath);
  await checkAndroidBackup(appManifestPath);
  checkIosProject(directory);
  checkIosPrivacyManifests(directory);
  console.log('Modules, permissions, backup rules and entitlements are as expected');
});
