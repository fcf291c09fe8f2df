import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { createDateTimePicker, type PickerOptions } from './date-time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const CHANGE_EVENT = { nativeEvent: { timestamp: 0, utcOffset: 0 } };

/** Opens this platform's picker. Returns the native props and the chosen value. */
function openPicker(options: PickerOptions) {
  const picker = createDateTimePicker();
  if (picker.presentation === 'dialog') {
    const result = picker.openDialog(options);
    return { result, nativeProps: jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0] };
  }
  const { InlinePicker } = picker;
  const result = new Promise((resolve) =>
    render(<InlinePicker {...options} label="Time" locale="en" onChange={resolve} />),
  );
  return { result, nativeProps: jest.mocked(NativePicker).mock.lastCall?.[0] };
}

it('opens a date picker on local midnights', () => {
  const { nativeProps } = openPicker({
    mode: 'date',
    value: '2027-06-20',
    minimumDate: '2027-01-10',
  });

  expect(nativeProps).toMatchObject({
    mode: 'date',
    value: new Date(2027, 5, 20),
    minimumDate: new Date(2027, 0, 10),
  });
});

it('opens a time picker on the local time', () => {
  const { nativeProps } = openPicker({ mode: 'time', value: '07:05' });

  expect([nativeProps?.value.getHours(), nativeProps?.value.getMinutes()]).toEqual([7, 5]);
});

it.each([
  ['time', '20:00', '00:05'],
  ['date', '2027-06-20', '2027-03-01'],
] as const)('reports a chosen %s as a local string', async (mode, value, expected) => {
  const { nativeProps, result } = openPicker({ mode, value });

  nativeProps?.onValueChange?.(CHANGE_EVENT, new Date(2027, 2, 1, 0, 5));

  expect(await result).toBe(expected);
});

it('resolves to null when the Android dialog is dismissed', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const { nativeProps, result } = openPicker({ mode: 'time', value: '20:00' });
  platform.restore();

  nativeProps?.onDismiss?.();

  expect(await result).toBeNull();
});
