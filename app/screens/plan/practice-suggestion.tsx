import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { TouchableCard } from '@/components/card';
import { Icon } from '@/components/icon';
import { IconBadge } from '@/components/icon-badge';
import { colors, spacing } from '@/constants/theme';
import { useSuggestedPractice } from '@/hooks/plan/use-practice-suggestion';

const BADGES = {
  listening: { icon: 'headset', tone: 'listening' },
  reading: { icon: 'book', tone: 'reading' },
  scenario: { icon: 'chatbubbles', tone: 'scenarios' },
} as const;

/** One row that opens today's next practice. It is absent when there is none. */
export function PracticeSuggestion(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const practice = useSuggestedPractice();
  if (!practice) return null;
  const { kind, id, title, reason } = practice;

  const openPractice = (): void =>
    kind === 'scenario'
      ? navigation.navigate('Scenario', { scenarioId: id })
      : navigation.navigate('Exercise', { exerciseId: id });

  return (
    <TouchableCard onPress={openPractice} style={styles.card}>
      <IconBadge {...BADGES[kind]} size={36} isRound />
      <View style={styles.text}>
        <AppText variant="label" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary}>
          {`${t(`plan.suggestion.kinds.${kind}`)} · ${t(`plan.suggestion.reasons.${reason}`)}`}
        </AppText>
      </View>
      <Icon name="chevron-forward" color={colors.textSecondary} />
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
  text: { flex: 1 },
});
