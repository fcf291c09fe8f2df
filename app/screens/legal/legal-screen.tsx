import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { BackHeader } from '@/components/headers';
import type { IconName } from '@/components/icon';
import { IconBadge } from '@/components/icon-badge';
import { Column, Row } from '@/components/layout';
import { Screen } from '@/components/screen';
import { colors, spacing, type Tone } from '@/constants/theme';
import { useDateFormat } from '@/hooks/use-date-format';

import { HelpSection, PolicySection } from './sections';

export type LegalDocument = 'help' | 'privacy' | 'terms';

/** Change `updatedOn` together with a policy's text in the locales. */
const DOCUMENTS: Record<LegalDocument, { icon: IconName; tone: Tone; updatedOn?: string }> = {
  help: { icon: 'help-buoy', tone: 'listening' },
  privacy: { icon: 'shield-checkmark', tone: 'reading', updatedOn: '2027-01-10' },
  terms: { icon: 'document-text', tone: 'stats', updatedOn: '2027-01-10' },
};

export function LegalScreen({
  route,
}: StaticScreenProps<{ document: LegalDocument }>): ReactElement {
  const { t } = useTranslation();
  const formatDate = useDateFormat();
  const { document } = route.params;
  const { icon, tone, updatedOn } = DOCUMENTS[document];
  const Section = document === 'help' ? HelpSection : PolicySection;

  return (
    <Screen header={<BackHeader title={t(`legal.${document}.title`)} />}>
      <Row gap="lg" style={{ marginVertical: spacing.sm }}>
        <IconBadge icon={icon} tone={tone} size={56} />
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
