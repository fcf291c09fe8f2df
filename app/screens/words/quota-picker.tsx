import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { Column, Row } from '@/components/layout';
import { SegmentedControl } from '@/components/segmented-control';
import { colors, spacing } from '@/constants/theme';
import { MAX_DAILY_NEW, MIN_DAILY_NEW } from '@/domain/study-plan';

const PRESETS = [5, 10, 20, 30, 50].map((value) => ({ value, label: String(value) }));

export function QuotaPicker({
  value,
  onChange,
}: {
  value: number;
  onChange(value: number): void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <Row>
        <IconButton
          icon="remove"
          label={t('words.quota.decrease')}
          isDisabled={value <= MIN_DAILY_NEW}
          onPress={() => onChange(value - 1)}
        />
        <Column gap="xs" isFlexible isCentered accessible aria-live="polite">
          <AppText variant="hero" color={colors.accent}>
            {value}
          </AppText>
          <AppText color={colors.textSecondary} isCentered>
            {t('words.quota.unit')}
          </AppText>
        </Column>
        <IconButton
          icon="add"
          label={t('words.quota.increase')}
          isDisabled={value >= MAX_DAILY_NEW}
          onPress={() => onChange(value + 1)}
        />
      </Row>
      <SegmentedControl choices={PRESETS} value={value} onChange={onChange} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.gutter, paddingTop: spacing.xl } });
