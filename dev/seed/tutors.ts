import type { TestLogin } from './test-login';

import type { TutorProfile, WeeklySlot } from '@/domain/tutor';
import { findOrCreateAccount } from '@/functions/src/auth/accounts';
import type { ServerDependencies } from '@/functions/src/dependencies';
import { saveTutorProfile } from '@/functions/src/tutoring/tutors';

export const TUTOR_CONTACT = 'tutor@oriole.test';

function listWeeklySlots(weekdays: number[], startTimes: string[]): WeeklySlot[] {
  return weekdays.flatMap((weekday) => startTimes.map((startTime) => ({ weekday, startTime })));
}

const LOGIN_TUTOR: TutorProfile = {
  name: 'Emma Clarke',
  accent: 'uk',
  topics: ['daily', 'travel', 'workplace'],
  bio: 'A primary school teacher from Bristol. I speak slowly and love helping shy learners start talking.',
  timeZone: 'Europe/London',
  weeklySlots: listWeeklySlots(
    [1, 2, 3, 4, 5, 6, 7],
    ['11:00', '11:30', '12:00', '12:30', '13:00'],
  ),
  daysOff: [],
};

const OTHER_TUTORS: Record<string, TutorProfile> = {
  'daniel@oriole.test': {
    name: 'Daniel Brooks',
    accent: 'ca',
    topics: ['workplace', 'daily'],
    bio: 'Ten years as a project manager in Toronto. We can rehearse meetings, interviews and small talk.',
    timeZone: 'America/Toronto',
    weeklySlots: listWeeklySlots([1, 2, 3, 4, 5], ['07:00', '07:30', '08:00', '20:00', '20:30']),
    daysOff: [],
  },
  'olivia@oriole.test': {
    name: 'Olivia Hart',
    accent: 'au',
    topics: ['travel', 'daily'],
    bio: 'A former tour guide from Sydney. Practise airports, hotels and ordering food before your trip.',
    timeZone: 'Australia/Sydney',
    weeklySlots: listWeeklySlots([3, 5, 6, 7], ['13:00', '13:30', '19:00', '19:30']),
    daysOff: [],
  },
};

async function seedTutor(
  dependencies: ServerDependencies,
  uid: string,
  profile: TutorProfile,
): Promise<void> {
  const changes = { role: 'tutor', displayName: profile.name };
  await dependencies.firestore.doc(`users/${uid}`).update(changes);
  await saveTutorProfile(dependencies, profile, uid);
}

export const TUTOR_LOGIN: TestLogin = {
  contact: TUTOR_CONTACT,
  description: 'a tutor, with a session that member@oriole.test can join now',
  populate: (dependencies, uid) => seedTutor(dependencies, uid, LOGIN_TUTOR),
};

/** Fills the hub with the sample tutors other than `TUTOR_LOGIN`. */
export async function seedOtherTutors(dependencies: ServerDependencies): Promise<void> {
  for (const [contact, profile] of Object.entries(OTHER_TUTORS)) {
    await seedTutor(dependencies, await findOrCreateAccount(dependencies, contact), profile);
  }
}
