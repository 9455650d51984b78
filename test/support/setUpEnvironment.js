const { getEmulatorVariables } = require('../../dev/backend/emulatorVariables');
const { WORKER_ENVIRONMENT, WORKER_ENVIRONMENTS } = require('./environments');

if (!WORKER_ENVIRONMENT) {
  throw new Error(`maxWorkers must be at most ${WORKER_ENVIRONMENTS.length}`);
}
Object.assign(process.env, getEmulatorVariables(WORKER_ENVIRONMENT));
