import { provisionDevice } from '../../../functions/src/devices/provisionDevice';
import { setUpDependencies } from '../support/dependencies';
import { findPathsContaining } from '../support/readDatabase';

const dependencies = setUpDependencies();
const { firestore } = dependencies;

it('returns a 32-byte secret and the pairing URI for the normalized IMEI', async () => {
  expect(await provisionDevice(firestore, '35 209900 176148 1')).toEqual({
    imei: '352099001761481',
    deviceSecret: expect.stringMatching(/^[\da-f]{64}$/),
    pairingUri: expect.stringMatching(
      /^pipit:\/\/pair\?imei=352099001761481&token=[\w-]{22}$/,
    ),
  });
});

it('does not store the secret', async () => {
  const { deviceSecret } = await provisionDevice(firestore, '352099001761481');

  expect(await findPathsContaining(dependencies, deviceSecret)).toEqual([]);
});

it('refuses an IMEI that is already registered', async () => {
  await provisionDevice(firestore, '352099001761481');

  await expect(provisionDevice(firestore, '352099001761481')).rejects.toThrow(
    'imei 352099001761481 is already registered',
  );
});

it('refuses an IMEI of 14 digits', async () => {
  await expect(provisionDevice(firestore, '35209900176148')).rejects.toThrow(
    'imei must be 15 digits, received "35209900176148"',
  );
});
