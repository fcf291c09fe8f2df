import { browserLocalPersistence } from 'firebase/auth';

import type { AppDependencies } from '@/services/dependencies';
import { createDeviceDependencies } from '@/services/device/device-dependencies';

import { createEmulatorClients } from '../emulator-clients';

/** The phone's dependencies, with stand-ins for what a browser lacks. */
export function createPreviewDependencies(): AppDependencies {
  const firebase = createEmulatorClients({
    host: location.hostname,
    persistence: browserLocalPersistence,
  });
  const dependencies = createDeviceDependencies(firebase);

  // NetInfo follows `navigator.connection` in Chromium, which does not report going offline.
  addEventListener('online', () => dependencies.deviceStatus.setState({ isOnline: true }));
  addEventListener('offline', () => dependencies.deviceStatus.setState({ isOnline: false }));

  return dependencies;
}
