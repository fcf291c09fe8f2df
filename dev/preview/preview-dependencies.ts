import { browserLocalPersistence } from 'firebase/auth';

import type { AppDependencies } from '@/services/dependencies';
import { createDeviceDependencies } from '@/services/device/device-dependencies';

import { createEmulatorClients } from '../emulator-clients';
import { createFakeVideoProvider } from '../fake-video-provider';
import { createMemoryAudioFiles } from '../memory-audio-files';
import { createClipboardShareSheet } from './clipboard-share-sheet';
import { PREVIEW_DATE_TIME_PICKER } from './preview-date-time-picker';
import { createPreviewNotifications } from './preview-notifications';
import { createPreviewVoiceRecorder } from './preview-voice-recorder';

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

  return {
    ...dependencies,
    notifications: createPreviewNotifications(),
    dateTimePicker: PREVIEW_DATE_TIME_PICKER,
    videoProvider: createFakeVideoProvider({ isLoopback: true }),
    audioFiles: createMemoryAudioFiles((content) => URL.createObjectURL(content)),
    shareSheet: createClipboardShareSheet(),
    voiceRecorder: createPreviewVoiceRecorder(),
  };
}
