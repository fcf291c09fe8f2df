import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { SectionHeading } from '@/components/headers';
import { Column } from '@/components/layout';
import { isActive, type Session } from '@/domain/session';
import { useMySessions } from '@/hooks/booking/use-my-sessions';

import { PagedList } from './paged-list';
import { SessionCard } from './session-card';

function getSection(session: Session): 'upcoming' | 'past' {
  return isActive(session) ? 'upcoming' : 'past';
}

export function SessionList({ onFindTutor }: { onFindTutor(): void }): ReactElement {
  const { t } = useTranslation();
  const query = useMySessions();

  return (
    <PagedList
      query={query}
      itemHeight={76}
      renderItem={({ item: session, index }) => {
        const section = getSection(session);
        const previous = query.data?.[index - 1];
        const isFirstInSection = !previous || getSection(previous) !== section;
        return (
          <Column>
            {isFirstInSection && <SectionHeading title={t(`booking.sessions.${section}`)} />}
            <SessionCard session={session} />
          </Column>
        );
      }}
      emptyState={
        <EmptyState
          icon="calendar"
          tone="tutor"
          title={t('booking.sessions.emptyTitle')}
          hint={t('booking.sessions.emptyHint')}
          action={{ label: t('booking.sessions.start'), onPress: onFindTutor }}
        />
      }
    />
  );
}
