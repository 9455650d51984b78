import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { clearFirestore } from '../../support/clearFirestore';
import { registerProjectId } from '../../support/projectRegistry';
import {
  createRecordingMailer,
  createRecordingPushSender,
} from './recordingFakes';

/** Monday 11 January 2027, 08:00 in America/Los_Angeles. */
export const START_TIME = Date.parse('2027-01-11T16:00:00Z');

export type TestDependencies = ReturnType<typeof setUpDependencies>;

/**
 * Call once at the top of a test file. The file gets an emulator project of
 * its own, in which no trigger fires. Each test starts at START_TIME with an
 * empty Firestore and new recording fakes.
 */
export function setUpDependencies() {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  registerProjectId(projectId);
  const app = initializeApp({ projectId }, projectId);
  let currentTime = START_TIME;
  const dependencies = {
    firestore: getFirestore(app),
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
