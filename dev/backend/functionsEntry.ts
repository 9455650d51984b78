import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { createAccountFunctions } from '../../functions/src/accountFunctions';
import { createWatchFunctions } from '../../functions/src/watchFunctions';
import { createLocalDependencies } from './localDependencies';

const app = initializeApp();
const dependencies = createLocalDependencies(
  getFirestore(app),
  getAuth(app),
  Number(process.env.PIPIT_SMTP_PORT),
);

module.exports = {
  ...createAccountFunctions(() => dependencies),
  ...createWatchFunctions(() => dependencies),
};
