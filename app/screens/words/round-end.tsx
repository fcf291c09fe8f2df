import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { QueryView } from '@/components/query-view';
import { useOverlays } from '@/contexts/overlay-context';
import { useAction } from '@/hooks/use-action';
import { useCheckInStatus } from '@/hooks/words/use-daily-status';
import type { StudyRound } from '@/services/words/study-round';

export function DailyRoundEnd({ round }: { round: StudyRound }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useOverlays();
  const checkIn = useAction(async () => {
    const isSaved = await round.checkIn();
    if (!isSaved) showToast({ text: t('words.newDay'), isError: true });
    return isSaved;
  });
  // Not called once the round is closed, when `replace` would remove the tabs instead.
  const onSuccess = (isSaved: boolean): void => {
    if (isSaved) navigation.dispatch(StackActions.replace('CheckIn'));
  };

  return (
    <QueryView query={useCheckInStatus()} skeletonHeights={[420]}>
      {({ isCheckedIn }) => (
        <EmptyState
          icon="checkmark-done"
          tone="words"
          title={t('words.roundDoneTitle')}
          hint={t(isCheckedIn ? 'words.checkedInHint' : 'words.roundDoneHint')}
          action={{
            label: t(isCheckedIn ? 'words.checkedIn' : 'words.checkIn'),
            isDisabled: isCheckedIn,
            isBusy: checkIn.isPending,
            onPress: () => checkIn.mutate(undefined, { onSuccess }),
          }}
        >
          {isCheckedIn && (
            <Button variant="text" label={t('words.done')} onPress={navigation.goBack} />
          )}
        </EmptyState>
      )}
    </QueryView>
  );
}

export function PracticeRoundEnd({ wordCount }: { wordCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="checkmark-done"
      tone="words"
      title={t('words.practiceDoneTitle')}
      hint={t('words.practiceDoneHint', { count: wordCount })}
      action={{ label: t('words.done'), onPress: navigation.goBack }}
    />
  );
}
