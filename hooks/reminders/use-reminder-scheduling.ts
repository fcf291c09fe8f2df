import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useUserState } from '@/contexts/account-context';
import { useDependencies } from '@/contexts/dependencies-context';
import {
  DAILY_REMINDER_ID,
  getSessionReminderTime,
  selectSessionsToRemind,
  SESSION_REMINDER_ID_PREFIX,
  SESSION_REMINDER_LEAD_MINUTES,
} from '@/domain/reminder';
import type { Party, Session } from '@/domain/session';
import type { LocalNotification } from '@/services/device/notifications';

import { useUpcomingSessions } from '../booking/use-sessions';
import { useErrorToast } from '../use-action';
import { useReminderPermission, useReminderPermissionRequest } from './use-reminder-permission';

function createDailyReminder(t: TFunction, dailyTime: string): LocalNotification {
  return {
    id: DAILY_REMINDER_ID,
    title: t('reminders.daily.title'),
    body: t('reminders.daily.body'),
    trigger: { dailyTime },
  };
}

function createSessionReminder(t: TFunction, party: Party, session: Session): LocalNotification {
  const name = party === 'learner' ? session.tutorName : session.learnerName;
  return {
    id: `${SESSION_REMINDER_ID_PREFIX}${session.id}`,
    title: t('reminders.session.title', { minutes: SESSION_REMINDER_LEAD_MINUTES }),
    body: t('reminders.session.body', { name, topic: t(`common.topics.${session.topic}`) }),
    trigger: { instant: getSessionReminderTime(session.startAt) },
  };
}

/**
 * Keeps the system's pending notifications equal to the plan and the booked sessions, and asks for
 * permission when the first one is needed. Unmounting leaves them, because the app merely closes.
 */
export function useReminderScheduling(): void {
  const { t } = useTranslation();
  const { clock, notifications } = useDependencies();
  const showErrorToast = useErrorToast();
  const { plan, profile } = useUserState();
  const reminderTime = profile.role === 'learner' ? (plan?.reminderTime ?? null) : null;
  const sessions = useUpcomingSessions().data;
  const permission = useReminderPermission();
  const { mutate: requestPermission } = useReminderPermissionRequest();
  const isPermissionNeeded =
    permission === 'undetermined' &&
    (reminderTime !== null || selectSessionsToRemind(sessions ?? [], clock.now()).length > 0);

  useEffect(() => {
    if (isPermissionNeeded) requestPermission();
  }, [isPermissionNeeded, requestPermission]);

  useEffect(() => {
    if (permission === undefined) return;
    const isOn = permission === 'granted' && reminderTime !== null;
    notifications
      .replaceGroup({
        idPrefix: DAILY_REMINDER_ID,
        channelName: t('reminders.channel'),
        notifications: isOn ? [createDailyReminder(t, reminderTime)] : [],
      })
      .catch(showErrorToast);
  }, [notifications, permission, reminderTime, showErrorToast, t]);

  useEffect(() => {
    // Offline the sessions are unknown, so their reminders stay as they are.
    if (permission === undefined || sessions === undefined) return;
    const upcoming = permission === 'granted' ? selectSessionsToRemind(sessions, clock.now()) : [];
    notifications
      .replaceGroup({
        idPrefix: SESSION_REMINDER_ID_PREFIX,
        channelName: t('reminders.channel'),
        notifications: upcoming.map((session) => createSessionReminder(t, profile.role, session)),
      })
      .catch(showErrorToast);
  }, [clock, notifications, permission, profile.role, sessions, showErrorToast, t]);
}
