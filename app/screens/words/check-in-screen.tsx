import { StackActions, useNavigation } from '@react-navigation/native';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Confetti } from '@/components/confetti';
import { Figure } from '@/components/figure';
import { Gradient } from '@/components/gradient';
import { Icon } from '@/components/icon';
import { IconBadge } from '@/components/icon-badge';
import { Column, Row } from '@/components/layout';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { useIsShortScreen } from '@/components/use-screen-size';
import { colors, radii, spacing } from '@/constants/theme';
import { useSuggestedExercise } from '@/hooks/plan/use-practice-suggestion';
import { useDateFormat } from '@/hooks/use-date-format';
import { type DaySummary, useDaySummary } from '@/hooks/words/use-daily-status';

const FLAME_SIZE = 132;
const SHORT_SCREEN_FLAME_SIZE = 80;
const FLAME_ICON_RATIO = 0.575;
const DAY_MARK_SIZE = 32;

export function CheckInScreen(): ReactElement {
  const { t } = useTranslation();
  useEffect(() => void notificationAsync(NotificationFeedbackType.Success), []);

  return (
    <Screen footer={<NextSteps />}>
      <QueryView query={useDaySummary()}>
        {(summary) => (
          <>
            <Streak streak={summary.streak} />
            <Week week={summary.week} />
            <Card>
              <Row gap="xs">
                <Figure value={summary.newCount} label={t('words.newWord')} />
                <Figure value={summary.reviewCount} label={t('words.reviewWord')} />
                <Figure value={summary.minutes || '<1'} label={t('words.minutes')} />
              </Row>
            </Card>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function NextSteps(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exercise = useSuggestedExercise();
  return (
    <>
      {exercise && (
        <Button
          label={t(exercise.kind === 'reading' ? 'words.tryReading' : 'words.tryListening')}
          onPress={() =>
            navigation.dispatch(StackActions.replace('Exercise', { exerciseId: exercise.id }))
          }
        />
      )}
      <Button
        variant={exercise ? 'secondary' : 'primary'}
        label={t('words.backHome')}
        onPress={() => navigation.dispatch(StackActions.popTo('LearnerTabs', { screen: 'Home' }))}
      />
    </>
  );
}

function Streak({ streak }: { streak: number }): ReactElement {
  const { t } = useTranslation();
  const isShort = useIsShortScreen();
  const size = isShort ? SHORT_SCREEN_FLAME_SIZE : FLAME_SIZE;
  return (
    <Column gap="sm" isCentered style={styles.streak}>
      <View style={styles.halo}>
        <Confetti />
        <Gradient tone="words" style={[styles.flame, { width: size, height: size }]}>
          <Icon name="flame" size={size * FLAME_ICON_RATIO} />
        </Gradient>
      </View>
      {!isShort && (
        <AppText aria-hidden variant="hero">
          {streak}
        </AppText>
      )}
      <AppText role="heading" variant="heading" isCentered>
        {t('words.streak', { count: streak })}
      </AppText>
    </Column>
  );
}

function Week({ week }: Pick<DaySummary, 'week'>): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  return (
    <Card style={styles.week}>
      {week.map(({ date, isCheckedIn }) => (
        <Column
          key={date}
          gap="sm"
          isCentered
          accessible
          aria-label={t(isCheckedIn ? 'words.dayCheckedIn' : 'words.dayNotCheckedIn', {
            day: formatDate(date, 'weekday'),
          })}
        >
          <AppText variant="caption" color={colors.textSecondary}>
            {formatDate(date, 'weekdayNarrow')}
          </AppText>
          {isCheckedIn ? (
            <IconBadge icon="checkmark" tone="words" size={DAY_MARK_SIZE} isRound />
          ) : (
            <View style={styles.emptyDay} />
          )}
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  streak: { flexGrow: 1, paddingVertical: spacing.sm },
  halo: {
    padding: 14,
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.warningSurface,
  },
  flame: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  week: { flexDirection: 'row', justifyContent: 'space-between', gap: 0 },
  emptyDay: {
    width: DAY_MARK_SIZE,
    height: DAY_MARK_SIZE,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
});
