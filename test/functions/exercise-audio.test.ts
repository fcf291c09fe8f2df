import { randomUUID } from 'node:crypto';

import { FUNCTIONS_ORIGIN } from '@/dev/emulator-config';
import { publishRecordings } from '@/scripts/content/publish-recordings';
import { createMp3Bytes, LISTENING, loadFiles } from '@/test/content/content-directory';
import { adminFirestore } from '@/test/support/admin';
import { createSignedInUser } from '@/test/support/users';

/** Long enough for three parts. */
const RECORDING_BYTES = createMp3Bytes(2_000_000);
const HOUR_MS = 3_600_000;

const exercisePaths: string[] = [];

afterAll(() =>
  Promise.all(
    exercisePaths.map((path) => adminFirestore.recursiveDelete(adminFirestore.doc(path))),
  ),
);

/** With `publishedAt` 0 and no manifest change, no app in another test downloads the exercise. */
async function createExercise(fields: object = {}): Promise<string> {
  const { exercises } = loadFiles({
    [`listening/${randomUUID()}.yaml`]: {
      ...LISTENING,
      audioFile: 'a.mp3',
      durationSec: 9,
      ...fields,
    },
    'listening/a.mp3': RECORDING_BYTES,
  });
  const { exercise, questionSet, recording } = exercises[0]!;
  const path = `exercises/${exercise.id}`;
  exercisePaths.push(path);
  await publishRecordings(adminFirestore, recording ? [recording] : [], jest.fn());
  await adminFirestore.doc(path).set({ ...exercise, vocabulary: '', publishedAt: 0 });
  await adminFirestore.doc(`${path}/questionSets/current`).set(questionSet);
  return exercise.id;
}

function requestAudio(exerciseId: string, idToken: string | null, method = 'GET') {
  return fetch(`${FUNCTIONS_ORIGIN}/exerciseAudio?${new URLSearchParams({ exerciseId })}`, {
    method,
    headers: idToken === null ? {} : { authorization: `Bearer ${idToken}` },
  });
}

async function readRefusal(response: Response) {
  return [response.status, (await response.json()).reason];
}

it('serves every byte of a free recording to a signed-in learner', async () => {
  const { idToken } = await createSignedInUser();

  const response = await requestAudio(await createExercise(), idToken);

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'content-type': 'audio/mpeg',
    'content-length': '2000000',
  });
  expect(RECORDING_BYTES.equals(Buffer.from(await response.arrayBuffer()))).toBe(true);
});

it('serves a premium recording to a member', async () => {
  const { idToken } = await createSignedInUser({ wallet: { memberUntil: Date.now() + HOUR_MS } });

  const response = await requestAudio(await createExercise({ premium: true }), idToken);

  expect((await response.arrayBuffer()).byteLength).toBe(2_000_000);
});

it.each([
  ['no membership', null],
  ['an expired membership', Date.now() - HOUR_MS],
])('refuses a premium recording to a learner with %s', async (_, memberUntil) => {
  const { idToken } = await createSignedInUser({ wallet: { memberUntil } });

  const response = await requestAudio(await createExercise({ premium: true }), idToken);

  expect(await readRefusal(response)).toEqual([403, 'membership-required']);
});

it.each([null, 'not-a-token'])('refuses a request with the token %s', async (idToken) => {
  const response = await requestAudio(await createExercise(), idToken);

  expect(await readRefusal(response)).toEqual([401, 'unauthenticated']);
});

it('refuses the token of a user whose profile is deleted', async () => {
  const { uid, idToken } = await createSignedInUser();
  await adminFirestore.doc(`users/${uid}`).delete();

  const response = await requestAudio(await createExercise(), idToken);

  expect(await readRefusal(response)).toEqual([401, 'unauthenticated']);
});

it.each([
  ['GET', 'unknown', [404, 'not-found']],
  ['GET', '', [400, 'invalid-exercise-id']],
  ['GET', 'a/b', [400, 'invalid-exercise-id']],
  ['POST', 'unknown', [405, 'method-not-allowed']],
])('answers %s for exerciseId "%s" with %j', async (method, exerciseId, expectedRefusal) => {
  const { idToken } = await createSignedInUser();

  const response = await requestAudio(exerciseId, idToken, method);

  expect(await readRefusal(response)).toEqual(expectedRefusal);
});

it('has no recording for an exercise with its own audioUrl', async () => {
  const { idToken } = await createSignedInUser();
  const exerciseId = await createExercise({
    audioFile: null,
    audioUrl: 'https://oriole.test/a.mp3',
  });

  expect(await readRefusal(await requestAudio(exerciseId, idToken))).toEqual([404, 'not-found']);
});

it('allows a browser to send the Authorization header', async () => {
  const response = await fetch(`${FUNCTIONS_ORIGIN}/exerciseAudio`, {
    method: 'OPTIONS',
    headers: {
      origin: 'https://oriole.test',
      'access-control-request-method': 'GET',
      'access-control-request-headers': 'authorization',
    },
  });

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'access-control-allow-origin': 'https://oriole.test',
    'access-control-allow-headers': 'authorization',
  });
});
