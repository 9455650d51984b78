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
import { readDocument } from '../support/readDatabase';

const dependencies = setUpDependencies();

let imei: string;
let pairingToken: string;

beforeEach(async () => {
  const { pairingUri } = await createDevice(dependencies);
  ({ imei, pairingToken } = parsePairingUri(pairingUri)!);
  await createUser(dependencies, { authSubject: 'sam' });
  await createUser(dependencies, { authSubject: 'alex' });
});

function claimWatchByImei(userId: string, overrides: object = {}) {
  return pairWatch(
    dependencies,
    buildInvocation(userId, buildPairingRequest(imei, overrides)),
  );
}

function claimWatchByQrCode(userId: string) {
  return claimWatchByImei(userId, { pairingToken });
}

describe('a new claim', () => {
  it('is pending for 10 min', async () => {
    const { watchId } = await claimWatchByQrCode('sam');

    expect(
      await readDocument(dependencies, `watches/${watchId}`),
    ).toMatchObject({
      nickname: 'Leo',
      bindingState: 'pending',
      claimantId: 'sam',
      pairingExpiresAt: Timestamp.fromMillis(START_TIME + 10 * MINUTE_MS),
    });
  });

  it('needs no confirmation code after a scan', async () => {
    expect(await claimWatchByQrCode('sam')).not.toHaveProperty(
      'confirmationCode',
    );
  });

  it('gets a 4-digit confirmation code after a typed IMEI', async () => {
    const { watchId, confirmationCode } = await claimWatchByImei('sam');

    expect(confirmationCode).toMatch(/^\d{4}$/);
    expect(
      await readDocument(dependencies, `watches/${watchId}`),
    ).toMatchObject({
      confirmationCode,
    });
  });

  it('stores typed input in its normalized form', async () => {
    const { watchId } = await claimWatchByImei('sam', {
      imei: `IMEI: ${imei.slice(0, 2)}-${imei.slice(2)}`,
      nickname: ' Zoë 🦊 ',
      simE164: '+1 541.555.0117',
    });

    expect(
      await readDocument(dependencies, `watches/${watchId}`),
    ).toMatchObject({
      imei,
      nickname: 'Zoë 🦊',
      simE164: '+15415550117',
    });
  });

  it.each([
    ['imei', '35209900176148'],
    ['nickname', ' '],
    ['nickname', 'Mia \ud83e'],
    ['birthdate', '2019-02-30'],
    ['simE164', '555'],
    ['relationship', 'a'.repeat(41)],
    ['timeZone', 'Mars/Olympus'],
    ['avatarId', 'dragon'],
  ])(
    'is refused with the name of the field when %s is %j',
    async (field, value) => {
      await expect(
        claimWatchByImei('sam', { [field]: value }),
      ).rejects.toMatchObject({
        code: 'invalid-argument',
        message: expect.stringContaining(`${field}: `),
      });
    },
  );

  it('is refused for an unknown IMEI', async () => {
    await expectFailure(
      claimWatchByImei('sam', { imei: '000000000000000' }),
      'watch_unknown',
    );
  });

  it('is refused for an incorrect pairing token', async () => {
    await expectFailure(
      claimWatchByImei('sam', { pairingToken: 'old' }),
      'pairing_token_invalid',
    );
  });

  it('is refused after 10 failed attempts in an hour', async () => {
    for (let index = 0; index < 10; index++) {
      await expect(
        claimWatchByImei('sam', { pairingToken: 'old' }),
      ).rejects.toThrow();
    }

    await expectFailure(claimWatchByQrCode('sam'), 'rate_limited');
  });
});

describe('a claim on a bound watch', () => {
  it('is refused even with the pairing token', async () => {
    const { pairingUri } = await createBoundWatch(dependencies);

    await expectFailure(
      claimWatchByImei('sam', parsePairingUri(pairingUri)!),
      'watch_already_bound',
    );
  });

  it('tells a guardian that the watch is already theirs', async () => {
    const watch = await createBoundWatch(dependencies, { primaryId: 'sam' });

    await expectFailure(
      claimWatchByImei('sam', { imei: watch.imei }),
      'already_guardian',
    );
  });
});

describe('competing claims', () => {
  it('replaces a typed claim with a scanned one', async () => {
    const typedClaim = await claimWatchByImei('alex');

    const { watchId } = await claimWatchByQrCode('sam');

    expect(await readDocument(dependencies, `devices/${imei}`)).toMatchObject({
      watchId,
    });
    expect(
      await readDocument(dependencies, `watches/${typedClaim.watchId}`),
    ).toMatchObject({
      bindingState: 'unbound',
      unboundReason: 'replaced',
    });
  });

  it.each([
    ['typed', 'typed', claimWatchByImei, claimWatchByImei],
    ['scanned', 'typed', claimWatchByQrCode, claimWatchByImei],
    ['scanned', 'scanned', claimWatchByQrCode, claimWatchByQrCode],
  ])(
    'keeps a %s claim against a %s one',
    async (_first, _second, createFirstClaim, createSecondClaim) => {
      await createFirstClaim('alex');

      await expectFailure(createSecondClaim('sam'), 'pairing_in_progress');
    },
  );

  it('expires a claim that is past its deadline', async () => {
    const { watchId } = await claimWatchByQrCode('alex');
    dependencies.advanceTime(10 * MINUTE_MS);

    await claimWatchByImei('sam');

    expect(
      await readDocument(dependencies, `watches/${watchId}`),
    ).toMatchObject({
      unboundReason: 'expired',
    });
  });

  it('deletes the caller’s own earlier claim', async () => {
    const { watchId } = await claimWatchByImei('sam');

    await claimWatchByImei('sam');

    expect(
      await readDocument(dependencies, `watches/${watchId}`),
    ).toBeUndefined();
  });
});

describe('unpairWatch by the claimant', () => {
  it('frees the device of a pending claim', async () => {
    const { watchId } = await claimWatchByImei('sam');

    await unpairWatch(dependencies, buildInvocation('sam', { watchId }));

    expect(await readDocument(dependencies, `devices/${imei}`)).toMatchObject({
      watchId: null,
    });
  });

  it('dismisses a failed claim without affecting the claim that replaced it', async () => {
    const failedClaim = await claimWatchByImei('alex');
    const { watchId } = await claimWatchByQrCode('sam');

    await unpairWatch(dependencies, buildInvocation('alex', failedClaim));

    expect(
      await readDocument(dependencies, `watches/${failedClaim.watchId}`),
    ).toBeUndefined();
    expect(await readDocument(dependencies, `devices/${imei}`)).toMatchObject({
      watchId,
    });
  });
});
