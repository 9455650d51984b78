import { TEST_ENVIRONMENT, type Environment } from '../../dev/environments';

/**
 * One environment per Jest worker, so that a test can clear the database and
 * process deadlines without affecting the other worker's test.
 */
export const WORKER_ENVIRONMENTS: Environment[] = [
  TEST_ENVIRONMENT,
  {
    name: 'test2',
    projectId: 'demo-pipit-test2',
    ports: {
      auth: 9201,
      firestore: 8182,
      functions: 5103,
      smtp: 2627,
      inbox: 8127,
    },
  },
];

export const WORKER_ENVIRONMENT =
  WORKER_ENVIRONMENTS[Number(process.env.JEST_WORKER_ID) - 1];

/** Returns the project of the tests that call handlers directly. No trigger fires in it. */
export function getHandlerProjectId({ projectId }: Environment) {
  return `${projectId}-handlers`;
}
