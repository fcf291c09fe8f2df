import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text';
import { Column } from '@/components/layout';
import { QueryView } from '@/components/query-view';
import { colors } from '@/constants/theme';
import { useMessages } from '@/hooks/live/use-messages';

import { DeliveredMessage } from './message-bubble';

/** A past session's messages, read-only and without a heading, for a screen that scrolls. */
export function ChatHistory({ sessionId }: { sessionId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryView query={useMessages(sessionId)} skeletonHeights={[40, 40]}>
      {(messages) => (
        <Column gap="sm">
          {messages.length === 0 && (
            <AppText color={colors.textSecondary}>{t('live.chat.emptyHistory')}</AppText>
          )}
          {messages.map((message) => (
            <DeliveredMessage key={message.id} message={message} />
          ))}
        </Column>
      )}
    </QueryView>
  );
}
