import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';

import { registerApp } from '@/app/register-app';
import { createDeviceDependencies } from '@/services/device/device-dependencies';
import { createFirebaseClients } from '@/services/firebase/clients';
import { readFirebaseOptions } from '@/services/firebase/options';

const firebase = createFirebaseClients(
  readFirebaseOptions(),
  getReactNativePersistence(AsyncStorage),
);

registerApp(createDeviceDependencies(firebase));
