import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import type { IconName } from '@/components/icon';
import { Column } from '@/components/layout';
import { MenuItem } from '@/components/menu';
import { Sheet } from '@/components/sheet';
import type { Tone } from '@/constants/theme';
import { useDependencies } from '@/contexts/dependencies-context';
import { useErrorToast } from '@/hooks/use-action';
import type { InlinePickerProps, PickerOptions } from '@/services/device/date-time-picker';

interface PickerProps {
  title: string;
  options: PickerOptions;
  onChange(value: string): void;
}

interface DateTimeItemProps extends PickerProps {
  icon: IconName;
  tone: Tone;
  detail: string;
}

/** A menu row that opens the system's date or time picker. */
export function DateTimeItem({ options, onChange, ...rowProps }: DateTimeItemProps): ReactElement {
  const picker = useDependencies().dateTimePicker;
  const showErrorToast = useErrorToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const openPicker = (): void => {
    if (picker.presentation === 'inline') return setIsSheetOpen(true);
    picker.openDialog(options).then((value) => value !== null && onChange(value), showErrorToast);
  };

  return (
    <>
      <MenuItem {...rowProps} onPress={openPicker} />
      {isSheetOpen && picker.presentation === 'inline' && (
        <PickerSheet
          InlinePicker={picker.InlinePicker}
          title={rowProps.title}
          options={options}
          onChange={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

interface PickerSheetProps extends PickerProps {
  InlinePicker: ComponentType<InlinePickerProps>;
  onClose(): void;
}

function PickerSheet({
  InlinePicker,
  title,
  options,
  onChange,
  onClose,
}: PickerSheetProps): ReactElement {
  const { t, i18n } = useTranslation();
  const [value, setValue] = useState(options.value);
  const saveValue = (): void => {
    onClose();
    onChange(value);
  };
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={saveValue} />}
    >
      <Column isCentered>
        <InlinePicker
          {...options}
          value={value}
          label={title}
          locale={i18n.language}
          onChange={setValue}
        />
      </Column>
    </Sheet>
  );
}
