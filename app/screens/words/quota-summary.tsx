import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { colors } from '@/constants/theme';
import { calculateFinishDate, countStudyDays } from '@/domain/study-plan';
import { useDateFormat } from '@/hooks/use-date-format';
import { useToday } from '@/hooks/use-today';

interface QuotaSummaryProps {
  wordCount: number;
  dailyNew: number;
}

/** Says how long `wordCount` words take when they start today. */
export function QuotaSummary({ wordCount, dailyNew }: QuotaSummaryProps): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const finishDate = calculateFinishDate(wordCount, dailyNew, useToday());
  return (
    <Card>
      <Row>
        <Icon name="flag" size={22} color={colors.warning} />
        <Column gap="xs" isFlexible>
          <AppText variant="label">
            {t('words.quota.summary', { dailyNew, count: countStudyDays(wordCount, dailyNew) })}
          </AppText>
          <AppText variant="caption" color={colors.accent}>
            {t('words.quota.finishDate', { date: formatDate(finishDate, 'date') })}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}
