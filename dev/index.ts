import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';

import { registerApp } from '@/app/register-app';
import type { AppDependencies } from '@/services/dependencies';
import { createDeviceDependencies } from '@/services/device/device-dependencies';

import { createEmulatorClients } from './emulator-clients';
import { LOOPBACK_HOST } from './emulator-config';
import { createFakeVideoProvider } from './fake-video-provider';
import { createDevBilling } from './payment-sheet';
import { createPreviewDependencies } from './preview/preview-dependencies';

function createPhoneDependencies(): AppDependencies {
  // The emulators run on the computer that serves the bundle.
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? LOOPBACK_HOST;
  const persistence = getReactNativePersistence(AsyncStorage);
  return {
    ...createDeviceDependencies(createEmulatorClients({ host, persistence })),
    videoProvider: createFakeVideoProvider({ isLoopback: false }),
  };
}

const dependencies =
  Platform.OS === 'web' ? createPreviewDependencies() : createPhoneDependencies();
const { billing, paymentSheet } = createDevBilling();

registerApp({ ...dependencies, billing }, paymentSheet);
