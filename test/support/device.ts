import { deleteApp } from 'firebase/app';
import { inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { terminate } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { createEmulatorClients } from '@/dev/emulator-clients';
import { LOOPBACK_HOST } from '@/dev/emulator-config';
import { type Account, openAccount } from '@/services/account';
import { followConnectivity } from '@/services/firebase/connectivity';
import { createFakeDependencies } from '@/test/fakes/dependencies';

import type { TestUser } from './users';

const devices: TestDevice[] = [];

/** One phone: its own Firebase clients, SQLite files, settings, clock and fakes. */
export class TestDevice {
  readonly dependencies;
  /** Run in reverse order after the test. */
  readonly cleanups: (() => unknown)[] = [];

  /** A `projectId` gives the phone an empty Firestore of its own, without callables. */
  constructor(projectId?: string) {
    this.dependencies = createFakeDependencies(
      createEmulatorClients({
        host: LOOPBACK_HOST,
        persistence: inMemoryPersistence,
        appName: randomUUID(),
        projectId,
      }),
    );
    const { firebase, databaseFiles, deviceStatus } = this.dependencies;
    followConnectivity(firebase.firestore, deviceStatus);
    this.cleanups.push(databaseFiles.removeDirectory, async () => {
      await terminate(firebase.firestore);
      await deleteApp(firebase.auth.app);
    });
    devices.push(this);
  }

  get clock() {
    return this.dependencies.clock;
  }

  async signIn(user: TestUser): Promise<void> {
    await signInWithCustomToken(this.dependencies.firebase.auth, user.token);
  }

  /** Signs in and opens the user's services without the UI. Nothing syncs until the test says so. */
  async openAccount(user: TestUser): Promise<Account> {
    await this.signIn(user);
    const account = await openAccount(this.dependencies, user.uid);
    this.cleanups.push(account.close);
    return account;
  }

  setOnline(isOnline: boolean): void {
    this.dependencies.deviceStatus.setState({ isOnline });
  }

  /** Backgrounding pushes pending writes at once; foregrounding pulls. */
  setForeground(isForeground: boolean): void {
    this.dependencies.deviceStatus.setState({ isForeground });
  }
}

afterEach(async () => {
  for (const device of devices.splice(0)) {
    for (const runCleanup of device.cleanups.reverse()) await runCleanup();
  }
});
