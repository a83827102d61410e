import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import App from '../../App';
import {AppText} from '../../src/components/AppText';
import {createFakePhone} from '../fakes/phone';

Dimensions.set({window: {width: 390, height: 844, scale: 3, fontScale: 1}});

let isRunning = false;
afterEach(() => {
  isRunning = false;
});

/** Lets this much fake time pass, and the screen catch up. */
export async function pass(milliseconds = 0) {
  // Each round lets the effects of the one before start their own work.
  for (const span of [milliseconds, 1, 1]) {
    await act(() => jest.advanceTimersByTimeAsync(span));
  }
}

/** Opens the app, killing it first if it is open. */
export async function launch(phone = createFakePhone(), changes = {}) {
  if (isRunning) {
    screen.unmount();
  }
  isRunning = true;
  render(<App services={Object.assign(phone.services(), changes)} />);
  await pass();
  return phone;
}

export async function happen(event: () => unknown) {
  await act(async () => {
    event();
  });
  await pass();
}

export const press = (name: string | RegExp, role = 'button') =>
  happen(() => fireEvent.press(screen.getByRole(role, {name})));

export const type = (label: string | RegExp, text: string) =>
  happen(() =>
    fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text),
  );

export const sees = (text: string | RegExp) =>
  expect(screen.getAllByText(text)[0]).toBeOnTheScreen();

export const seesNo = (text: string | RegExp) =>
  expect(screen.queryAllByText(text).map(each => each.props.children)).toEqual(
    [],
  );

/** The countdowns' digits, which screen readers are spared. */
export const countdowns = () =>
  screen
    .getAllByText(/^\d\d:\d\d:\d\d$/, {includeHiddenElements: true})
    .map(each => each.props.children);

/** The texts that were rendered again while something happened. */
export async function textsRenderedBy(action: () => Promise<unknown>) {
  const texts = () => screen.UNSAFE_root.findAllByType(AppText);
  const before = new Set(texts().map(each => each.props));
  await action();
  return texts()
    .filter(each => !before.has(each.props))
    .map(each => each.props.children);
}
