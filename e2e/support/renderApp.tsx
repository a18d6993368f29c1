import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated';

import { App } from '@/App';

import { buildOnboardedStorage } from './onboardedStorage';
import { connectToTestApi, type TestUser } from './testApi';
import { createTestDevice, type TestDevice } from './testDevice';
import { connectApp, disconnectApp } from './testNetwork';

const LINK_PREFIX = 'kickstand://';
const TOUCH_EVENT = { persist() {}, currentTarget: { measure() {} }, nativeEvent: { touches: [], changedTouches: [] } };

/** The real API of this Jest worker, which is reset before each test. */
export const testApi = connectToTestApi(process.env.TEST_API_URLS!.split(',')[Number(process.env.JEST_WORKER_ID) - 1]);

// react-native-zoom-toolkit passes dependency arrays to Reanimated's hooks, which ignore them with a warning.
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

beforeEach(async () => {
  // Replies from a real server arrive outside act(), so React is told that this is an end-to-end test.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await testApi.reset();
  await AsyncStorage.clear();
  await AsyncStorage.setItem(...buildOnboardedStorage());
});

afterEach(disconnectApp);

type Options = {
  /** The deep link path to open, such as `vehicles/123`. */
  path?: string;
  user?: TestUser;
  /** Pass the device of an earlier launch to simulate a restart. */
  device?: TestDevice;
};

/** Launches the whole app against `testApi`. While the device is offline, its requests fail. */
export async function renderApp({ path, user, device = createTestDevice() }: Options = {}) {
  if (user) await device.tokenStorage.write(user.token);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `${LINK_PREFIX}${path}` : null);
  connectApp(device);
  await render(<App apiUrl={testApi.url} device={device} linkPrefix={LINK_PREFIX} />);
  return device;
}

/** Waits for an enabled control, then presses it. */
export async function press(name: string | RegExp, role = 'button') {
  const options = { name, disabled: false };
  let control = await screen.findByRole(role, options);
  // A reply can replace or disable the control before `findByRole` resolves.
  while (screen.queryByRole(role, options) !== control) control = await screen.findByRole(role, options);

  const { onResponderGrant, onResponderRelease } = control.props;
  if (!onResponderGrant) return userEvent.press(control);
  // `userEvent.press` sends these two events 130 ms apart, and a reply in between can cancel the press in the same way.
  await act(() => {
    onResponderGrant(TOUCH_EVENT);
    onResponderRelease(TOUCH_EVENT);
  });
}

/** Replaces the text of the field labelled `label`, and leaves the field. */
export async function fillField(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await fireEvent.changeText(field, text);
  await fireEvent(field, 'blur');
}

export async function signInThroughScreens(email: string) {
  await fillField('Email', email);
  await press('Email me a code');
  await screen.findByText('Check your email');
  await fireEvent.changeText(screen.getByLabelText('Six-digit code'), await testApi.readSignInCode(email));
}
