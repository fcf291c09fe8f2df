import { setTimeout } from 'node:timers/promises';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

import { MANIFEST_PATH } from '@/domain/content/manifest';

const EMULATOR_PROJECT_ID = 'demo-oriole';
const CONNECTION_TIMEOUT_SEC = 20;

export interface TargetProject {
  projectId: string;
  /** Null for a real project, which is reached with application default credentials. */
  emulatorHost: string | null;
}

/** Chooses the project from `--project` or `environment`. A real project is never a default. */
export function getTargetProject(
  projectOption: string | undefined,
  environment: Record<string, string | undefined>,
): TargetProject {
  const emulatorHost = environment.FIRESTORE_EMULATOR_HOST || null;
  const projectId =
    projectOption || environment.GCLOUD_PROJECT || (emulatorHost && EMULATOR_PROJECT_ID);
  if (!projectId) {
    throw new Error(
      'No target project: pass --project <id>, or set GCLOUD_PROJECT or FIRESTORE_EMULATOR_HOST.',
    );
  }
  if (projectId.startsWith('demo-') && !emulatorHost) {
    throw new Error(`Project ${projectId} exists only in an emulator: set FIRESTORE_EMULATOR_HOST.`);
  }
  return { projectId, emulatorHost };
}

export function describeProject({ projectId, emulatorHost }: TargetProject): string {
  return `project ${projectId} (${emulatorHost ? `emulator at ${emulatorHost}` : 'Cloud Firestore'})`;
}

/** The client retries an unreachable server for minutes, so the first read has a timeout. */
async function checkConnection(firestore: Firestore, target: TargetProject): Promise<void> {
  const snapshot = await Promise.race([
    firestore.doc(MANIFEST_PATH).get(),
    setTimeout(CONNECTION_TIMEOUT_SEC * 1000, null, { ref: false }),
  ]);
  if (snapshot === null) {
    throw new Error(`No response from ${describeProject(target)} in ${CONNECTION_TIMEOUT_SEC} s.`);
  }
}

export async function withFirestore<T>(
  target: TargetProject,
  callback: (firestore: Firestore) => Promise<T>,
): Promise<T> {
  // Otherwise the Google client probes for a metadata server, which an emulator does not need.
  if (target.emulatorHost) process.env.METADATA_SERVER_DETECTION = 'none';
  const app = initializeApp({ projectId: target.projectId });
  const firestore = getFirestore(app);
  await checkConnection(firestore, target);
  const result = await callback(firestore);
  await deleteApp(app);
  return result;
}
