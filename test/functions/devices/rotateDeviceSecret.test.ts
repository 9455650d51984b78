import { rotateDeviceSecret } from '../../../functions/src/devices/provisionDevice';
import { setUpDependencies } from '../support/dependencies';
import { formatAuthorization } from '../support/formatAuthorization';
import { setUpWatch } from '../support/watchHarness';

const dependencies = setUpDependencies();
const watch = setUpWatch(dependencies);
const { firestore } = dependencies;

it('keeps the watch bound under its new secret', async () => {
  const device = await rotateDeviceSecret(firestore, watch.credentials.imei);

  expect(
    await watch.postReport('{}', {
      authorization: formatAuthorization(device),
    }),
  ).toMatchObject({ status: 200, body: { config: { bindingState: 'bound' } } });
});

it('invalidates the previous secret', async () => {
  await rotateDeviceSecret(firestore, watch.credentials.imei);

  expect((await watch.postReport('{}')).status).toBe(401);
});

it('refuses an IMEI that is not registered', async () => {
  await expect(
    rotateDeviceSecret(firestore, '352099001761481'),
  ).rejects.toThrow('imei 352099001761481 is not registered');
});
