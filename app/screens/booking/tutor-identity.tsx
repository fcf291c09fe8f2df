import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/app-text';
import { Avatar } from '@/components/avatar';
import { Column, Row } from '@/components/layout';
import { Tag } from '@/components/tag';
import { colors, spacing } from '@/constants/theme';
import type { Topic } from '@/domain/content/speaking';
import type { TutorAccent } from '@/domain/tutor';

interface TutorIdentityProps {
  /** Null, like `accent`, for a deleted account. */
  name: string | null;
  accent: TutorAccent | null;
  topics: Topic[];
  trailing?: ReactElement;
}

export function TutorIdentity({
  name,
  accent,
  topics,
  trailing,
}: TutorIdentityProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <Avatar name={name} size={60} />
      <Column gap="xs" isFlexible>
        <Row gap="xs" isWrapping>
          <AppText variant="subheading" style={styles.name}>
            {name ?? t('booking.formerTutor')}
          </AppText>
          {accent && (
            <AppText variant="caption" color={colors.textSecondary}>
              {t(`booking.accents.${accent}`)}
            </AppText>
          )}
        </Row>
        <Row gap="xs" isWrapping>
          {topics.map((topic) => (
            <Tag key={topic} label={t(`booking.shortTopics.${topic}`)} />
          ))}
        </Row>
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  name: { flexShrink: 1, marginRight: spacing.xs },
});
