import { AUTH_PORT, FIRESTORE_PORT, LOOPBACK_HOST, PROJECT_ID } from './emulator-config';

/** The environment variables that point firebase-admin at the emulators. */
export const EMULATOR_ENVIRONMENT = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${FIRESTORE_PORT}`,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${AUTH_PORT}`,
  // Otherwise Google's libraries probe for a Compute Engine metadata server.
  METADATA_SERVER_DETECTION: 'none',
};
