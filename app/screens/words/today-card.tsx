import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Figure } from '@/components/figure';
import { Icon } from '@/components/icon';
import { Row } from '@/components/layout';
import { Notice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { Touchable } from '@/components/touchable';
import { colors } from '@/constants/theme';
import { getDailyStep } from '@/domain/daily-step';
import { formatPlanProgress } from '@/domain/study-plan';
import type { DailyStatus } from '@/hooks/words/use-daily-status';

/** Today's counts and the one main action. */
export function TodayCard({ status }: { status: DailyStatus }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { book, coveredCount } = status;
  const step = getDailyStep(status);

  return (
    <Card>
      <Row gap="xs">
        <Figure value={status.newWordsLeft} label={t('words.newLeft')} color={colors.warning} />
        <Figure value={status.dueReviewCount} label={t('words.reviewsDue')} color={colors.accent} />
        <Figure
          value={formatPlanProgress(coveredCount, book.wordCount)}
          label={t('words.planProgress')}
        />
      </Row>
      <ProgressBar tone="words" value={coveredCount} max={book.wordCount} label={book.title} />
      <BookNotice status={status} />
      {step === 'done' ? (
        <Notice icon="checkmark-circle" iconColor={colors.success} text={t('words.checkedIn')} />
      ) : (
        <Button label={t(`words.${step}`)} onPress={() => navigation.navigate('WordStudy')} />
      )}
    </Card>
  );
}

function BookNotice({ status }: { status: DailyStatus }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!status.isBookLocked && status.unseenCount > 0) return null;
  return (
    <Touchable
      accessibilityHint={t('words.booksHint')}
      onPress={() => navigation.navigate('BookList')}
    >
      <Notice
        icon={status.isBookLocked ? 'lock-closed' : 'trophy'}
        text={t(status.isBookLocked ? 'words.bookLocked' : 'words.bookFinished')}
        action={<Icon name="chevron-forward" color={colors.textSecondary} />}
      />
    </Touchable>
  );
}
