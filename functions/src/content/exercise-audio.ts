import { extname } from 'node:path';

import { FirebaseAuthError, type Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { HttpsFunction, Request } from 'firebase-functions/v2/https';
import { z } from 'zod';

import { exerciseSchema, questionSetSchema } from '@/domain/content/exercise';
import { DETAIL_DOCUMENT_ID } from '@/domain/content/manifest';
import {
  RECORDING_COLLECTION,
  RECORDING_MEDIA_TYPES,
  RECORDING_PART_COLLECTION,
} from '@/domain/recording';
import { EMPTY_WALLET, isMember, walletSchema } from '@/domain/wallet';

export interface ContentDependencies {
  firestore: Firestore;
  auth: Auth;
  now: () => number;
}

const REFUSAL_STATUSES = {
  'invalid-exercise-id': 400,
  unauthenticated: 401,
  'membership-required': 403,
  'not-found': 404,
  'method-not-allowed': 405,
};
type Refusal = keyof typeof REFUSAL_STATUSES;

/** The codes for a bad token. Any other failure of `verifyIdToken` is a server error. */
const REJECTED_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];

const querySchema = z.object({ exerciseId: z.string().regex(/^[A-Za-z0-9-]{1,100}$/) });
const partSchema = z.object({ bytes: z.instanceof(Uint8Array) });

/** Returns the uid in the request's bearer token, or null when the token is missing or invalid. */
async function getCallerUid(auth: Auth, request: Request): Promise<string | null> {
  const idToken = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!idToken) return null;
  try {
    return (await auth.verifyIdToken(idToken)).uid;
  } catch (error) {
    if (error instanceof FirebaseAuthError && REJECTED_TOKEN_CODES.includes(error.code)) return null;
    throw error;
  }
}

/** Returns the file name of the requested recording, or the reason why the caller cannot have it. */
async function authorizeRequest(
  { firestore, auth, now }: ContentDependencies,
  request: Request,
): Promise<{ audioFileName: string } | { reason: Refusal }> {
  if (request.method !== 'GET') return { reason: 'method-not-allowed' };
  const uid = await getCallerUid(auth, request);
  if (uid === null) return { reason: 'unauthenticated' };
  const query = querySchema.safeParse(request.query);
  if (!query.success) return { reason: 'invalid-exercise-id' };

  const exerciseReference = firestore.collection('exercises').doc(query.data.exerciseId);
  const [profile, wallet, exercise, questionSet] = await firestore.getAll(
    firestore.collection('users').doc(uid),
    firestore.collection('wallets').doc(uid),
    exerciseReference,
    exerciseReference.collection('questionSets').doc(DETAIL_DOCUMENT_ID),
  );
  // The ID token of a deleted account stays valid for up to an hour.
  if (!profile?.exists) return { reason: 'unauthenticated' };
  if (!exercise?.exists) return { reason: 'not-found' };

  const hasMembership = isMember(walletSchema.parse(wallet?.data() ?? EMPTY_WALLET), now());
  if (exerciseSchema.parse(exercise.data()).premium && !hasMembership) {
    return { reason: 'membership-required' };
  }
  const { audioFileName } = questionSetSchema.parse(questionSet?.data());
  return audioFileName === null ? { reason: 'not-found' } : { audioFileName };
}

/** Answers `GET ?exerciseId=<id>` with the whole recording, or with `{ reason }` as JSON. */
export async function serveExerciseAudio(
  dependencies: ContentDependencies,
  request: Request,
  response: Parameters<HttpsFunction>[1],
): Promise<void> {
  const outcome = await authorizeRequest(dependencies, request);
  if ('reason' in outcome) {
    response.status(REFUSAL_STATUSES[outcome.reason]).json(outcome);
    return;
  }

  const { audioFileName } = outcome;
  const parts = await dependencies.firestore
    .collection(`${RECORDING_COLLECTION}/${audioFileName}/${RECORDING_PART_COLLECTION}`)
    .orderBy('index')
    .get();
  if (parts.empty) throw new Error(`recording ${audioFileName} has no parts`);

  response
    .set('Content-Type', RECORDING_MEDIA_TYPES.get(extname(audioFileName)))
    .set('Cache-Control', 'private, no-store')
    .send(Buffer.concat(parts.docs.map((part) => partSchema.parse(part.data()).bytes)));
}
