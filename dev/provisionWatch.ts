import { provisionDevice } from '../functions/src/devices/provisionDevice';
import { runScript } from '../scripts/runScript';
import { connectAdminToRunningDev } from './backend/connectAdmin';

runScript(async () => {
  const imeiInput = process.argv.slice(2).join(' ');
  if (!imeiInput) {
    throw new Error('Usage: npm run dev:provision -- IMEI');
  }
  const { firestore } = await connectAdminToRunningDev();
  console.log(JSON.stringify(await provisionDevice(firestore, imeiInput)));
});
