import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Confetti } from '@/components/confetti';
import { BackHeader, SectionHeading } from '@/components/headers';
import { IconBadge } from '@/components/icon-badge';
import { Column, Row } from '@/components/layout';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { colors, spacing } from '@/constants/theme';
import type { Drill } from '@/hooks/words/use-drill';
import { useWordCards } from '@/hooks/words/use-word-card';

import { WordList } from './word-list';

interface DrillResultProps {
  drill: Drill;
  wordIds: string[];
}

export function DrillResult({ drill, wordIds }: DrillResultProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { kind, missedWordIds } = drill;
  const query = useWordCards(missedWordIds);
  const isPerfect = missedWordIds.length === 0;

  const restartDrill = (): void =>
    navigation.dispatch(
      StackActions.replace('Drill', { kind, wordIds: isPerfect ? wordIds : missedWordIds }),
    );

  return (
    <Screen
      isScrollable={isPerfect}
      header={<BackHeader title={t(`vocabulary.drills.kinds.${kind}`)} />}
      footer={
        <Row>
          <Button
            variant="secondary"
            label={t(isPerfect ? 'vocabulary.drills.again' : 'vocabulary.drills.retryMissed')}
            onPress={() => drill.acceptTap() && restartDrill()}
            style={styles.button}
          />
          <Button
            label={t('words.done')}
            onPress={() => drill.acceptTap() && navigation.goBack()}
            style={styles.button}
          />
        </Row>
      }
    >
      {isPerfect ? (
        <DrillScore drill={drill} />
      ) : (
        <QueryView query={query}>
          {(cards) => (
            <WordList
              cards={cards}
              header={
                <>
                  <DrillScore drill={drill} />
                  <SectionHeading title={t('vocabulary.drills.missedHeading')} />
                </>
              }
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
}

function DrillScore({ drill: { questionCount, missedWordIds } }: { drill: Drill }): ReactElement {
  const { t } = useTranslation();
  const isPerfect = missedWordIds.length === 0;
  return (
    <Column isCentered style={styles.score}>
      <View>
        {isPerfect && <Confetti />}
        <IconBadge icon={isPerfect ? 'trophy' : 'barbell'} tone="words" size={96} isRound />
      </View>
      <AppText role="heading" variant="title" isCentered>
        {t('vocabulary.drills.resultTitle', {
          correct: questionCount - missedWordIds.length,
          total: questionCount,
        })}
      </AppText>
      <AppText color={colors.textSecondary} isCentered>
        {t(isPerfect ? 'vocabulary.drills.perfectHint' : 'vocabulary.drills.missedHint')}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  score: { flexGrow: 1, paddingVertical: spacing.lg },
  button: { flexGrow: 1, flexShrink: 1 },
});
