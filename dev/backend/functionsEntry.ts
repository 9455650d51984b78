import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { createAccountFunctions } from '../../functions/src/accountFunctions';
import { createWatchFunctions } from '../../functions/src/watchFunctions';
import { getEmulatorFirestore } from './getEmulatorFirestore';
import { createLocalDependencies } from './localDependencies';

const app = initializeApp();
const dependencies = createLocalDependencies(
  getEmulatorFirestore(app),
  getAuth(app),
  Number(process.env.PIPIT_SMTP_PORT),
);

module.exports = {
  ...createAccountFunctions(() => dependencies),
  ...createWatchFunctions(() => dependencies),
};
