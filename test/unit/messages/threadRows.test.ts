import {
  buildThreadRows,
  mergeLatestPage,
} from '../../../src/hooks/messages/threadRows';
import { buildMessage } from './buildMessage';

function buildPage(ids: string) {
  return [...ids].map(id => buildMessage(id));
}

function getSeparatorFlags(localTimes: string[]) {
  const messages = localTimes.map(time =>
    buildMessage(time, { createdAt: Date.parse(time) }),
  );
  return buildThreadRows(messages).map(row => row.hasDaySeparator);
}

it.each([
  ['keeps a message that has left the latest page', 'dcba', 'edc', 'edcba'],
  [
    'drops a message that was deleted from the latest page',
    'dcba',
    'db',
    'dba',
  ],
  [
    'drops the loaded messages when the pages do not overlap',
    'cba',
    'gfe',
    'gfe',
  ],
  ['is empty when the latest page is', 'cba', '', ''],
])('mergeLatestPage %s', (_description, loadedIds, latestIds, expectedIds) => {
  expect(mergeLatestPage(buildPage(loadedIds), buildPage(latestIds))).toEqual(
    buildPage(expectedIds),
  );
});

it('adds a separator to the oldest message of each day', () => {
  expect(
    getSeparatorFlags([
      '2027-01-08T09:00',
      '2027-01-08T00:00',
      '2027-01-07T23:59',
    ]),
  ).toEqual([false, true, true]);
});

it('adds no separator to an unsent message from an earlier day', () => {
  expect(getSeparatorFlags(['2027-01-07T18:00', '2027-01-08T09:00'])).toEqual([
    false,
    true,
  ]);
});
