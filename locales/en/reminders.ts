export const reminders = {
  channel: 'Reminders',
  daily: { title: 'Time for your words', body: 'A few minutes now keeps your streak going.' },
  session: { title: 'Your session starts in {{minutes}} minutes', body: '{{topic}} with {{name}}' },
  section: 'Reminders',
  dailySwitch: 'Daily reminder',
  dailyHint: 'A nudge to study each day',
  time: 'Reminder time',
  sessions: 'Session reminders',
  sessionsOn: '{{minutes}} minutes before each session',
  sessionsUndetermined: 'Tap to allow notifications',
  off: 'Off',
  denied: "Notifications are off for Oriole, so it can't remind you.",
};
