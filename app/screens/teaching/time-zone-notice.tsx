import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { colors } from '@/constants/theme';
import { getTimeZoneLabel } from '@/domain/time-zones';

/** Names the time zone of the tutor's card, and links to the editor that changes it. */
export function TimeZoneNotice({ timeZone }: { timeZone: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      icon="earth"
      iconColor={colors.accent}
      text={t('teaching.availability.timeZone', { zone: getTimeZoneLabel(timeZone) })}
      action={
        <Button
          variant="text"
          label={t('teaching.availability.changeTimeZone')}
          onPress={() => navigation.navigate('CardEditor')}
        />
      }
    />
  );
}
