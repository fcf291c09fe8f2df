import { initializeTestEnvironment, type RulesTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, type Firestore, setDoc, setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const RULES_PATH = path.join(__dirname, '../../firestore.rules');

/** Registers the hooks that give a test file its own Firestore project with the real rules. */
export function setUpRulesProject() {
  let environment: RulesTestEnvironment;

  beforeAll(async () => {
    // The SDK logs a warning for every denied write.
    setLogLevel('error');
    environment = await initializeTestEnvironment({
      projectId: `demo-rules-${randomUUID().slice(0, 8)}`,
      firestore: { rules: readFileSync(RULES_PATH, 'utf8') },
    });
  });
  afterAll(() => environment.cleanup());

  /** Writes a document regardless of the rules. */
  function seedDocument(documentPath: string, data: object): Promise<void> {
    return environment.withSecurityRulesDisabled((context) =>
      setDoc(doc(context.firestore(), documentPath), data),
    );
  }

  /** Returns the client of `uid`, or a signed-out client for null. */
  function getClient(uid: string | null): Firestore {
    const context = uid
      ? environment.authenticatedContext(uid)
      : environment.unauthenticatedContext();
    return context.firestore();
  }

  /** Seeds a profile under a new uid. */
  async function createUser(profile: object = {}) {
    const uid = randomUUID();
    const defaults = { role: 'learner', displayName: '', stage: null, goal: null, createdAt: 1 };
    await seedDocument(`users/${uid}`, { ...defaults, ...profile });
    return { uid, client: getClient(uid) };
  }

  return { seedDocument, getClient, createUser };
}
