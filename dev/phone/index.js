import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import { NativeModules } from 'react-native';
import { registerApp } from '../../src/platform/native/registerApp';
import { createBackend } from '../../src/services/backend';
import { connectToEmulators, getFirebaseOptions } from '../connectToEmulators';
import { DEV_ENVIRONMENT } from '../environments';

// The emulators run on the machine whose Metro served this bundle.
const metroUrl = new URL(NativeModules.SourceCode.getConstants().scriptURL);

const backend = createBackend(
  initializeApp(getFirebaseOptions(DEV_ENVIRONMENT)),
  getReactNativePersistence(AsyncStorage),
);

registerApp(connectToEmulators(backend, DEV_ENVIRONMENT, metroUrl.hostname));
