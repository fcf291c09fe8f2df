import { type FirebaseOptions, initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore';
import {
  type Firestore as FirestoreLite,
  getFirestore as getFirestoreLite,
  setLogLevel as setFirestoreLiteLogLevel,
} from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';

export interface FirebaseClients {
  auth: Auth;
  /** For listeners, and the requests whose results they show. */
  firestore: Firestore;
  /** For what SQLite stores: plain HTTP requests, without a cache, a write queue or a backoff. */
  firestoreLite: FirestoreLite;
  functions: Functions;
  /** The URL of the HTTP functions, without a trailing slash. */
  functionsUrl: string;
}

export function createFirebaseClients(
  options: FirebaseOptions,
  persistence: Persistence,
  appName?: string,
): FirebaseClients {
  // Callers receive each failure. The SDK would also log the request, with the learner's records.
  setFirestoreLiteLogLevel('silent');
  const app = initializeApp(options, appName);
  const functions = getFunctions(app);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    firestoreLite: getFirestoreLite(app),
    functions,
    functionsUrl: `https://${functions.region}-${options.projectId}.cloudfunctions.net`,
  };
}
