import { disableNetwork, doc, enableNetwork, type Firestore, onSnapshot } from 'firebase/firestore';
import { doc as liteDoc, getDoc } from 'firebase/firestore/lite';

import type { DeviceStatusStore } from '../device/device-status';
import type { Unsubscribe } from './listeners';
import { requestServer, type ServerAccess } from './requests';

const PROBE_INTERVAL_MS = 3000;

/**
 * Tells Firestore when the phone goes offline and online. On React Native the SDK cannot see this
 * itself, and after an outage would refuse requests until its backoff of up to 90 seconds ends.
 */
export function followConnectivity(firestore: Firestore, deviceStatus: DeviceStatusStore): void {
  deviceStatus.subscribe(({ isOnline }, previous) => {
    if (isOnline === previous.isOnline) return;
    void (isOnline ? enableNetwork(firestore) : disableNetwork(firestore));
  });
}

function canReadDocument(access: ServerAccess, path: string): Promise<boolean> {
  return requestServer(access, () => getDoc(liteDoc(access.firebase.firestoreLite, path))).then(
    () => true,
    () => false,
  );
}

/**
 * Ends the same backoff after an outage that the phone does not report, as on Wi-Fi without
 * internet. While listeners have no connection, it probes the server over plain HTTP.
 */
export function reconnectAfterOutages(access: ServerAccess & { uid: string }): Unsubscribe {
  const { deviceStatus, firebase, uid } = access;
  const profilePath = `users/${uid}`;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  function stopProbing(): void {
    clearTimeout(probeTimer);
    probeTimer = undefined;
  }

  function scheduleProbe(): void {
    const timer = setTimeout(async () => {
      const isServerBack =
        deviceStatus.getState().isForeground && (await canReadDocument(access, profilePath));
      if (probeTimer !== timer) return;
      if (!isServerBack || !deviceStatus.getState().isOnline) return scheduleProbe();
      // Only once an outage: a slow connection that is restarted at each probe would never open.
      void disableNetwork(firebase.firestore);
      void enableNetwork(firebase.firestore);
    }, PROBE_INTERVAL_MS);
    probeTimer = timer;
  }

  // The SDK shares this listener with the profile's, which also reports its errors.
  const unsubscribe = onSnapshot(
    doc(firebase.firestore, profilePath),
    { includeMetadataChanges: true },
    {
      next: ({ metadata }) => {
        if (!metadata.fromCache) stopProbing();
        else if (probeTimer === undefined) scheduleProbe();
      },
      error: stopProbing,
    },
  );
  return () => {
    stopProbing();
    unsubscribe();
  };
}
