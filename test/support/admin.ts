import { connectToEmulators } from '@/dev/admin';
import type { ServerDependencies } from '@/functions/src/dependencies';

/** What the emulated functions receive. Pass it to a handler or a job to run it in this process. */
export const serverDependencies: ServerDependencies = connectToEmulators();

export const adminFirestore = serverDependencies.firestore;
export const adminAuth = serverDependencies.auth;

/** Reads a document regardless of the rules. Returns undefined when it is missing. */
export async function readDocument(path: string) {
  return (await adminFirestore.doc(path).get()).data();
}
