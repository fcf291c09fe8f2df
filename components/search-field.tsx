import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { colors } from '@/constants/theme';

import { Icon } from './icon';
import { IconButton } from './icon-button';
import { TextField } from './text-field';

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={label}
      value={value}
      onChangeText={onChangeText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" color={colors.textSecondary} />}
      trailing={
        value !== '' && (
          <IconButton
            isPlain
            icon="close-circle"
            color={colors.textSecondary}
            label={t('common.clear')}
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
