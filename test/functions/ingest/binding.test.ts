import { parsePairingUri } from '@pipit/domain/pairingUri';
import { MINUTE_MS } from '@pipit/domain/limits';
import { processDueDeadlines } from '../../../dev/backend/processDueDeadlines';
import { unpairWatch } from '../../../functions/src/deletion/unpairWatch';
import { pollDownlink } from '../../../functions/src/downlink/pollDownlink';
import { ingestReport } from '../../../functions/src/ingest/ingestReport';
import { pairWatch } from '../../../functions/src/pairing/pairWatch';
import { setUpDependencies, START_TIME } from '../support/dependencies';
import { createDevice, createUser } from '../support/fixtures';
import { buildInvocation } from '../support/invocation';
import { buildPairingRequest } from '../support/pairingRequest';
import {
  findPathsContaining,
  readDatabase,
  readDocument,
} from '../support/readDatabase';
import { buildEvent, buildFix, INSIDE } from '../support/reportItems';

const dependencies = setUpDependencies();
let device: Awaited<ReturnType<typeof createDevice>>;

beforeEach(async () => {
  device = await createDevice(dependencies);
  await createUser(dependencies, { authSubject: 'sam' });
});

function claimWatchByImei(overrides: object = {}) {
  return pairWatch(
    dependencies,
    buildInvocation('sam', buildPairingRequest(device.imei, overrides)),
  );
}

function claimWatchByQrCode() {
  return claimWatchByImei({
    pairingToken: parsePairingUri(device.pairingUri)?.pairingToken,
  });
}

function sendReport(body: object = {}) {
  return ingestReport(dependencies, device, body);
}

function sendConfirmation(confirmationCode?: string) {
  return sendReport({
    events: [buildEvent('pairing_confirmed', START_TIME, { confirmationCode })],
  });
}

describe('an unclaimed watch', () => {
  it('receives its pairing URI', async () => {
    const { config } = await sendReport();

    expect(config).toMatchObject({
      bindingState: 'unbound',
      pairingUri: device.pairingUri,
    });
  });

  it('stores nothing', async () => {
    const documentsBefore = await readDatabase(dependencies);

    await sendReport({
      fixes: [buildFix(START_TIME)],
      events: [buildEvent('sos', START_TIME)],
    });

    expect(await readDatabase(dependencies)).toEqual(documentsBefore);
  });

  it('learns of a claim during a poll', async () => {
    const { configVersion } = (await sendReport()).config;
    const poll = pollDownlink(dependencies, device, {
      timeoutS: 300,
      configVersion,
    });

    const { confirmationCode } = await claimWatchByImei();

    expect((await poll).config).toMatchObject({
      bindingState: 'pending',
      confirmationCode,
    });
  });
});

describe('a QR claim', () => {
  it('is bound by the next report, whose data is stored', async () => {
    const { watchId } = await claimWatchByQrCode();

    await sendReport({ batteryPct: 72, fixes: [buildFix(START_TIME)] });

    expect(
      await readDocument(dependencies, `watches/${watchId}`),
    ).toMatchObject({
      bindingState: 'bound',
      claimantId: null,
      claimantRelationship: null,
      pairingExpiresAt: null,
      online: true,
      batteryPct: 72,
      latestFix: INSIDE,
    });
  });

  it('makes the claimant the primary guardian', async () => {
    const { watchId } = await claimWatchByQrCode();

    await sendReport();

    expect(
      await readDocument(dependencies, `guardianships/${watchId}_sam`),
    ).toMatchObject({
      role: 'primary',
      state: 'active',
      relationship: 'Mom',
    });
  });

  it('records one watch_paired audit event', async () => {
    await claimWatchByQrCode();

    await sendReport();
    await sendReport();

    expect(
      await findPathsContaining(dependencies, 'watch_paired'),
    ).toHaveLength(1);
  });

  it('rotates the pairing token', async () => {
    const { watchId } = await claimWatchByQrCode();
    await sendReport();

    await unpairWatch(dependencies, buildInvocation('sam', { watchId }));

    const { pairingUri } = (await sendReport()).config;
    expect(pairingUri).toMatch(/^pipit:/);
    expect(pairingUri).not.toBe(device.pairingUri);
  });

  it('is not bound after 10 minutes, even if processDeadlines has not run', async () => {
    await claimWatchByQrCode();

    dependencies.advanceTime(10 * MINUTE_MS);

    expect((await sendReport()).config.bindingState).toBe('unbound');
  });

  it('is not bound once the account of its claimant is deleted', async () => {
    await claimWatchByQrCode();

    await dependencies.firestore.doc('users/sam').delete();

    expect((await sendReport()).config.bindingState).toBe('pending');
  });
});

describe('a typed claim', () => {
  it('receives no watch data before it is confirmed', async () => {
    await claimWatchByImei();
    const documentsBefore = await readDatabase(dependencies);

    await sendReport({ batteryPct: 72, fixes: [buildFix(START_TIME)] });

    expect(await readDatabase(dependencies)).toEqual(documentsBefore);
  });

  it('stays pending after a confirmation with another code', async () => {
    const { confirmationCode } = await claimWatchByImei();

    const { config } = await sendConfirmation(
      confirmationCode === '0000' ? '0001' : '0000',
    );

    expect(config.bindingState).toBe('pending');
  });

  it('is bound by a confirmation with its code', async () => {
    const { confirmationCode } = await claimWatchByImei();

    const { config } = await sendConfirmation(confirmationCode);

    expect(config.bindingState).toBe('bound');
  });

  it('expires after 10 minutes and releases the device', async () => {
    const { watchId } = await claimWatchByImei();

    dependencies.advanceTime(10 * MINUTE_MS);
    await processDueDeadlines(dependencies);

    expect(
      await readDocument(dependencies, `watches/${watchId}`),
    ).toMatchObject({
      bindingState: 'unbound',
      unboundReason: 'expired',
      claimantId: 'sam',
      confirmationCode: null,
    });
    expect(
      await readDocument(dependencies, `devices/${device.imei}`),
    ).toMatchObject({
      watchId: null,
    });
  });
});
