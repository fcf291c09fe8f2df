import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat, parseISO } from 'date-fns';
import type { ComponentType, ReactElement } from 'react';
import { Platform } from 'react-native';

/** A date is `YYYY-MM-DD` and a time is `HH:mm`, both local. */
export interface PickerOptions {
  mode: 'date' | 'time';
  value: string;
  minimumDate?: string;
}

export interface InlinePickerProps extends PickerOptions {
  label: string;
  locale: string;
  onChange(value: string): void;
}

/** Android has a dialog of its own, which resolves to null if dismissed. iOS has only a view. */
export type DateTimePicker =
  | { presentation: 'dialog'; openDialog(options: PickerOptions): Promise<string | null> }
  | { presentation: 'inline'; InlinePicker: ComponentType<InlinePickerProps> };

const VALUE_PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };
/** Carries a time of day. No time zone changed its offset on this date. */
const TIME_REFERENCE_DATE = '2025-01-15';

function toNativeOptions({ mode, value, minimumDate }: PickerOptions): {
  mode: PickerOptions['mode'];
  value: Date;
  minimumDate: Date | undefined;
} {
  return {
    mode,
    value: parseISO(mode === 'time' ? `${TIME_REFERENCE_DATE}T${value}` : value),
    minimumDate: minimumDate === undefined ? undefined : parseISO(minimumDate),
  };
}

function openDialog(options: PickerOptions): Promise<string | null> {
  return new Promise((resolve, reject) =>
    DateTimePickerAndroid.open({
      ...toNativeOptions(options),
      is24Hour: true,
      onValueChange: (_, date) => resolve(lightFormat(date, VALUE_PATTERNS[options.mode])),
      onDismiss: () => resolve(null),
      onError: reject,
    }),
  );
}

function InlinePicker({ label, locale, onChange, ...options }: InlinePickerProps): ReactElement {
  return (
    <NativePicker
      {...toNativeOptions(options)}
      accessibilityLabel={label}
      display="spinner"
      themeVariant="dark"
      locale={locale}
      onValueChange={(_, date) => onChange(lightFormat(date, VALUE_PATTERNS[options.mode]))}
    />
  );
}

export function createDateTimePicker(): DateTimePicker {
  return Platform.OS === 'android'
    ? { presentation: 'dialog', openDialog }
    : { presentation: 'inline', InlinePicker };
}
