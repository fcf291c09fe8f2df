import { disableNetwork, enableNetwork, type Firestore } from 'firebase/firestore';

import type { DeviceStatusStore } from '../device/device-status';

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
