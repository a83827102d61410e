import {existsSync} from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import xcode from 'xcode';
import {filesIn, inProject, read, readXml} from './projectFiles';

const APP = 'ios/Serambi';
const info = plist.parse(read(`${APP}/Info.plist`));
const project = xcode
  .project(inProject('ios/Serambi.xcodeproj/project.pbxproj'))
  .parseSync();
const {objects} = project.hash.project;

/** The files in a build phase. A translated one has a file for each language. */
const filesOf = ({files}) =>
  files
    .map(({value}) => objects.PBXBuildFile[value].fileRef)
    .flatMap(id => objects.PBXVariantGroup[id]?.children ?? {value: id})
    .map(({value}) => objects.PBXFileReference[value].path.replaceAll('"', ''))
    .map(file => path.posix.join('ios', file));
const resources = filesOf(project.pbxResourcesBuildPhaseObj());
const missing = files => files.filter(file => !existsSync(inProject(file)));

test('every Swift file is compiled, the scene delegate too', () => {
  const sources = filesOf(project.pbxSourcesBuildPhaseObj()).sort();
  const [scene] =
    info.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const [, delegate] = scene.UISceneDelegateClassName.split('.');
  expect(sources).toEqual(filesIn(APP, /\.swift$/).map(it => `${APP}/${it}`));
  expect(sources).toContain(`${APP}/${delegate}.swift`);
});

test('every resource exists, with the tiles and the PDF page among them', () => {
  expect(missing(resources)).toEqual([]);
  expect(resources.map(file => path.basename(file))).toEqual(
    expect.arrayContaining(['tiles', 'pdf-viewer.html', 'InfoPlist.strings']),
  );
});

test('each font is copied once and registered', () => {
  const own = filesIn('src/assets/fonts', /\.ttf$/);
  const fromPods = filesIn(
    'node_modules/@react-native-vector-icons/material-design-icons/fonts',
    /\.ttf$/,
  );
  expect(resources.filter(file => file.endsWith('.ttf')).sort()).toEqual(
    own.map(font => `src/assets/fonts/${font}`),
  );
  expect([...info.UIAppFonts].sort()).toEqual([...own, ...fromPods].sort());
});

test('the icon and the launch screen have their pictures', () => {
  const catalogue = `${APP}/Images.xcassets`;
  const [mark] = readXml(`${APP}/LaunchScreen.storyboard`).getElementsByTagName(
    'imageView',
  );
  const pictures = [
    'AppIcon.appiconset',
    `${mark.getAttribute('image')}.imageset`,
  ].flatMap(set =>
    JSON.parse(read(`${catalogue}/${set}/Contents.json`)).images.map(
      ({filename}) => `${catalogue}/${set}/${filename}`,
    ),
  );
  expect(missing(pictures)).toEqual([]);
});

test.each(['ms', 'en'])('every permission is explained in %s', language => {
  const strings = read(`${APP}/${language}.lproj/InfoPlist.strings`);
  expect(info.CFBundleLocalizations).toContain(language);
  expect(strings.match(/(?<=^")\w+(?=" = ".+";$)/gm)).toEqual(
    Object.keys(info).filter(key => key.endsWith('UsageDescription')),
  );
});

test('only audio runs in the background, and HTTPS is required', () => {
  expect(info.UIBackgroundModes).toEqual(['audio']);
  expect(info.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('the privacy manifest collects nothing, and says why disk space is read', () => {
  expect(plist.parse(read(`${APP}/PrivacyInfo.xcprivacy`))).toEqual({
    NSPrivacyTracking: false,
    NSPrivacyCollectedDataTypes: [],
    NSPrivacyAccessedAPITypes: expect.arrayContaining([
      {
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryDiskSpace',
        NSPrivacyAccessedAPITypeReasons: ['E174.1'],
      },
    ]),
  });
});

test("the version is the package's", () => {
  expect(project.getBuildProperty('MARKETING_VERSION', 'Release')).toBe(
    JSON.parse(read('app.json')).version,
  );
});
