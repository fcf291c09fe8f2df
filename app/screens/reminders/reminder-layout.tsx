import type { ReactElement, ReactNode } from 'react';

import { useReminderScheduling } from '@/hooks/reminders/use-reminder-scheduling';
import { useReminderTaps } from '@/hooks/reminders/use-reminder-taps';

function ReminderEffects(): null {
  useReminderScheduling();
  useReminderTaps();
  return null;
}

/** The `layout` of a signed-in stack. React Navigation calls it as a function, so it has no hooks. */
export function renderReminderLayout({ children }: { children: ReactNode }): ReactElement {
  return (
    <>
      {children}
      <ReminderEffects />
    </>
  );
}
