import {createHaptics} from '../../src/services/device/haptics';

test('a phone in silent mode feels a short tap and a long vibration', () => {
  const felt = [];
  const vibrate = (milliseconds, options) =>
    options?.ignoreAndroidSystemSettings && felt.push(milliseconds);
  const haptics = createHaptics({
    trigger: (_type, options) => vibrate(20, options),
    triggerPattern: ([{duration}], options) => vibrate(duration, options),
  });
  haptics.tap();
  haptics.long();
  expect(felt).toEqual([20, 500]);
});
