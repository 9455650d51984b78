import { COMMAND_TIMEOUT_MS, OFFLINE_TIMEOUT_MS } from '@pipit/domain/limits';
import type { EpochMs } from '@pipit/domain/types/common';
import { Timestamp, type Query } from 'firebase-admin/firestore';
import { getOfflineTime, markWatchOffline } from '../alerts/markWatchOffline';
import {
  getCommandTimeoutTime,
  OPEN_COMMAND_STATES,
  timeOutCommand,
} from '../commands/commandState';
import { expireClaim } from '../devices/claim';
import { checkArrival } from '../geofences/checkArrival';
import { attemptDueDelivery } from '../notifications/attemptDelivery';
import { dispatchNotification } from '../notifications/dispatchNotifications';
import type { Dependencies } from '../runtime/dependencies';
import {
  getCollection,
  getCollectionGroup,
  getParentWatchRef,
} from '../runtime/references';
import { settleTasks } from '../runtime/settleTasks';
import { createDeadlineProcessor, RUN_DURATION_MS } from './deadlineProcessor';

function queryDueDocuments<Data>(
  query: Query<Data>,
  field: keyof Data & string,
  endTime: EpochMs,
): Query<Data> {
  return query.where(field, '<=', Timestamp.fromMillis(endTime)).orderBy(field);
}

const processCommandTimeouts = createDeadlineProcessor({
  buildQuery: (firestore, endTime) =>
    queryDueDocuments(
      getCollectionGroup(firestore, 'commands').where(
        'state',
        'in',
        OPEN_COMMAND_STATES,
      ),
      'createdAt',
      endTime - COMMAND_TIMEOUT_MS,
    ),
  getDueTime: getCommandTimeoutTime,
  applyDeadline: (_dependencies, { ref }) => timeOutCommand(ref),
});

const processClaimExpiries = createDeadlineProcessor({
  buildQuery: (firestore, endTime) =>
    queryDueDocuments(
      getCollection(firestore, 'watches'),
      'pairingExpiresAt',
      endTime,
    ),
  getDueTime: ({ pairingExpiresAt }) => pairingExpiresAt?.toMillis() ?? 0,
  applyDeadline: (dependencies, { ref }) => expireClaim(dependencies, ref),
});

const processReportTimeouts = createDeadlineProcessor({
  buildQuery: (firestore, endTime) =>
    queryDueDocuments(
      getCollection(firestore, 'watches').where('online', '==', true),
      'lastSeenAt',
      endTime - OFFLINE_TIMEOUT_MS,
    ),
  getDueTime: getOfflineTime,
  applyDeadline: (dependencies, { ref }) => markWatchOffline(dependencies, ref),
});

const processArrivalChecks = createDeadlineProcessor({
  buildQuery: (firestore, endTime) =>
    queryDueDocuments(
      getCollectionGroup(firestore, 'geofences'),
      'arrivalCheckAt',
      endTime,
    ),
  getDueTime: ({ arrivalCheckAt }) => arrivalCheckAt?.toMillis() ?? 0,
  applyDeadline: (dependencies, { ref }) => checkArrival(dependencies, ref),
});

/** SOS repeats, and notifications whose first dispatch failed. */
const processNotifications = createDeadlineProcessor({
  buildQuery: (firestore, endTime) =>
    queryDueDocuments(
      getCollectionGroup(firestore, 'notifications'),
      'dueAt',
      endTime,
    ),
  getDueTime: ({ dueAt }) => dueAt.toMillis(),
  applyDeadline: (dependencies, snapshot) =>
    dispatchNotification(
      dependencies,
      getParentWatchRef(snapshot.ref),
      snapshot.data(),
    ),
});

/** The SOS subset of processDeliveries, queried separately so that it waits behind no backlog. */
const processSosDeliveries = createDeadlineProcessor({
  buildQuery: (firestore, endTime) =>
    queryDueDocuments(
      getCollectionGroup(firestore, 'deliveries').where('kind', '==', 'sos'),
      'dueAt',
      endTime,
    ),
  getDueTime: ({ dueAt }) => dueAt.toMillis(),
  applyDeadline: attemptDueDelivery,
});

/** Fallbacks for unconfirmed pushes, and retries. */
const processDeliveries = createDeadlineProcessor({
  buildQuery: (firestore, endTime) =>
    queryDueDocuments(
      getCollectionGroup(firestore, 'deliveries'),
      'dueAt',
      endTime,
    ),
  getDueTime: ({ dueAt }) => dueAt.toMillis(),
  applyDeadline: attemptDueDelivery,
});

export const DEADLINE_PROCESSORS = [
  processCommandTimeouts,
  processClaimExpiries,
  processNotifications,
  processReportTimeouts,
  processArrivalChecks,
  processSosDeliveries,
  processDeliveries,
];

/** Applies each deadline that is due before the next scheduled run, at its due time. */
export async function processUpcomingDeadlines(
  dependencies: Dependencies,
): Promise<void> {
  const endTime = dependencies.getCurrentTime() + RUN_DURATION_MS;
  await settleTasks(
    DEADLINE_PROCESSORS.map(processDeadlineType =>
      processDeadlineType(dependencies, endTime),
    ),
    'Querying deadlines failed',
  );
}
