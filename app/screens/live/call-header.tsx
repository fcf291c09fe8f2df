import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { colors, radii, spacing } from '@/constants/theme';
import { formatAudioTime } from '@/domain/exercise-audio';
import { getSessionTimer, type LearnerSummary, type SessionTimer } from '@/domain/session';

import { SummaryDetails } from '../booking/summary-details';
import type { Room, RoomPhase } from './room';

const PHASE_COLORS: Record<RoomPhase, string> = {
  connecting: colors.warning,
  waiting: colors.warning,
  connected: colors.success,
  reconnecting: colors.warning,
  disconnected: colors.error,
  leaving: colors.textSecondary,
};

export function CallHeader({ room }: { room: Room }): ReactElement {
  const { t } = useTranslation();
  const { session, party, otherName, phase, serverNow } = room;
  return (
    <Row gap="sm">
      <View style={styles.title}>
        <AppText role="heading" variant="subheading" numberOfLines={1}>
          {otherName}
        </AppText>
        <Row gap="xs">
          <View style={[styles.dot, { backgroundColor: PHASE_COLORS[phase] }]} />
          <AppText aria-live="polite" variant="caption" style={styles.title}>
            {t(`live.phases.${phase}`)}
          </AppText>
        </Row>
      </View>
      {party === 'tutor' && session.learnerSummary && (
        <LearnerSummaryButton name={otherName} summary={session.learnerSummary} />
      )}
      {serverNow !== null && <Timer {...getSessionTimer(session.startAt, serverNow)} />}
    </Row>
  );
}

function Timer({ phase, remainingMs }: SessionTimer): ReactElement {
  const { t } = useTranslation();
  const time = formatAudioTime(Math.ceil(remainingMs / 1000));
  const label = t(`live.timer.${phase}`, { time });
  const color = phase === 'overtime' || phase === 'stopped' ? colors.warning : colors.text;
  return (
    <Row gap="xs" accessible role="timer" aria-label={label} style={styles.timer}>
      {phase === 'running' && <Icon name="time-outline" size={16} />}
      <AppText
        variant={phase === 'running' ? 'label' : 'caption'}
        face="bold"
        color={color}
        style={styles.digits}
      >
        {phase === 'running' ? time : label}
      </AppText>
    </Row>
  );
}

interface LearnerSummaryButtonProps {
  name: string;
  summary: LearnerSummary;
}

function LearnerSummaryButton({ name, summary }: LearnerSummaryButtonProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('live.aboutLearner', { name });
  return (
    <>
      <IconButton icon="reader-outline" label={title} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <SummaryDetails summary={summary} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  dot: { width: 8, height: 8, borderRadius: radii.pill },
  timer: {
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.control,
  },
  digits: { fontVariant: ['tabular-nums'] },
});
