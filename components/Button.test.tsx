import { render, screen, userEvent } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { createTestDevice } from '@/e2e/support/testDevice';
import { createAppStore } from '@/store';
import { updateConnectivity } from '@/store/connectivity';

import { Button } from './Button';

async function renderSubmitButton(onPress: () => unknown, { isOffline = false } = {}) {
  const store = createAppStore('http://localhost', createTestDevice());
  store.dispatch(updateConnectivity(isOffline));
  await render(
    <Provider store={store}>
      <Button label="Pay" onPress={onPress} requiresNetwork />
    </Provider>,
  );
  return screen.getByRole('button', { name: 'Pay' });
}

test('a double tap submits once', async () => {
  const submit = jest.fn(() => new Promise(() => {}));
  const button = await renderSubmitButton(submit);

  await userEvent.press(button);
  await userEvent.press(button);

  expect(submit).toHaveBeenCalledTimes(1);
});

test('a press after the submission has ended submits again', async () => {
  const submit = jest.fn(async () => {});
  const button = await renderSubmitButton(submit);

  await userEvent.press(button);
  await userEvent.press(button);

  expect(submit).toHaveBeenCalledTimes(2);
});

test('a submit button is disabled offline', async () => {
  expect(await renderSubmitButton(jest.fn(), { isOffline: true })).toBeDisabled();
});
