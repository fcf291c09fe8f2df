import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Column } from '@/components/layout';
import { Tag } from '@/components/tag';
import { colors, radii } from '@/constants/theme';
import type { ScenarioLine } from '@/domain/content/speaking';

import { PermissionDenied } from '../permission-denied';
import { LookupText } from '../words/lookup-text';
import { type PracticeProps, RecorderControls } from './recorder-controls';

/** A longer line takes a smaller size, so that the controls stay in view. */
const MAX_HEADING_LENGTH = 50;

interface TurnCardProps extends PracticeProps {
  line: ScenarioLine;
  isTranslationVisible: boolean;
}

/** The line that the learner reads now. */
export function TurnCard({
  line,
  isTranslationVisible,
  state,
  practice,
}: TurnCardProps): ReactElement {
  const { t } = useTranslation();
  const { phase } = state.recorder;
  const variant = line.en.length > MAX_HEADING_LENGTH ? 'subheading' : 'heading';

  return (
    <>
      <Card style={styles.card}>
        <Column gap="sm" isCentered>
          <Tag label={t('scenarios.yourLine')} color={colors.warning} />
          <LookupText key={state.lineIndex} text={line.en} variant={variant} isCentered />
          {isTranslationVisible && (
            <AppText color={colors.textSecondary} isCentered>
              {line.zh}
            </AppText>
          )}
        </Column>
        {phase !== 'denied' && <RecorderControls state={state} practice={practice} />}
        {phase !== 'denied' && (
          <Button
            label={t(practice.isLastTurn ? 'scenarios.finish' : 'scenarios.nextLine')}
            variant={phase === 'recorded' ? 'primary' : 'secondary'}
            isCompact
            isDisabled={phase !== 'recorded'}
            onPress={() => void practice.completeLine()}
          />
        )}
      </Card>
      {phase === 'denied' && (
        <PermissionDenied
          kind="microphone"
          hint={t('scenarios.microphoneHint')}
          onRetry={() => void practice.discardRecording()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { borderRadius: radii.sheet } });
