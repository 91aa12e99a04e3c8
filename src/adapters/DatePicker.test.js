import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import DatePicker from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const pickDate = Platform.select({
  android: async (date) => DateTimePickerAndroid.open.mock.lastCall[0].onValueChange({}, date),
  async ios(date) {
    await act(async () => DateTimePicker.mock.lastCall[0].onValueChange({}, date));
    await userEvent.press(screen.getByRole('button', { name: 'Done' }));
  },
});

test('the picked date is reported once', async () => {
  const handleSelect = jest.fn();
  const expected = new Date(2027, 1, 5);
  render(<DatePicker title="Available by" value={new Date()} onSelect={handleSelect} />);

  await pickDate(expected);

  expect(handleSelect.mock.calls).toEqual([[expected]]);
});
