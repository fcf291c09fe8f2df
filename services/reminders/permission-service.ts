import { z } from 'zod';

import type { Account } from '../account';
import { getLocalValue, type LocalValue, setLocalValue } from '../database/local-values';
import type { NotificationPermission } from '../device/notifications';

const IS_PERMISSION_REQUESTED: LocalValue<boolean> = {
  key: 'isNotificationPermissionRequested',
  schema: z.boolean(),
};

/** Android allows a second prompt after a refusal, but the first refusal counts as `denied`. */
export async function getReminderPermission(account: Account): Promise<NotificationPermission> {
  const permission = await account.notifications.getPermission();
  if (permission !== 'undetermined') return permission;
  return (await getLocalValue(account.database, IS_PERMISSION_REQUESTED)) ? 'denied' : permission;
}

export async function requestReminderPermission(
  { database, notifications }: Account,
  channelName: string,
): Promise<void> {
  await notifications.requestPermission(channelName);
  await database.write('user', (transaction) =>
    setLocalValue(transaction, IS_PERMISSION_REQUESTED, true),
  );
}
