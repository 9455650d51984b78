import { MINUTE_MS } from '@pipit/domain/limits';
import { parsePairingUri } from '@pipit/domain/pairingUri';
import { Timestamp } from 'firebase-admin/firestore';
import { unpairWatch } from '../../../functions/src/deletion/unpairWatch';
import { pairWatch } from '../../../functions/src/pairing/pairWatch';
import { setUpDependencies, START_TIME } from '../support/dependencies';
import { expectFailure } from '../support/expectFailure';
import {
  createBoundWatch,
  createDevice,
  createUser,
} from '../support/fixtures';
import { buildInvocation } from '../support/invocation';
import { buildPairingRequest } from '../support/pairingRequest';

const dependencies = setUpDependencies();

let imei: string;
let pairingToken: string;

beforeEach(async () => {
  const { pairingUri } = await createDevice(dependencies);
  ({ imei, pairingToken } = parsePairingUri(pairingUri)!);
  await createUser(dependencies, { authSubject: 'sam' });
  await createUser(dependencies, { authSubject: 'alex' });
});

function claimByImei(userId: string, overrides: object = {}) {
  return pairWatch(
    dependencies,
    buildInvocation(userId, buildPairingRequest(imei, overrides)),
  );
}

function claimByQrCode(userId: string) {
  return claimByImei(userId, { pairingToken });
}

async function readDocument(path: string) {
  return (await dependencies.firestore.doc(path).get()).data();
}

describe('a new claim', () => {
  it('is pending for 10 min', async () => {
    const { watchId } = await claimByQrCode('sam');

    expect(await readDocument(`watches/${watchId}`)).toMatchObject({
      nickname: 'Leo',
      bindingState: 'pending',
      claimantId: 'sam',
      pairingExpiresAt: Timestamp.fromMillis(START_TIME + 10 * MINUTE_MS),
    });
  });

  it('needs no confirmation code after a scan', async () => {
    expect(await claimByQrCode('sam')).not.toHaveProperty('confirmationCode');
  });

  it('gets a 4-digit confirmation code after a typed IMEI', async () => {
    const { watchId, confirmationCode } = await claimByImei('sam');

    expect(confirmationCode).toMatch(/^\d{4}$/);
    expect(await readDocument(`watches/${watchId}`)).toMatchObject({
      confirmationCode,
    });
  });

  it('stores typed input in its normalized form', async () => {
    const { watchId } = await claimByImei('sam', {
      imei: `IMEI: ${imei.slice(0, 2)}-${imei.slice(2)}`,
      nickname: ' Zoë ',
      simE164: '+1 541.555.0117',
    });

    expect(await readDocument(`watches/${watchId}`)).toMatchObject({
      imei,
      nickname: 'Zoë',
      simE164: '+15415550117',
    });
  });

  it.each([
    ['imei', '35209900176148'],
    ['nickname', ' '],
    ['birthdate', '2019-02-30'],
    ['simE164', '555'],
    ['relationship', 'a'.repeat(41)],
    ['timeZone', 'Mars/Olympus'],
    ['avatarId', 'dragon'],
  ])(
    'is refused with the name of the field when %s is %j',
    async (field, value) => {
      await expect(
        claimByImei('sam', { [field]: value }),
      ).rejects.toMatchObject({
        code: 'invalid-argument',
        message: expect.stringContaining(`${field}: `),
      });
    },
  );

  it('is refused for an unknown IMEI', async () => {
    await expectFailure(
      claimByImei('sam', { imei: '000000000000000' }),
      'watch_unknown',
    );
  });

  it('is refused for an incorrect pairing token', async () => {
    await expectFailure(
      claimByImei('sam', { pairingToken: 'old' }),
      'pairing_token_invalid',
    );
  });

  it('is refused after 10 failed attempts in an hour', async () => {
    for (let index = 0; index < 10; index++) {
      await expect(
        claimByImei('sam', { pairingToken: 'old' }),
      ).rejects.toThrow();
    }

    await expectFailure(claimByQrCode('sam'), 'rate_limited');
  });
});

describe('a claim on a bound watch', () => {
  it('is refused even with the pairing token', async () => {
    const { pairingUri } = await createBoundWatch(dependencies);

    await expectFailure(
      claimByImei('sam', parsePairingUri(pairingUri)!),
      'watch_already_bound',
    );
  });

  it('tells a guardian that the watch is already theirs', async () => {
    const watch = await createBoundWatch(dependencies, { primaryId: 'sam' });

    await expectFailure(
      claimByImei('sam', { imei: watch.imei }),
      'already_guardian',
    );
  });
});

describe('competing claims', () => {
  it('replaces a typed claim with a scanned one', async () => {
    const typedClaim = await claimByImei('alex');

    const { watchId } = await claimByQrCode('sam');

    expect(await readDocument(`devices/${imei}`)).toMatchObject({ watchId });
    expect(await readDocument(`watches/${typedClaim.watchId}`)).toMatchObject({
      bindingState: 'unbound',
      unboundReason: 'replaced',
    });
  });

  it.each([
    ['typed', 'typed', claimByImei, claimByImei],
    ['scanned', 'typed', claimByQrCode, claimByImei],
    ['scanned', 'scanned', claimByQrCode, claimByQrCode],
  ])(
    'keeps a %s claim against a %s one',
    async (_first, _second, createFirstClaim, createSecondClaim) => {
      await createFirstClaim('alex');

      await expectFailure(createSecondClaim('sam'), 'pairing_in_progress');
    },
  );

  it('expires a claim that is past its deadline', async () => {
    const { watchId } = await claimByQrCode('alex');
    dependencies.advanceTime(10 * MINUTE_MS);

    await claimByImei('sam');

    expect(await readDocument(`watches/${watchId}`)).toMatchObject({
      unboundReason: 'expired',
    });
  });

  it('deletes the caller’s own earlier claim', async () => {
    const { watchId } = await claimByImei('sam');

    await claimByImei('sam');

    expect(await readDocument(`watches/${watchId}`)).toBeUndefined();
  });
});

describe('unpairWatch by the claimant', () => {
  it('frees the device of a pending claim', async () => {
    const { watchId } = await claimByImei('sam');

    await unpairWatch(dependencies, buildInvocation('sam', { watchId }));

    expect(await readDocument(`devices/${imei}`)).toMatchObject({
      watchId: null,
    });
  });

  it('dismisses a failed claim without affecting the claim that replaced it', async () => {
    const failedClaim = await claimByImei('alex');
    const { watchId } = await claimByQrCode('sam');

    await unpairWatch(dependencies, buildInvocation('alex', failedClaim));

    expect(
      await readDocument(`watches/${failedClaim.watchId}`),
    ).toBeUndefined();
    expect(await readDocument(`devices/${imei}`)).toMatchObject({ watchId });
  });
});
