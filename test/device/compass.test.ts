import {createCompass} from '../../src/services/device/compass';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Like the real library, it starts happily whether or not there is a sensor. */
function watch(extras = {}) {
  const sensor = {send: undefined};
  const listener = {onHeading: jest.fn(), onAbsent: jest.fn()};
  const stop = createCompass({
    start: async (_step, onReading) => (sensor.send = onReading),
    stop: async () => (sensor.send = undefined),
    ...extras,
  }).watch(listener);
  return {sensor, stop, ...listener};
}

test.each([
  [{heading: 292, accuracy: 10}, [292, false]],
  [{heading: 292, accuracy: 20}, [292, false]],
  [{heading: 292, accuracy: 45}, [292, true]],
  [{heading: 292, accuracy: -1}, [292, true]],
  // An iPad on its side gives negative headings.
  [{heading: -68, accuracy: 10}, [292, false]],
])('%j is heard as %j', async (reading, heard) => {
  const {sensor, onHeading, onAbsent} = watch();
  sensor.send(reading);
  await jest.runAllTimersAsync();
  expect(onHeading.mock.calls).toEqual([heard]);
  expect(onAbsent).not.toHaveBeenCalled();
});

test.each([
  ['has no sensor', {hasCompass: async () => false}],
  ['cannot start it', {start: () => Promise.reject(new Error('failed'))}],
])('a phone that %s says so at once, and once', async (_why, extras) => {
  const {onAbsent} = watch(extras);
  await jest.advanceTimersByTimeAsync(0);
  expect(onAbsent).toHaveBeenCalledTimes(1);
  await jest.runAllTimersAsync();
  expect(onAbsent).toHaveBeenCalledTimes(1);
});

test('a silent sensor counts as absent, but is still listened to', async () => {
  const {sensor, onHeading, onAbsent} = watch();
  await jest.advanceTimersByTimeAsync(3_000);
  expect(onAbsent).toHaveBeenCalledTimes(1);
  sensor.send({heading: 5, accuracy: 10});
  expect(onHeading).toHaveBeenCalledWith(5, false);
});

test('stopping switches the sensor off and says nothing more', async () => {
  const {sensor, stop, onAbsent} = watch({hasCompass: async () => false});
  stop();
  await jest.runAllTimersAsync();
  expect(sensor.send).toBeUndefined();
  expect(onAbsent).not.toHaveBeenCalled();
});
