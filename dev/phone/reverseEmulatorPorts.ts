import { execFileSync } from 'node:child_process';
import { DEV_ENVIRONMENT } from '../environments';

// Lets a phone on USB reach the emulators at localhost. ANDROID_SERIAL selects one of several devices.
const { auth, firestore, functions } = DEV_ENVIRONMENT.ports;
for (const port of [auth, firestore, functions]) {
  execFileSync('adb', ['reverse', `tcp:${port}`, `tcp:${port}`]);
}
