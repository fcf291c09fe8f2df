import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { SectionHeading } from '@/components/headers';
import { Menu, MenuItem, MenuSwitch } from '@/components/menu';
import { Notice } from '@/components/notice';
import { useUserState } from '@/contexts/account-context';
import { DEFAULT_REMINDER_TIME, SESSION_REMINDER_LEAD_MINUTES } from '@/domain/reminder';
import {
  useReminderPermission,
  useReminderPermissionRequest,
} from '@/hooks/reminders/use-reminder-permission';
import { useAction } from '@/hooks/use-action';
import { usePlanChange } from '@/hooks/use-study-plan-actions';

import { DateTimeItem } from './date-time-item';

export function ReminderSection(): ReactElement {
  const { t } = useTranslation();
  const { plan, profile } = useUserState();
  const planChange = usePlanChange();
  const permission = useReminderPermission() ?? 'granted';
  const permissionRequest = useReminderPermissionRequest();
  const openSettings = useAction(({ permissions }) => permissions.openSystemSettings());
  const isLearner = profile.role === 'learner';
  const isDenied = permission === 'denied';
  // The stored time stays, so the reminder returns when the permission does.
  const reminderTime = isLearner && !isDenied ? (plan?.reminderTime ?? null) : null;
  const sessionDetails = {
    granted: t('reminders.sessionsOn', { minutes: SESSION_REMINDER_LEAD_MINUTES }),
    undetermined: t('reminders.sessionsUndetermined'),
    denied: t('reminders.off'),
  };

  return (
    <>
      <SectionHeading title={t('reminders.section')} />
      {isDenied && (
        <>
          <Notice icon="notifications-off" text={t('reminders.denied')} />
          <Button
            variant="secondary"
            isCompact
            label={t('common.openSettings')}
            onPress={() => openSettings.mutate()}
          />
        </>
      )}
      <Menu>
        {isLearner && (
          <MenuSwitch
            icon="notifications"
            tone="writing"
            title={t('reminders.dailySwitch')}
            detail={t(isDenied ? 'reminders.off' : 'reminders.dailyHint')}
            isOn={reminderTime !== null}
            isDisabled={isDenied}
            onChange={(isOn) =>
              planChange.mutate({ reminderTime: isOn ? DEFAULT_REMINDER_TIME : null })
            }
          />
        )}
        {reminderTime !== null && (
          <DateTimeItem
            icon="alarm"
            tone="words"
            title={t('reminders.time')}
            detail={reminderTime}
            options={{ mode: 'time', value: reminderTime }}
            onChange={(time) => planChange.mutate({ reminderTime: time })}
          />
        )}
        <MenuItem
          icon="videocam"
          tone="tutor"
          title={t('reminders.sessions')}
          detail={sessionDetails[permission]}
          onPress={() =>
            (permission === 'undetermined' ? permissionRequest : openSettings).mutate()
          }
        />
      </Menu>
    </>
  );
}
