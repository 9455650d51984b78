import { MINUTE_MS, SECOND_MS } from '@pipit/domain/limits';
import { TOWN } from '../../../dev/town/coordinates';
import { flushPromises, startWatchOnFakeApi } from './fakeWatchApi';

it('sends no report while another is in flight', async () => {
  const { watch, sendReport } = await startWatchOnFakeApi();
  sendReport.mockReturnValueOnce(new Promise(() => {}));
  watch.setBattery(50);
  await flushPromises();

  watch.setOnWrist(false);
  await jest.advanceTimersByTimeAsync(5 * SECOND_MS);

  expect(sendReport).toHaveBeenCalledTimes(1);
});

it('resends a failed report unchanged until it is accepted', async () => {
  const { watch, sendReport, getReports } = await startWatchOnFakeApi();
  sendReport.mockRejectedValueOnce(new Error('status 503'));

  watch.pressSosKey();
  await jest.advanceTimersByTimeAsync(5 * SECOND_MS);

  const [failedReport, ...laterReports] = getReports();
  expect(laterReports).toEqual([failedReport]);
});

it('buffers fixes without signal and reports them when it returns', async () => {
  const { watch, getReports } = await startWatchOnFakeApi();
  watch.setSignal(false);
  await jest.advanceTimersByTimeAsync(15 * MINUTE_MS);

  watch.setSignal(true);
  await flushPromises();

  expect(getReports().map(({ fixes }) => fixes.length)).toEqual([3]);
});

it('sends an SOS ahead of the backlog', async () => {
  const { watch, getReports } = await startWatchOnFakeApi();
  watch.setSignal(false);
  watch.setOnWrist(false);
  watch.pressSosKey();

  watch.setSignal(true);
  await flushPromises();

  expect(getReports()).toMatchObject([
    { events: [{ type: 'sos' }] },
    { events: [{ type: 'wrist_removed' }] },
  ]);
});

it('splits a backlog into reports of at most 500 fixes', async () => {
  const { watch, getReports } = await startWatchOnFakeApi();
  watch.setSignal(false);
  Array(501).fill(TOWN.park).forEach(watch.setPosition);

  watch.setSignal(true);
  await flushPromises();

  expect(getReports().map(({ fixes }) => fixes.length)).toEqual([500, 1]);
});

it('sends a heartbeat within 5 minutes at a location interval of 30 minutes', async () => {
  const { getReports } = await startWatchOnFakeApi({ locationIntervalMin: 30 });

  await jest.advanceTimersByTimeAsync(5 * MINUTE_MS);

  expect(getReports()).toMatchObject([{ batteryPct: 72, fixes: [] }]);
});

it('reports a fix every 10 s until liveTrackingUntil', async () => {
  const { getReports } = await startWatchOnFakeApi({
    liveTrackingUntil: '2027-01-11T09:00:25Z',
  });

  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getReports().map(({ fixes }) => fixes[0].recordedAt)).toEqual([
    '2027-01-11T09:00:10.000Z',
    '2027-01-11T09:00:20.000Z',
  ]);
});

it('sends nothing after power_off', async () => {
  const { watch, getReports } = await startWatchOnFakeApi();

  watch.setPower(false);
  await jest.advanceTimersByTimeAsync(6 * MINUTE_MS);

  expect(getReports()).toMatchObject([{ events: [{ type: 'power_off' }] }]);
});

it('ends a walk with a fix at the landmark', async () => {
  const { watch, getReports } = await startWatchOnFakeApi();

  watch.walkToLandmark('park');
  await jest.advanceTimersByTimeAsync(MINUTE_MS);

  expect(getReports().at(-1).fixes).toMatchObject([TOWN.park]);
});
