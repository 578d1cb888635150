import { existsSync, readdirSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';
import xcode from 'xcode';
import { name as componentName } from '../../app.json';
import { dependencies } from '../../package.json';
import { read, root, run } from './project';

const has = (library, path) => existsSync(`${root}/node_modules/${library}/${path}`);
const nativeLibraries = Object.keys(dependencies).filter(library => has(library, 'android'));

function readXml(path) {
  const options = { ignoreAttributes: false, attributeNamePrefix: '', removeNSPrefix: true };
  return new XMLParser({ ...options, isArray: tag => tag === 'uses-permission' }).parse(read(path));
}

async function linkedLibraries(platform) {
  const config = JSON.parse(await run('npx', 'react-native', 'config'));
  const expoPlatform = platform === 'ios' ? 'apple' : platform;
  const expo = JSON.parse(
    await run('npx', 'expo-modules-autolinking', 'resolve', '--json', '--platform', expoPlatform),
  );
  return [
    ...Object.keys(config.dependencies).filter(
      name => config.dependencies[name].platforms[platform],
    ),
    ...expo.modules.map(module => module.packageName),
  ];
}

describe('the Android project', () => {
  const MAIN = 'android/app/src/main';
  const { manifest } = readXml(`${MAIN}/AndroidManifest.xml`);
  let linked;

  beforeAll(async () => {
    linked = await linkedLibraries('android');
  });

  test('links every native library', () => {
    expect(linked).toEqual(expect.arrayContaining(nativeLibraries));
  });

  test('starts the component that the entries register', () => {
    expect(read(`${MAIN}/java/ro/raboj/app/MainActivity.kt`)).toContain(`"${componentName}"`);
  });

  test('holds only the network permissions, whatever its libraries ask for', () => {
    const path = 'android/src/main/AndroidManifest.xml';
    const libraries = linked
      .filter(library => has(library, path))
      .map(library => readXml(`node_modules/${library}/${path}`).manifest);
    const asked = [manifest, ...libraries].flatMap(each => each['uses-permission'] ?? []);
    const removed = asked.filter(({ node }) => node === 'remove').map(({ name }) => name);

    const held = asked.map(({ name }) => name).filter(name => !removed.includes(name));

    expect(new Set(held)).toEqual(
      new Set(['android.permission.INTERNET', 'android.permission.ACCESS_NETWORK_STATE']),
    );
  });

  test('allows no backup', () => {
    expect(manifest.application).toMatchObject({
      allowBackup: 'false',
      dataExtractionRules: '@xml/data_extraction_rules',
    });
  });

  test.each(['cloud-backup', 'device-transfer'])('keeps files and storage out of a %s', kind => {
    const rules = readXml(`${MAIN}/res/xml/data_extraction_rules.xml`)['data-extraction-rules'];

    const excluded = rules[kind].exclude.map(({ domain }) => domain);

    expect(excluded).toEqual(expect.arrayContaining(['file', 'database']));
  });

  test('never signs with the debug key', () => {
    expect(read('android/app/build.gradle')).not.toContain('signingConfigs.debug');
  });
});

describe('the iOS project', () => {
  const info = plist.parse(read('ios/Raboj/Info.plist'));
  const { objects } = xcode.project(`${root}/ios/Raboj.xcodeproj/project.pbxproj`).parseSync()
    .hash.project;

  /** Follows the build's own list of resources, since Xcode ignores a file that is not on it. */
  function bundledTexts(language) {
    const [resources] = Object.values(objects.PBXResourcesBuildPhase);
    const { path } = resources.files
      .map(({ value }) => objects.PBXBuildFile[value].fileRef)
      .flatMap(id => objects.PBXVariantGroup[id]?.children ?? [])
      .map(({ value }) => objects.PBXFileReference[value])
      .find(({ name }) => name === language);
    const lines = [...read(`ios/${path}`).matchAll(/^"(\w+)" = "(.+)";$/gm)];
    return Object.fromEntries(lines.map(([, key, text]) => [key, text]));
  }

  test('links every native library', async () => {
    expect(await linkedLibraries('ios')).toEqual(expect.arrayContaining(nativeLibraries));
  });

  test('starts the component that the entries register', () => {
    expect(read('ios/Raboj/AppDelegate.swift')).toContain(`"${componentName}"`);
  });

  test.each(['ro', 'en'])('explains every permission in %s', language => {
    const permissions = Object.keys(info).filter(key => key.endsWith('UsageDescription'));

    expect(permissions).toContain('NSCameraUsageDescription');
    expect(Object.keys(bundledTexts(language))).toEqual(permissions);
    expect(Object.values(objects.PBXProject)[0].knownRegions).toContain(language);
  });

  test('registers the icon font', () => {
    const fonts = `${root}/node_modules/@react-native-vector-icons/material-design-icons/fonts`;

    expect(info.UIAppFonts).toEqual([...readdirSync(fonts)]);
  });

  test('keeps storage and kept files out of backups', () => {
    expect(info.RCTAsyncStorageExcludeFromBackup).toBe(true);
    expect(read('ios/Raboj/AppDelegate.swift')).toContain('isExcludedFromBackup = true');
  });

  test('makes no exception for plain HTTP in a release', () => {
    expect(info).not.toHaveProperty('NSAppTransportSecurity');
  });
});
