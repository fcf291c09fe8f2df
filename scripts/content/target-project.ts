import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore, type Firestore } from 'firebase-admin/firestore';

const EMULATOR_PROJECT_ID = 'demo-oriole';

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

export async function withFirestore<T>(
  { projectId, emulatorHost }: TargetProject,
  callback: (firestore: Firestore) => Promise<T>,
): Promise<T> {
  // Otherwise the Google client probes for a metadata server, which an emulator does not need.
  if (emulatorHost) process.env.METADATA_SERVER_DETECTION = 'none';
  const app = initializeApp({ projectId });
  const result = await callback(getFirestore(app));
  await deleteApp(app);
  return result;
}
