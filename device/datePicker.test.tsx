import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { datePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

/** Answers as the platform's control does: inline on iOS, and from a dialog on Android. */
async function pickDate(date: Date) {
  const control = screen.getByLabelText(/^Delivery date/);
  if (Platform.OS === 'ios') return fireEvent(control, 'valueChange', {}, date);
  await fireEvent.press(control);
  jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0].onValueChange?.({} as never, date);
}

test('reports the picked date', async () => {
  const onChange = jest.fn();
  await render(
    <datePicker.DatePicker label="Delivery date" mode="date" value={new Date(2040, 0, 1)} onChange={onChange} />,
  );

  await pickDate(new Date(2040, 6, 4));

  expect(onChange.mock.calls).toEqual([[new Date(2040, 6, 4)]]);
});
