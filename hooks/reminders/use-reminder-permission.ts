import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/contexts/account-context';
import type { NotificationPermission } from '@/services/device/notifications';
import {
  getReminderPermission,
  requestReminderPermission,
} from '@/services/reminders/permission-service';

import { type Action, useAction } from '../use-action';

const PERMISSION_QUERY = { queryKey: ['reminderPermission'] };

/** Reads the permission again on each return to the foreground. Undefined while it loads. */
export function useReminderPermission(): NotificationPermission | undefined {
  const account = useAccount();
  return useQuery({ ...PERMISSION_QUERY, queryFn: () => getReminderPermission(account) }).data;
}

export function useReminderPermissionRequest(): Action {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  return useAction(async (account) => {
    await requestReminderPermission(account, t('reminders.channel'));
    await queryClient.invalidateQueries(PERMISSION_QUERY);
  });
}
