import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { provisionDevice } from '../functions/src/devices/provisionDevice';
import { runScript } from './runScript';

runScript(async () => {
  // An IMEI is often printed in groups, which the shell splits into arguments.
  const imeiInput = process.argv.slice(2).join(' ');
  const projectId =
    process.env.GOOGLE_CLOUD_PROJECT ?? process.env.GCLOUD_PROJECT;
  if (!imeiInput || !projectId) {
    throw new Error(
      'Usage: GOOGLE_CLOUD_PROJECT=PROJECT_ID npm run provision -- IMEI',
    );
  }
  const firestore = getFirestore(initializeApp({ projectId }));
  console.log(JSON.stringify(await provisionDevice(firestore, imeiInput)));
});
