import { execFile } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';

import { XcodeProject } from '@bacons/xcode';
import { MINUTE_MS } from '@nordet/core/time/durations';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

const PROJECT_PATHS = [
  'app.config.ts',
  'app.json',
  'assets/brand',
  'locales/native',
  'modules',
  'package.json',
  'plugins',
  'targets',
];
const WATCH_TARGETS = ['NordetWatch', 'NordetComplications'];

// Prebuild edits package.json and targets/, so it runs on a copy.
const projectRoot = mkdtempSync(join(tmpdir(), 'nordet-prebuild-'));

beforeAll(async () => {
  for (const path of PROJECT_PATHS) {
    cpSync(path, join(projectRoot, path), { recursive: true });
  }
  symlinkSync(resolve('node_modules'), join(projectRoot, 'node_modules'));
  await promisify(execFile)('npx', ['expo', 'prebuild', '--no-install'], {
    cwd: projectRoot,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      APPLE_TEAM_ID: 'TEAM123456',
    },
  });
}, 3 * MINUTE_MS);

afterAll(() => rmSync(projectRoot, { recursive: true }));

function readText(path: string) {
  return readFileSync(join(projectRoot, path), 'utf8');
}

function listMatches(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map((match) => match[1]);
}

describe('iOS', () => {
  function getTarget(name: string) {
    const project = XcodeProject.open(join(projectRoot, 'ios/Nordet.xcodeproj/project.pbxproj'));
    return project.rootObject.props.targets.find(({ props }) => props.name === name);
  }

  function getBuildSettings(name: string) {
    return getTarget(name).getDefaultConfiguration().props.buildSettings;
  }

  function readEntitlements(name: string) {
    return readText(join('ios', getBuildSettings(name).CODE_SIGN_ENTITLEMENTS));
  }

  function listUsageKeys(path: string) {
    return listMatches(readText(path), /(NS\w+UsageDescription)/g).sort();
  }

  it.each([
    ['NordetWatch.app', 'Nordet'],
    ['NordetComplications.appex', 'NordetWatch'],
  ])('embeds only %s in %s', (product, parentName) => {
    const embeddedProducts = getTarget(parentName)
      .props.buildPhases.filter(({ props }) => props.isa === 'PBXCopyFilesBuildPhase')
      .flatMap(({ props }) => props.files.map((file) => file.props.fileRef.props.path));

    expect(embeddedProducts).toEqual([product]);
  });

  it.each([
    ['NordetWatch', 'ca.nordet.app.watchkitapp'],
    ['NordetComplications', 'ca.nordet.app.watchkitapp.complications'],
  ])('builds %s for watchOS as %s', (name, bundleId) => {
    expect(getBuildSettings(name)).toMatchObject({
      SDKROOT: 'watchos',
      PRODUCT_BUNDLE_IDENTIFIER: bundleId,
    });
  });

  it('names the phone app as the companion of the watch app', () => {
    const settings = getBuildSettings('NordetWatch');

    expect(settings.INFOPLIST_KEY_WKCompanionAppBundleIdentifier).toBe('ca.nordet.app');
  });

  it.each(WATCH_TARGETS)('gives %s the version of the phone app', (name) => {
    expect(getBuildSettings(name).MARKETING_VERSION).toBe(
      JSON.parse(readText('app.json')).expo.version,
    );
  });

  it.each(['Nordet', ...WATCH_TARGETS])('signs %s with APPLE_TEAM_ID', (name) => {
    expect(getBuildSettings(name).DEVELOPMENT_TEAM).toBe('TEAM123456');
  });

  it.each(WATCH_TARGETS)('entitles %s to the App Group that its code opens', (name) => {
    const source = readText('targets/watch/Shared/WatchPlatform.swift');

    const appGroups = listMatches(readEntitlements(name), /<string>(group\..+)<\/string>/g);

    expect(appGroups).toEqual([source.match(/appGroup = "(.+)"/)[1]]);
  });

  it('entitles the phone app only to notifications', () => {
    expect(listMatches(readEntitlements('Nordet'), /<key>(.+)<\/key>/g).sort()).toEqual([
      'aps-environment',
      'com.apple.developer.usernotifications.time-sensitive',
    ]);
  });

  it('gives the complications the shared sources', () => {
    const fileNames = readdirSync(join(projectRoot, 'targets/watch-widget/Shared'));

    expect(fileNames).toEqual(readdirSync('targets/watch/Shared'));
  });

  it('declares a purpose only for the protected APIs that it links', () => {
    // expo-dev-launcher adds the local network key, and strips it from release builds.
    // expo-location links CMMotionActivityManager, so App Store Connect requires the motion key.
    expect(listUsageKeys('ios/Nordet/Info.plist')).toEqual([
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMotionUsageDescription',
    ]);
  });

  it('explains the location request in French', () => {
    expect(readText('ios/Nordet/Supporting/fr.lproj/InfoPlist.strings')).toMatch(
      /NSLocationWhenInUseUsageDescription"? = "Nordet affiche le radar/,
    );
  });
});

describe('iOS privacy manifest', () => {
  const MANIFEST = 'ios/Nordet/PrivacyInfo.xcprivacy';
  const API_CATEGORY_PATTERN = /NSPrivacyAccessedAPICategory(\w+)/g;

  function readFiles(directory: string, suffix: string) {
    return readdirSync(directory, { recursive: true, encoding: 'utf8' })
      .filter((path) => path.endsWith(suffix))
      .map((path) => readText(join(directory, path)));
  }

  it('declares no tracking', () => {
    const trackingValues = listMatches(readText(MANIFEST), /Tracking<\/key>\s*<(\w+)\/>/g);

    expect(new Set(trackingValues)).toEqual(new Set(['false']));
  });

  it('declares the data that an account stores', () => {
    const pattern = /<string>NSPrivacyCollectedDataType(?!Purpose)(\w+)/g;

    expect(listMatches(readText(MANIFEST), pattern).sort()).toEqual([
      'DeviceID',
      'EmailAddress',
      'OtherUserContent',
      'PreciseLocation',
      'ProductInteraction',
      'PurchaseHistory',
      'UserID',
    ]);
  });

  it('declares the required-reason APIs of the installed libraries', () => {
    const libraryCategories = readdirSync('node_modules')
      .filter((name) => /^(expo|@?react-native|@maplibre)/.test(name))
      .flatMap((name) => readFiles(join('node_modules', name), '.xcprivacy'))
      .flatMap((manifest) => listMatches(manifest, API_CATEGORY_PATTERN));

    const appCategories = listMatches(readText(MANIFEST), API_CATEGORY_PATTERN);

    expect(new Set(appCategories)).toEqual(new Set(libraryCategories));
  });

  it('keeps UserDefaults out of the watch targets, which have no manifest', () => {
    const sources = readFiles('targets', '.swift').join('\n');

    expect(sources).not.toMatch(/UserDefaults|@AppStorage/);
  });
});

describe('Android', () => {
  const WEAR_MANIFEST = 'android/wear/src/main/AndroidManifest.xml';

  /** Applies `tools:node="remove"` across the manifests, as the manifest merger does. */
  function listPermissions(manifestPaths: string[]) {
    const elements = manifestPaths.flatMap((path) =>
      listMatches(readText(path), /(<uses-permission[^>]+>)/g),
    );
    const getName = (element: string) => element.match(/android:name="[\w.]+\.(\w+)"/)[1];
    const removedNames = elements.filter((element) => element.includes('"remove"')).map(getName);
    return [...new Set(elements.map(getName))]
      .filter((name) => !removedNames.includes(name))
      .sort();
  }

  it('requests only the permissions that the phone app uses', () => {
    const libraryManifests = Object.keys(JSON.parse(readText('package.json')).dependencies)
      .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
      .filter((path) => existsSync(path));

    const permissions = listPermissions([
      'android/app/src/main/AndroidManifest.xml',
      ...libraryManifests,
    ]);

    expect(permissions).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'HIGH_SAMPLING_RATE_SENSORS',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
    ]);
  });

  it('requests only the network on the watch', () => {
    expect(listPermissions([WEAR_MANIFEST])).toEqual(['INTERNET']);
  });

  it('includes the Wear module', () => {
    expect(listMatches(readText('android/settings.gradle'), /^include '(.+)'/gm)).toEqual([
      ':app',
      ':wear',
    ]);
  });

  it('gives the Wear app the application id of the phone app', () => {
    expect(readText('android/gradle.properties')).toContain('wear.applicationId=ca.nordet.app');
  });

  it('gives the Wear app a version code of its own', () => {
    const { versionCode } = JSON.parse(readText('app.json')).expo.android;

    expect(readText('android/gradle.properties')).toContain(
      `wear.versionCode=${1_000_000 + versionCode}`,
    );
  });

  it('declares each complication service that the sources define', () => {
    const source = readText('android/wear/src/main/java/ca/nordet/wear/ComplicationServices.kt');

    const serviceNames = listMatches(readText(WEAR_MANIFEST), /"\.(\w+ComplicationService)"/g);

    expect(serviceNames).toEqual(listMatches(source, /^class (\w+)/gm));
  });

  it('copies the launcher icon into the Wear module', () => {
    const fileNames = readdirSync(join(projectRoot, 'android/wear/src/main/res/drawable-nodpi'));

    expect(fileNames).toEqual(['launcher_background.png', 'launcher_foreground.png']);
  });
});
