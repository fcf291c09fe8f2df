import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { BackHeader } from '@/components/headers';
import { IconBadge } from '@/components/icon-badge';
import { Column, Row } from '@/components/layout';
import { Screen } from '@/components/screen';
import { colors, spacing } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';

import { DOCUMENT_BADGES, type LegalDocument } from './documents';
import { HelpSection, PolicySection } from './sections';

/** Change a date together with that policy's text in the locales. */
const UPDATE_DATES: Partial<Record<LegalDocument, string>> = {
  privacy: '2027-01-10',
  terms: '2027-01-10',
};

export function LegalScreen({
  route,
}: StaticScreenProps<{ document: LegalDocument }>): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const { document } = route.params;
  const updatedOn = UPDATE_DATES[document];
  const Section = document === 'help' ? HelpSection : PolicySection;

  return (
    <Screen header={<BackHeader title={t(`legal.${document}.title`)} />}>
      <Row gap="lg" style={{ marginVertical: spacing.sm }}>
        <IconBadge {...DOCUMENT_BADGES[document]} size={56} />
        <Column gap="xs" isFlexible>
          <AppText>{t(`legal.${document}.summary`)}</AppText>
          {updatedOn && (
            <AppText variant="caption" color={colors.textSecondary}>
              {t('legal.updatedOn', { date: formatDate(updatedOn, 'date') })}
            </AppText>
          )}
        </Column>
      </Row>
      {t(`legal.${document}.sections`, { returnObjects: true }).map((section) => (
        <Section key={section.heading} {...section} />
      ))}
    </Screen>
  );
}
