import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useProfile } from '@/contexts/account-context';
import { useDependencies } from '@/contexts/dependencies-context';
import { DAILY_REMINDER_ID, SESSION_REMINDER_ID_PREFIX } from '@/domain/reminder';

/** Opens the screen of a tapped reminder, including one that launched the app. */
export function useReminderTaps(): void {
  const { notifications } = useDependencies();
  const navigation = useNavigation();
  const { role } = useProfile();
  // A launch tap arrives before the navigator has mounted; passing through state waits for it.
  const [tap, setTap] = useState<{ id: string } | null>(null);

  const openReminder = useEffectEvent((id: string) => {
    // A tutor's next reminder falls within the current session, whose room it would replace.
    if (navigation.getState()?.routes.at(-1)?.name === 'LiveSession') return;
    if (id.startsWith(SESSION_REMINDER_ID_PREFIX)) {
      const sessionId = id.slice(SESSION_REMINDER_ID_PREFIX.length);
      navigation.navigate(role === 'learner' ? 'SessionDetail' : 'LiveSession', { sessionId });
    } else if (id === DAILY_REMINDER_ID && role === 'learner') {
      navigation.navigate('WordStudy');
    }
  });

  useEffect(() => notifications.subscribeToTaps((id) => setTap({ id })), [notifications]);
  useEffect(() => {
    if (tap) openReminder(tap.id);
  }, [tap]);
}
