import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { BackHeader } from '@/components/headers';
import { IconButton } from '@/components/icon-button';
import { Column, Row, Spacer } from '@/components/layout';
import { ErrorNotice } from '@/components/notice';
import { ProgressBar } from '@/components/progress-bar';
import { Screen } from '@/components/screen';
import { colors, spacing } from '@/constants/theme';
import type { Scenario } from '@/domain/content/speaking';
import { useScenarioPractice } from '@/hooks/scenarios/use-scenario-practice';
import { useStudyTimer } from '@/hooks/use-study-timer';
import { getErrorMessage } from '@/locales/error-message';

import { CatalogItemView } from '../catalog-item-view';
import { CompletionCard } from './completion-card';
import { LineBubble } from './line-bubble';
import type { PracticeProps } from './recorder-controls';
import { getSituationIcon } from './situation-icon';
import { TurnCard } from './turn-card';

export function ScenarioScreen({ route }: StaticScreenProps<{ scenarioId: string }>): ReactElement {
  const { t } = useTranslation();
  const { scenarioId } = route.params;
  return (
    <CatalogItemView catalogName="scenarios" itemId={scenarioId} title={t('scenarios.title')}>
      {(scenario) => <PracticeScreen key={scenario.id} scenario={scenario} />}
    </CatalogItemView>
  );
}

function PracticeScreen({ scenario }: { scenario: Scenario }): ReactElement {
  const { t } = useTranslation();
  const [state, practice] = useScenarioPractice(scenario);
  const [isTranslationVisible, setIsTranslationVisible] = useState(true);
  const recordActivity = useStudyTimer(state.playbackSource !== null || practice.isMicrophoneInUse);
  const translationButton = (
    <IconButton
      icon="language"
      color={isTranslationVisible ? colors.text : colors.textPlaceholder}
      label={t(isTranslationVisible ? 'scenarios.hideTranslation' : 'scenarios.showTranslation')}
      onPress={() => setIsTranslationVisible(!isTranslationVisible)}
    />
  );
  const title = `${scenario.title} · ${t(`scenarios.levels.${scenario.level}`)}`;

  return (
    <Screen
      isScrollable={false}
      onTouchStart={recordActivity}
      header={<BackHeader title={title} action={translationButton} />}
    >
      <LineProgress value={state.lineIndex} max={practice.scenario.lines.length} />
      {/* Above the dialogue, so that the record button does not move when the error clears. */}
      {state.error !== null && <ErrorNotice text={getErrorMessage(t, state.error)} />}
      <Dialogue state={state} practice={practice} isTranslationVisible={isTranslationVisible} />
    </Screen>
  );
}

function LineProgress({ value, max }: { value: number; max: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <Column isFlexible>
        <ProgressBar tone="scenarios" value={value} max={max} label={t('scenarios.lineProgress')} />
      </Column>
      <AppText variant="caption" color={colors.textSecondary}>
        {`${Math.min(value + 1, max)} / ${max}`}
      </AppText>
    </Row>
  );
}

function Dialogue(props: PracticeProps & { isTranslationVisible: boolean }): ReactElement {
  const { state, practice, isTranslationVisible } = props;
  const { lines, situation, topic } = practice.scenario;
  const currentLine = lines[state.lineIndex];
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollToEnd = (): void => scrollViewRef.current?.scrollToEnd();

  return (
    <ScrollView
      ref={scrollViewRef}
      onContentSizeChange={scrollToEnd}
      onLayout={scrollToEnd}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {lines.slice(0, state.lineIndex).map((line, index) => (
        <LineBubble
          key={index}
          line={line}
          partnerIcon={getSituationIcon(situation, topic)}
          isPlaying={state.playbackSource === index}
          isPlaybackDisabled={practice.isMicrophoneInUse}
          isTranslationVisible={isTranslationVisible}
          onPlay={() => void practice.playLines(index)}
        />
      ))}
      <Spacer />
      {currentLine ? (
        <TurnCard line={currentLine} {...props} />
      ) : (
        <CompletionCard practice={practice} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -spacing.gutter },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.lg,
  },
});
