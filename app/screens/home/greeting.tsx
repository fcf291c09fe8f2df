import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Row } from '@/components/layout';
import { Logo } from '@/components/logo';
import { useIsNarrowScreen } from '@/components/use-screen-size';
import { colors } from '@/constants/theme';
import { useProfile } from '@/contexts/account-context';
import { useDependencies } from '@/contexts/dependencies-context';
import { getDailyStep } from '@/domain/daily-step';
import { useNow } from '@/hooks/use-now';
import type { DailyStatus } from '@/hooks/words/use-daily-status';

import { StreakPill } from '../words/streak-pill';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 4 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function Greeting({ status }: { status: DailyStatus }): ReactElement {
  const { t } = useTranslation();
  const { displayName } = useProfile();
  const isNarrow = useIsNarrowScreen();
  const hour = useDependencies().clock.toDate(useNow()).getHours();
  const step = getDailyStep(status);

  return (
    <Row gap="sm">
      <Logo size={isNarrow ? 40 : 56} />
      <View style={{ flex: 1 }}>
        <AppText
          role="heading"
          variant="figure"
          maxFontSizeMultiplier={1}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={!isNarrow && { fontSize: 36, lineHeight: 40 }}
        >
          {t(`home.greetings.${getDayPeriod(hour)}`)}
        </AppText>
        <AppText variant="caption" color={colors.textSecondary} numberOfLines={2}>
          {t(`home.prompts.${step === 'review' ? 'done' : step}`, { name: displayName })}
        </AppText>
      </View>
      <StreakPill streak={status.streak} />
    </Row>
  );
}
