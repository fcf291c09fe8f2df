import { CommonActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { BadgeHeader } from '@/components/headers';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { GoldPill } from '@/components/tag';
import { Touchable } from '@/components/touchable';
import { sizes, spacing } from '@/constants/theme';
import { useIsBookingAvailable, useSessionsLeft } from '@/hooks/booking/use-tutors';

import { SessionList } from './session-list';
import { NothingToBook, TutorList } from './tutor-list';

const SECTIONS = ['tutors', 'sessions'] as const;

type Section = (typeof SECTIONS)[number];

export function TutorHubScreen({
  route,
}: StaticScreenProps<{ section: Section } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const section = route.params?.section ?? 'tutors';
  const setSection = (value: Section): void =>
    navigation.dispatch(CommonActions.setParams({ section: value }));
  const choices = SECTIONS.map((value) => ({ value, label: t(`booking.sections.${value}`) }));

  return (
    <Screen
      isScrollable={false}
      header={
        <>
          <BadgeHeader
            icon="videocam"
            tone="tutor"
            title={t('booking.title')}
            subtitle={t('booking.subtitle')}
            action={<SessionBalance />}
          />
          <SegmentedControl choices={choices} value={section} onChange={setSection} tone="tutor" />
        </>
      }
    >
      {section === 'tutors' ? (
        <TutorSection />
      ) : (
        <SessionList onFindTutor={() => setSection('tutors')} />
      )}
    </Screen>
  );
}

function TutorSection(): ReactElement {
  if (useIsBookingAvailable()) return <TutorList />;
  return (
    <ScrollView contentContainerStyle={styles.unavailable}>
      <NothingToBook cause="unavailable" />
    </ScrollView>
  );
}

function SessionBalance(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useSessionsLeft();
  const label = t('booking.sessionsLeft', { count });
  return (
    <Touchable
      aria-label={label}
      onPress={() => navigation.navigate('Store', { product: 'credits_5' })}
      style={styles.balance}
    >
      <GoldPill icon="ticket" text={t('booking.sessionCount', { count })} label={label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  unavailable: { flexGrow: 1, paddingBottom: spacing.xxl },
  balance: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
