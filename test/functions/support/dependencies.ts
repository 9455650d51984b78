import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';

import { getEmulatorFirestore } from '../../../dev/backend/getEmulatorFirestore';
import { clearFirestore } from '../../support/clearFirestore';
import {
  getHandlerProjectId,
  WORKER_ENVIRONMENT,
} from '../../support/environments';
import {
  createRecordingMailer,
  createRecordingPushSender,
} from './recordingFakes';

/** Monday 11 January 2027, 08:00 in America/Los_Angeles. */
export const START_TIME = Date.parse('2027-01-11T16:00:00Z');

export type TestDependencies = ReturnType<typeof setUpDependencies>;

/**
 * Call once at the top of a test file. Each test starts at START_TIME with an
 * empty Firestore and new recording fakes.
 */
export function setUpDependencies() {
  const projectId = getHandlerProjectId(WORKER_ENVIRONMENT);
  const app = initializeApp({ projectId }, projectId);
  let currentTime = START_TIME;
  const dependencies = {
    firestore: getEmulatorFirestore(app),
    auth: getAuth(app),
    pushSender: createRecordingPushSender(),
    mailer: createRecordingMailer(),
    getCurrentTime: () => currentTime,
    setCurrentTime(time: number) {
      currentTime = time;
    },
    advanceTime(durationMs: number) {
      currentTime += durationMs;
    },
  };

  beforeEach(async () => {
    currentTime = START_TIME;
    dependencies.pushSender = createRecordingPushSender();
    dependencies.mailer = createRecordingMailer();
    await clearFirestore(projectId);
  });
  afterAll(async () => {
    await dependencies.firestore.terminate();
    await deleteApp(app);
  });
  return dependencies;
}
