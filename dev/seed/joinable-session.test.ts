import { deleteApp, initializeApp } from 'firebase-admin/app';
import { randomUUID } from 'node:crypto';

import { createDevDependencies } from '../functions/dependencies';
import { offerJoinableSession } from './joinable-session';
import { seedOtherTutors, TUTOR_LOGIN } from './tutors';

import { getJoinWindow, sessionSchema } from '@/domain/session';
import { findOrCreateAccount } from '@/functions/src/auth/accounts';
import { markNoShows } from '@/functions/src/tutoring/session-jobs';

// A project of its own keeps the sample accounts out of the other tests' data.
const projectId = `demo-seed-${randomUUID().slice(0, 8)}`;
const app = initializeApp({ projectId }, projectId);
const dependencies = createDevDependencies(app);

async function listSessions() {
  const { docs } = await dependencies.firestore.collection('sessions').get();
  return docs.map((snapshot) => sessionSchema.parse({ id: snapshot.id, ...snapshot.data() }));
}

beforeAll(async () => {
  await findOrCreateAccount(dependencies, 'member@oriole.test');
  const tutorId = await findOrCreateAccount(dependencies, TUTOR_LOGIN.contact);
  await TUTOR_LOGIN.populate?.(dependencies, tutorId);
  await seedOtherTutors(dependencies);
});
beforeEach(() =>
  dependencies.firestore.recursiveDelete(dependencies.firestore.collection('sessions')),
);
afterAll(() => deleteApp(app));

it('lists three tutors in the hub', async () => {
  const hub = await dependencies.firestore.collection('tutors').where('nextFreeAt', '>', 0).get();

  expect(hub.size).toBe(3);
});

it('keeps one session that is open now', async () => {
  await offerJoinableSession(dependencies, Date.now());
  await offerJoinableSession(dependencies, Date.now());

  const sessions = await listSessions();
  expect(sessions.map((session) => getJoinWindow(session, Date.now()))).toEqual(['open']);
});

it('replaces a session that nobody joined', async () => {
  await offerJoinableSession(dependencies, Date.now());
  const later = Date.now() + 16 * 60_000;
  await markNoShows(dependencies, later);

  await offerJoinableSession(dependencies, later);

  expect((await listSessions()).map((session) => getJoinWindow(session, later))).toEqual(['open']);
});
