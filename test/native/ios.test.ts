import plist from '@expo/plist';
import { IOSConfig } from 'expo/config-plugins';
import { existsSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { linkedPackages } from '../../scripts/native/packages';
import { filesIn, fromRoot, ROOT } from '../../scripts/paths';
import { faces } from '../../src/theme/type';
import { readCode, readJson, readText, readXml } from './files';

const APP = 'ios/Tsuden';
const IMAGES = `${APP}/Images.xcassets`;

const readPlist = file => plist.parse(readText(file));
const info = readPlist(`${APP}/Info.plist`);
const appDelegate = readCode(`${APP}/AppDelegate.swift`);

const { getPbxproj, unquote } = IOSConfig.XcodeUtils;
const { objects: sections, rootObject } = getPbxproj(ROOT).hash.project;
const objects = Object.assign({}, ...Object.values(sections));
const project = objects[rootObject];
const target = objects[project.targets[0].value];

/** Each file below a group, with its path as Xcode works it out. What a build makes is left out. */
function filesUnder(id, folder) {
  const { path: own = '', children, sourceTree } = objects[id];
  const here = path.posix.join(folder, unquote(own));
  if (unquote(sourceTree) !== '<group>' || here.startsWith('ios/Pods')) return [];
  return children ? children.flatMap(({ value }) => filesUnder(value, here)) : [[id, here]];
}

const projectFiles = new Map(filesUnder(project.mainGroup, 'ios'));
const resources = target.buildPhases
  .map(({ value }) => objects[value])
  .find(({ isa }) => isa === 'PBXResourcesBuildPhase')
  .files.map(({ value }) => objects[value].fileRef)
  // A translated file is a group, with a child for each language.
  .flatMap(id => objects[id].children?.map(({ value }) => value) ?? id)
  .map(id => projectFiles.get(id));
const missing = files => files.filter(file => !existsSync(fromRoot(file)));

describe('the Xcode project', () => {
  test('names only objects that it defines', () => {
    const ids = readText(`${APP}.xcodeproj/project.pbxproj`).match(/\b[\dA-F]{24}\b/g);
    expect(ids.filter(id => !objects[id])).toEqual([]);
  });

  test('names only files that exist', () => {
    const images = filesIn(IMAGES, /set\/Contents\.json$/).flatMap(file =>
      readJson(file).images.map(({ filename }) => path.posix.join(file, '..', filename)),
    );
    expect(resources).toContain(IMAGES);
    expect(missing([...projectFiles.values(), ...images])).toEqual([]);
  });

  test.each(['Debug', 'Release'])(
    'builds our id and version for phones and tablets in %s',
    name => {
      const { buildConfigurations } = objects[target.buildConfigurationList];
      const configuration = buildConfigurations
        .map(({ value }) => objects[value])
        .find(one => one.name === name);
      expect(configuration.buildSettings).toMatchObject({
        PRODUCT_BUNDLE_IDENTIFIER: 'app.tsuden',
        MARKETING_VERSION: readJson('package.json').version,
        TARGETED_DEVICE_FAMILY: '"1,2"',
      });
    },
  );
});

test("Expo's scene delegate starts the app, and the app delegate only builds the factory", () => {
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations.UIWindowSceneSessionRoleApplication;
  expect(readCode('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift')).toContain(
    `@objc(${scene.UISceneDelegateClassName})`,
  );
  expect(appDelegate).toContain(
    'class AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider',
  );
  expect(appDelegate).toContain('reactNativeFactory = factory');
  expect(appDelegate).not.toMatch(/UIWindow\(|startReactNative/);
});

test('the launch screen stays up as the splash', async () => {
  const name = info.UILaunchStoryboardName;
  const [logo] = (await readXml(`${APP}/${name}.storyboard`)).document.resources[0].image;
  expect(resources).toContain(`${APP}/${name}.storyboard`);
  expect(missing([`${IMAGES}/${logo.$.name}.imageset`])).toEqual([]);
  expect(appDelegate).toContain(`RNBootSplash.initWithStoryboard("${name}", rootView: rootView)`);
});

test("each launch excludes expo-sqlite's folder from iCloud", () => {
  const [, folder] = /documentDirectory\?\.appendingPathComponent\(("\w+")\)/.exec(
    readText('node_modules/expo-sqlite/ios/SQLiteModule.swift'),
  );
  expect(appDelegate).toMatch(/-> Bool \{\s+excludeDatabaseFromBackup\(\)/);
  expect(appDelegate).toContain(`documentsDirectory.appendingPathComponent(${folder}`);
  expect(appDelegate).toMatch(/isExcludedFromBackup = true.+createDirectory.+setResourceValues/s);
});

describe('the privacy manifest', () => {
  const OURS = `${APP}/PrivacyInfo.xcprivacy`;
  const reasonsIn = file =>
    readPlist(file).NSPrivacyAccessedAPITypes.flatMap(api =>
      api.NSPrivacyAccessedAPITypeReasons.map(
        reason => `${api.NSPrivacyAccessedAPIType} ${reason}`,
      ),
    );

  test('ships, and declares no tracking and no collected data', () => {
    expect(resources).toContain(OURS);
    expect(readPlist(OURS)).toMatchObject({
      NSPrivacyTracking: false,
      NSPrivacyCollectedDataTypes: [],
    });
  });

  test('gives the reasons of every linked library, and no others', () => {
    const theirs = linkedPackages('ios').flatMap(folder => filesIn(folder, /\.xcprivacy$/));
    expect(new Set(reasonsIn(OURS))).toEqual(new Set(theirs.flatMap(reasonsIn)));
  });
});

test('the fonts are linked from assets/fonts', () => {
  const files = Object.values(faces).map(face => `${face}.ttf`);
  expect(new Set(info.UIAppFonts)).toEqual(new Set(files));
  expect(resources).toEqual(expect.arrayContaining(files.map(file => `assets/fonts/${file}`)));
});

test.each([
  ['ja', 'ツウデン'],
  ['en', 'Tsuden'],
])('in %s the app is called %s', (language, name) => {
  const strings = `${APP}/${language}.lproj/InfoPlist.strings`;
  expect(info.CFBundleLocalizations).toContain(language);
  expect(resources).toContain(strings);
  expect(readText(strings)).toContain(`CFBundleDisplayName = "${name}";`);
});

test('the app is Japanese first, follows light and dark, and turns every way', () => {
  expect(info).toMatchObject({
    CFBundleDevelopmentRegion: 'ja',
    UIUserInterfaceStyle: 'Automatic',
  });
  expect(new Set(info.UISupportedInterfaceOrientations).size).toBe(4);
});

test('StatusBar is allowed to set the bar', () => {
  expect(info.UIViewControllerBasedStatusBarAppearance).toBe(false);
});

test('the icon is opaque and 1024 px square', async () => {
  const icon = await sharp(fromRoot(IMAGES, 'AppIcon.appiconset/icon.png')).metadata();
  expect(icon).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});
