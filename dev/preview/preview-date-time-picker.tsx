import type { CSSProperties, ReactElement } from 'react';

import { colors, radii, spacing } from '@/constants/theme';
import { FACES } from '@/constants/typography';
import type { DateTimePicker, InlinePickerProps } from '@/services/device/date-time-picker';

const INPUT_STYLE: CSSProperties = {
  padding: spacing.lg,
  border: `2px solid ${colors.cardBorder}`,
  borderRadius: radii.control,
  background: colors.card,
  color: colors.text,
  colorScheme: 'dark',
  fontFamily: FACES.semibold.fontFamily,
  fontSize: 24,
};

function BrowserPicker({
  mode,
  value,
  minimumDate,
  label,
  onChange,
}: InlinePickerProps): ReactElement {
  return (
    <input
      type={mode}
      aria-label={label}
      required
      defaultValue={value}
      min={minimumDate}
      max={mode === 'date' ? '9999-12-31' : undefined}
      onChange={({ target }) => target.validity.valid && onChange(target.value)}
      style={INPUT_STYLE}
    />
  );
}

/** The browser's own date and time inputs. */
export const PREVIEW_DATE_TIME_PICKER: DateTimePicker = {
  presentation: 'inline',
  InlinePicker: BrowserPicker,
};
