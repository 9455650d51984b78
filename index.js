import 'react-native-get-random-values';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';
import firebaseConfig from './firebase.app.json';
import { registerApp } from './src/platform/native/registerApp';
import { validateFirebaseConfig } from './src/platform/native/validateFirebaseConfig';
import { createBackend } from './src/services/backend';

validateFirebaseConfig(firebaseConfig);

registerApp(
  createBackend(
    initializeApp(firebaseConfig),
    getReactNativePersistence(AsyncStorage),
  ),
);
