import {
  ALERT_PAGE_SIZE,
  appendAlertPage,
  compareAlerts,
  joinAlertFeed,
  mergeAlertFeeds,
  type WatchAlert,
} from '@pipit/domain/alertFeed';
import fc from 'fast-check';
import { buildAlert } from '../support/buildAlert';

function buildAlerts(watchId: string, times: number[]) {
  return times
    .map((occurredAt, index) => ({
      ...buildAlert({ occurredAt }),
      watchId,
      id: `${watchId}-${index}`,
    }))
    .sort(compareAlerts);
}

function listIds(alerts: WatchAlert[]) {
  return alerts.map(({ id }) => id);
}

/** Pages through the histories and returns the merged ids after each page. A watchId is an index of histories. */
function listMergeResults(histories: WatchAlert[][]) {
  const feeds = histories.map(history =>
    joinAlertFeed(history.slice(0, ALERT_PAGE_SIZE)),
  );
  let merged = mergeAlertFeeds(feeds);
  const results = [listIds(merged.alerts)];
  while (merged.cursor) {
    const index = Number(merged.cursor.watchId);
    const { alerts } = feeds[index];
    feeds[index] = appendAlertPage(
      alerts,
      histories[index].slice(alerts.length, alerts.length + ALERT_PAGE_SIZE),
    );
    merged = mergeAlertFeeds(feeds);
    results.push(listIds(merged.alerts));
  }
  return results;
}

describe('mergeAlertFeeds', () => {
  it('withholds alerts that are older than the cursor of another watch', () => {
    const { alerts, cursor } = mergeAlertFeeds([
      { alerts: buildAlerts('mia', [90, 70]), hasMore: true },
      { alerts: buildAlerts('leo', [80, 10]), hasMore: false },
    ]);

    expect(alerts.map(({ occurredAt }) => occurredAt)).toEqual([90, 80, 70]);
    expect(cursor).toMatchObject({ watchId: 'mia', occurredAt: 70 });
  });

  it('yields a prefix of the whole history after every page, also with equal times', () => {
    const times = fc.array(fc.nat(60), { maxLength: 70, size: 'max' });
    fc.assert(
      fc.property(fc.array(times, { maxLength: 4 }), timesByWatch => {
        const histories = timesByWatch.map((watchTimes, index) =>
          buildAlerts(String(index), watchTimes),
        );
        const expectedIds = listIds(histories.flat().sort(compareAlerts));

        const results = listMergeResults(histories);

        results.forEach(ids =>
          expect(ids).toEqual(expectedIds.slice(0, ids.length)),
        );
        expect(results.at(-1)).toEqual(expectedIds);
      }),
      { seed: 1 },
    );
  });
});

describe('joinAlertFeed', () => {
  const history = buildAlerts('mia', [...Array(100).keys()]);
  const pagedFeed = { alerts: history.slice(30, 70), hasMore: true };

  it('keeps the alerts that newer ones displaced from the first page', () => {
    expect(joinAlertFeed(history.slice(27, 47), pagedFeed).alerts).toEqual(
      history.slice(27, 70),
    );
  });

  it('discards the older pages when more than a page of alerts has arrived', () => {
    expect(joinAlertFeed(history.slice(5, 25), pagedFeed)).toEqual({
      alerts: history.slice(5, 25),
      hasMore: true,
    });
  });

  it('ends at a first page that is not full', () => {
    expect(joinAlertFeed(history.slice(30, 35), pagedFeed)).toEqual({
      alerts: history.slice(30, 35),
      hasMore: false,
    });
  });
});
