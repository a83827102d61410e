import {existsSync} from 'node:fs';
import path from 'node:path';
import {filesIn, inProject, read, readXml} from './projectFiles';

const MAIN = 'android/app/src/main';
const xmlFiles = filesIn(MAIN, /\.xml$/).map(file => `${MAIN}/${file}`);

const inManifest = tag => [
  ...readXml(`${MAIN}/AndroidManifest.xml`).getElementsByTagName(tag),
];

const permissions = action =>
  inManifest('uses-permission')
    .filter(element => element.getAttribute('tools:node') === action)
    .map(element => element.getAttribute('android:name').split('.').at(-1));

const resources = filesIn(`${MAIN}/res`, /\./).flatMap(file => {
  const {dir, name} = path.parse(file);
  const [type] = dir.split('-');
  return type === 'values'
    ? [...readXml(`${MAIN}/res/${file}`).getElementsByTagName('*')].map(
        element => `@${element.tagName}/${element.getAttribute('name')}`,
      )
    : `@${type}/${name}`;
});

test.each(xmlFiles)('%s parses, and what it names exists', file => {
  // Those that start with abc_ are AppCompat's.
  const reference = /@(color|drawable|mipmap|string|style|xml)\/(?!abc_)\w+/g;
  const named = readXml(file).toString().match(reference) ?? [];
  expect(named.filter(name => !resources.includes(name))).toEqual([]);
});

test("the reminders' icon exists", () => {
  const notifier = read('src/services/device/notifier.ts');
  const [, icon] = notifier.match(/smallIcon: '(\w+)'/);
  expect(resources).toContain(`@drawable/${icon}`);
});

test('the classes, the debug entry and the files that the build names exist', () => {
  const gradle = read('android/app/build.gradle');
  const application = read(`${MAIN}/java/my/serambi/MainApplication.kt`);
  const named = [
    ...[...inManifest('application'), ...inManifest('activity')].map(
      element =>
        `${MAIN}/java/my/serambi/${element.getAttribute('android:name').slice(1)}.kt`,
    ),
    `${application.match(/jsMainModulePath = "(.+)"/)[1]}.js`,
    `src/assets/${gradle.match(/"([^"]+\.html)"/)[1]}`,
    gradle.match(/scripts\/\w+\.ts/)[0],
  ];
  expect(named.filter(file => !existsSync(inProject(file)))).toEqual([]);
});

test('the manifest asks for no more than the app needs', () => {
  expect(permissions(null)).toEqual([
    'INTERNET',
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'POST_NOTIFICATIONS',
    'SCHEDULE_EXACT_ALARM',
  ]);
  const fromBlobUtil = read(
    'node_modules/react-native-blob-util/android/src/main/AndroidManifest.xml',
  ).match(/(?<=android\.permission\.)\w+/g);
  expect(
    fromBlobUtil.filter(name => !permissions('remove').includes(name)),
  ).toEqual(['INTERNET', 'WAKE_LOCK', 'ACCESS_NETWORK_STATE']);
});

test('nothing is backed up, and only a debug build may use plain HTTP', () => {
  const [{attributes}] = inManifest('application');
  expect(
    Object.fromEntries([...attributes].map(it => [it.localName, it.value])),
  ).toMatchObject({
    allowBackup: 'false',
    dataExtractionRules: '@xml/data_extraction_rules',
    usesCleartextTraffic: '${usesCleartextTraffic}',
  });
});
