import {filesIn, read} from './projectFiles';

const PLAYER =
  'node_modules/react-native-track-player/android/src/main/java/com/doublesymmetry/trackplayer';
const COMPASS = 'node_modules/react-native-compass-heading';

test('each patch is for the version that is installed', () => {
  const nameFor = library =>
    `${library}+${JSON.parse(read(`node_modules/${library}/package.json`)).version}.patch`;
  expect(filesIn('patches', /./)).toEqual([
    nameFor('react-native-compass-heading'),
    nameFor('react-native-track-player'),
    nameFor('react-native-video'),
  ]);
});

test('track-player has nothing that the New Architecture refuses', () => {
  const module = read(`${PLAYER}/module/MusicModule.kt`);
  expect(module).not.toMatch(/ =\s+scope\.launch/);
  expect(module.match(/ =\s+launch \{/g)).toHaveLength(37);
  expect(module.match(/originalItem \?: Bundle\(\)/g)).toHaveLength(2);
  expect(read(`${PLAYER}/service/MusicService.kt`)).not.toContain(
    'reactNativeHost',
  );
});

test('the compass on iOS neither asks for location nor needs it', () => {
  expect(read(`${COMPASS}/ios/CompassHeading.swift`)).not.toMatch(
    /requestWhenInUseAuthorization|locationServicesEnabled/,
  );
});

test("the compass on Android reports the sensor's accuracy", () => {
  expect(
    read(
      `${COMPASS}/android/src/main/java/com/compassheading/CompassHeadingModule.kt`,
    ),
  ).toContain('putDouble("accuracy", mAccuracy)');
});

test('the cookie jar that video gives the whole Android app accepts nothing', () => {
  expect(
    read(
      'node_modules/react-native-video/android/src/main/java/com/brentvatne/exoplayer/ReactExoplayerView.java',
    ),
  ).toContain('setCookiePolicy(CookiePolicy.ACCEPT_NONE)');
});
