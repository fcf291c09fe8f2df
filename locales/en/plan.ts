export const plan = {
  title: 'Study plan',
  wordsLeft: 'Words left',
  daysLeft: 'Days left',
  progress: 'Progress',
  settingsSection: 'Your plan',
  stage: 'Stage',
  goal: 'Goal',
  notSet: 'Not set',
  exam: {
    date: 'Exam date',
    dateHint: 'Optional, for a countdown',
    remove: 'Remove the date',
    countdown: 'days to your exam',
    countdown_one: 'day to your exam',
    today: 'Your exam is today. Good luck!',
    past: 'Your exam date has passed. Set the next one below.',
    finished: 'No new words are left after today. Keep up your reviews.',
    onTrack: "You're on track: {{quota}} a day is enough to finish before the exam.",
    behind: 'To finish before the exam, learn {{quota}} new words a day from tomorrow.',
    unreachable:
      "Even {{quota}} a day won't finish this book in time. Mark the words you already know, or choose a shorter book.",
    applyQuota: 'Switch to {{quota}} a day',
  },
  suggestion: {
    kinds: { listening: 'Listening', reading: 'Reading', scenario: 'Speaking' },
    reasons: {
      level: "Today's pick",
      weaker: 'Needs practice',
      retry: 'Beat your best',
      goal: 'Towards your goal',
    },
  },
};
