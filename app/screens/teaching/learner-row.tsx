import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { colors, spacing } from '@/constants/theme';
import type { Session } from '@/domain/session';

import { Hint } from './hint';

interface LearnerRowProps {
  session: Session;
  time: string;
  status?: ReactNode;
}

/** A session's time, learner and topic. */
export function LearnerRow({ session, time, status }: LearnerRowProps): ReactElement {
  const { t } = useTranslation();
  const { learnerName, learnerStage, topic } = session;
  const details = [learnerStage && t(`common.stages.${learnerStage}`), t(`common.topics.${topic}`)];
  return (
    <Row>
      <Avatar name={learnerName} />
      <Column gap="xs" isFlexible>
        <AppText variant="subheading" numberOfLines={2}>
          {`${time} · ${learnerName ?? t('teaching.formerLearner')}`}
        </AppText>
        <Row gap="sm" isWrapping style={styles.details}>
          <Hint text={details.filter(Boolean).join(' · ')} />
          {status}
        </Row>
      </Column>
    </Row>
  );
}

/** A `LearnerRow` that opens the session's detail. */
export function SessionLink(props: LearnerRowProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('TutorSession', { sessionId: props.session.id })}>
      <Row gap="xs">
        <Column isFlexible>
          <LearnerRow {...props} />
        </Column>
        <Icon name="chevron-forward" color={colors.textSecondary} />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ details: { rowGap: spacing.xs } });
