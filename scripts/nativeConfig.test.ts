import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';

import plist from '@expo/plist';
import { AndroidConfig } from 'expo/config-plugins';

import { createTemporaryDirectory, PROJECT_DIRECTORY, runExpo } from './runExpo';

const MANIFEST_PATH = 'android/app/src/main/AndroidManifest.xml';

// Prebuild runs on a copy, so it never touches the android/ and ios/ of a local build.
const prebuildDirectory = createTemporaryDirectory();
for (const name of ['package.json', 'package-lock.json', 'app.config.ts', 'assets', 'plugins']) {
  cpSync(path.join(PROJECT_DIRECTORY, name), resolvePath(name), { recursive: true });
}
symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), resolvePath('node_modules'), 'junction');
runExpo(['prebuild', '--no-install'], prebuildDirectory);

function resolvePath(relativePath: string): string {
  return path.join(prebuildDirectory, relativePath);
}

function readText(relativePath: string): string {
  return readFileSync(resolvePath(relativePath), 'utf8');
}

function assertFileExists(relativePath: string): void {
  assert.ok(existsSync(resolvePath(relativePath)), `${relativePath} does not exist`);
}

function readManifest(relativePath: string): Promise<AndroidConfig.Manifest.AndroidManifest> {
  return AndroidConfig.Manifest.readAndroidManifestAsync(resolvePath(relativePath));
}

type Attributes = Record<string, string | undefined>;

/** Maps each permission name, without `android.permission.`, to the attributes of its element. */
async function readPermissions(manifestPath: string): Promise<Record<string, Attributes>> {
  if (!readText(manifestPath).includes('<uses-permission')) return {};
  const { manifest } = await readManifest(manifestPath);
  const elements = [manifest['uses-permission'] ?? [], manifest['uses-permission-sdk-23'] ?? []];
  return Object.fromEntries(
    elements.flat().map(({ $ }) => [$['android:name'].replace('android.permission.', ''), $]),
  );
}

async function readApplicationAttributes(): Promise<Attributes> {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest(MANIFEST_PATH)).$;
}

/** Gradle merges these into the app's manifest. */
function listLibraryManifestPaths(): string[] {
  return Object.keys(JSON.parse(readText('package-lock.json')).packages)
    .map((packagePath) => `${packagePath}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(resolvePath(manifestPath)));
}

describe('Android project', () => {
  test('has the application ID', () => {
    assert.match(readText('android/app/build.gradle'), /applicationId 'com\.voltdeck\.app'/);
  });

  test('has the adaptive icon and the splash image', () => {
    assertFileExists('android/app/src/main/res/mipmap-xxhdpi/ic_launcher_foreground.webp');
    assertFileExists('android/app/src/main/res/mipmap-xxhdpi/ic_launcher_monochrome.webp');
    assertFileExists('android/app/src/main/res/drawable-night-xxhdpi/splashscreen_logo.png');
  });

  test('requests only the permissions that the app uses', async () => {
    const manifestPaths = [...listLibraryManifestPaths(), MANIFEST_PATH];
    const merged = Object.assign({}, ...(await Promise.all(manifestPaths.map(readPermissions))));
    const names = Object.keys(merged).filter((name) => merged[name]['tools:node'] !== 'remove');
    assert.deepEqual(names.sort(), [
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  test('scans without location from Android 12 on', async () => {
    const permissions = await readPermissions(MANIFEST_PATH);
    assert.equal(permissions.BLUETOOTH_SCAN?.['android:usesPermissionFlags'], 'neverForLocation');
    assert.equal(permissions.ACCESS_COARSE_LOCATION?.['android:maxSdkVersion'], '30');
    assert.equal(permissions.ACCESS_FINE_LOCATION?.['android:maxSdkVersion'], '30');
  });

  test('excludes app data from backups and device transfers', async () => {
    const attributes = await readApplicationAttributes();
    assert.equal(attributes['android:allowBackup'], 'false');
    assert.equal(
      attributes['android:dataExtractionRules'],
      '@xml/secure_store_data_extraction_rules',
    );
  });

  test('allows no cleartext HTTP in release builds', async () => {
    const attributes = await readApplicationAttributes();
    assert.equal(attributes['android:usesCleartextTraffic'], undefined);
    assert.equal(attributes['android:networkSecurityConfig'], undefined);
  });
});

describe('iOS project', () => {
  const infoPlist = plist.parse(readText('ios/Voltdeck/Info.plist'));

  test('has the bundle identifier', () => {
    const project = readText('ios/Voltdeck.xcodeproj/project.pbxproj');
    assert.match(project, /PRODUCT_BUNDLE_IDENTIFIER = "com\.voltdeck\.app"/);
  });

  test('has the icon and the splash image', () => {
    assertFileExists('ios/Voltdeck/Images.xcassets/AppIcon.appiconset/App-Icon-1024x1024@1x.png');
    assertFileExists('ios/Voltdeck/Images.xcassets/SplashScreenLogo.imageset/image@3x.png');
  });

  for (const key of ['NSBluetoothAlwaysUsageDescription', 'NSFaceIDUsageDescription']) {
    test(`has ${key} in English and German`, () => {
      const directory = 'ios/Voltdeck/Supporting';
      assert.match(infoPlist[key], /^Voltdeck uses/);
      assert.match(readText(`${directory}/en.lproj/InfoPlist.strings`), RegExp(`${key} = .* uses`));
      assert.match(
        readText(`${directory}/de.lproj/InfoPlist.strings`),
        RegExp(`${key} = .* nutzt`),
      );
    });
  }

  test('has only the Bluetooth central background mode', () => {
    assert.deepEqual(infoPlist.UIBackgroundModes, ['bluetooth-central']);
  });

  test('excludes the ride database and AsyncStorage from backups', () => {
    assert.match(readText('ios/Voltdeck/AppDelegate.swift'), /isExcludedFromBackup = true/);
    assert.notEqual(infoPlist.RCTAsyncStorageExcludeFromBackup, false);
  });

  test('allows cleartext HTTP on the local network only', () => {
    assert.deepEqual(
      { ...infoPlist.NSAppTransportSecurity },
      { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    );
  });
});
