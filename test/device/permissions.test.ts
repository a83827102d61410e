import {createPermissions} from '../../src/services/device/permissions';

/** The user will agree to `agreeTo`. As on Android, a check never says blocked. */
function setUp(platform, agreeTo, isChannelBlocked = async () => false) {
  const prompts = [];
  const isGranted = name =>
    agreeTo.includes(name) && prompts.flat().includes(name);
  const statuses = (names, refusal) =>
    Object.fromEntries(
      names.map(name => [name, isGranted(name) ? 'granted' : refusal]),
    );
  const ask = names => {
    prompts.push(names);
    return statuses(names, 'blocked');
  };
  const library = {
    PERMISSIONS: {
      ANDROID: {ACCESS_FINE_LOCATION: 'fine', ACCESS_COARSE_LOCATION: 'coarse'},
      IOS: {LOCATION_WHEN_IN_USE: 'inUse'},
    },
    checkMultiple: async names => statuses(names, 'denied'),
    requestMultiple: async names => ask(names),
    checkNotifications: async () => ({
      status: statuses(['alerts'], 'denied').alerts,
    }),
    requestNotifications: async () => ({status: ask(['alerts']).alerts}),
    openSettings: jest.fn(),
  };
  const permissions = createPermissions(library, platform, isChannelBlocked);
  return {library, prompts, permissions};
}

test.each(['location', 'notifications'])(
  'checking %s never prompts, and a refusal is false',
  async name => {
    const {prompts, permissions} = setUp('android', []);
    expect(await permissions.isGranted(name)).toBe(false);
    expect(prompts).toEqual([]);
    expect(await permissions.request(name)).toBe(false);
  },
);

test('Android asks for fine and coarse together, and coarse is enough', async () => {
  const {prompts, permissions} = setUp('android', ['coarse']);
  expect(await permissions.request('location')).toBe(true);
  expect(await permissions.isGranted('location')).toBe(true);
  expect(prompts).toEqual([['fine', 'coarse']]);
});

test('iOS asks for location only while the app is in use', async () => {
  const {prompts, permissions} = setUp('ios', ['inUse']);
  expect(await permissions.request('location')).toBe(true);
  expect(prompts).toEqual([['inUse']]);
});

test("switching off the reminders' channel withdraws the permission", async () => {
  let blocked = false;
  const {permissions} = setUp('android', ['alerts'], async () => blocked);
  expect(await permissions.request('notifications')).toBe(true);
  blocked = true;
  expect(await permissions.isGranted('notifications')).toBe(false);
});

test('each permission opens the settings page that holds it', async () => {
  const {library, permissions} = setUp('android', []);
  await permissions.openSettings('location');
  await permissions.openSettings('notifications');
  expect(library.openSettings.mock.calls.flat()).toEqual([
    'application',
    'notifications',
  ]);
});
