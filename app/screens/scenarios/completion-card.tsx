import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconBadge } from '@/components/icon-badge';
import { Column } from '@/components/layout';
import { colors } from '@/constants/theme';
import { useCatalog } from '@/hooks/use-catalog';
import { useTapGuard } from '@/hooks/use-tap-guard';
import type { ScenarioPractice } from '@/services/scenarios/scenario-practice';

export function CompletionCard({ practice }: { practice: ScenarioPractice }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { situation, level } = practice.scenario;
  const nextScenario = useCatalog('scenarios').data?.find(
    (other) => level === 'basic' && other.level === 'advanced' && other.situation === situation,
  );
  const openNext = (): void =>
    navigation.dispatch(
      nextScenario
        ? StackActions.replace('Scenario', { scenarioId: nextScenario.id })
        : StackActions.popTo('ScenarioList'),
    );

  // "Practise again" appears where "Finish dialogue" was, so mounting counts as the first tap.
  const acceptTap = useTapGuard();
  useLayoutEffect(() => void acceptTap(), [acceptTap]);
  const restartDialogue = (): void => {
    if (acceptTap()) void practice.startDialogue();
  };

  return (
    <Card>
      <Column gap="sm" isCentered>
        <IconBadge icon="checkmark-done" tone="scenarios" size={56} isRound />
        <AppText role="heading" variant="heading" isCentered>
          {t('scenarios.doneTitle')}
        </AppText>
        <AppText color={colors.textSecondary} isCentered>
          {t('scenarios.doneHint')}
        </AppText>
      </Column>
      <Button
        label={t(nextScenario ? 'scenarios.tryAdvanced' : 'scenarios.moreScenarios')}
        onPress={openNext}
      />
      <Button variant="text" label={t('scenarios.practiseAgain')} onPress={restartDialogue} />
    </Card>
  );
}
