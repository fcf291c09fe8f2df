import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectFirestoreLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import { createFirebaseClients, type FirebaseClients } from '@/services/firebase/clients';

import { AUTH_PORT, FIRESTORE_PORT, FUNCTIONS_PORT, PROJECT_ID } from './emulator-config';

interface EmulatorClientOptions {
  host: string;
  persistence: Persistence;
  appName?: string;
  projectId?: string;
}

export function createEmulatorClients({
  host,
  persistence,
  appName,
  projectId = PROJECT_ID,
}: EmulatorClientOptions): FirebaseClients {
  const clients = createFirebaseClients({ projectId, apiKey: 'emulator' }, persistence, appName);
  const { auth, firestore, firestoreLite, functions } = clients;
  connectAuthEmulator(auth, `http://${host}:${AUTH_PORT}`, { disableWarnings: true });
  connectFirestoreEmulator(firestore, host, FIRESTORE_PORT);
  connectFirestoreLiteEmulator(firestoreLite, host, FIRESTORE_PORT);
  connectFunctionsEmulator(functions, host, FUNCTIONS_PORT);
  return {
    ...clients,
    functionsUrl: `http://${host}:${FUNCTIONS_PORT}/${PROJECT_ID}/${functions.region}`,
  };
}
