import { TextInput } from 'react-native';

import type { DateTimePicker } from '@/services/device/date-time-picker';

/** An inline picker that a test types `HH:mm` or `YYYY-MM-DD` into. */
export function createFakeDateTimePicker(): DateTimePicker {
  return {
    presentation: 'inline',
    InlinePicker: ({ label, value, onChange }) => (
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    ),
  };
}
