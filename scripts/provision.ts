import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { parseArgs } from 'node:util';
import {
  provisionDevice,
  rotateDeviceSecret,
} from '../functions/src/devices/provisionDevice';
import { runScript } from './runScript';

runScript(async () => {
  const { values, positionals } = parseArgs({
    options: { 'rotate-secret': { type: 'boolean' } },
    allowPositionals: true,
  });
  // An IMEI is often printed in groups, which the shell splits into arguments.
  const imeiInput = positionals.join(' ');
  const projectId =
    process.env.GOOGLE_CLOUD_PROJECT ?? process.env.GCLOUD_PROJECT;
  if (!imeiInput || !projectId) {
    throw new Error(
      'Usage: GOOGLE_CLOUD_PROJECT=PROJECT_ID npm run provision -- [--rotate-secret] IMEI',
    );
  }
  const firestore = getFirestore(initializeApp({ projectId }));
  const device = values['rotate-secret']
    ? await rotateDeviceSecret(firestore, imeiInput)
    : await provisionDevice(firestore, imeiInput);
  console.log(JSON.stringify(device));
});
