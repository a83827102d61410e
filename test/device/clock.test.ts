import {createClock} from '../../src/services/device/clock';

function foregroundsIn(currentState, ...changes) {
  let change;
  const listener = jest.fn();
  createClock({
    currentState,
    addEventListener: (_name, onChange) => (change = onChange),
  }).onForeground(listener);
  changes.forEach(change);
  return listener.mock.calls.length;
}

test.each([
  [1, 'active inactive background inactive active'],
  [2, 'active background active background active'],
  [1, 'background active'],
  [0, 'active inactive active'],
])('the app comes to the front %i times in: %s', (count, states) => {
  expect(foregroundsIn(...states.split(' '))).toBe(count);
});
