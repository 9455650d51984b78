import { onDocumentCreated } from 'firebase-functions/firestore';
import { onSchedule } from 'firebase-functions/scheduler';
import { acknowledgeAlert } from './alerts/acknowledgeAlert';
import { sendSosTest } from './alerts/sendSosTest';
import { applyCommand } from './commands/applyCommand';
import { processUpcomingDeadlines } from './deadlines/processDeadlines';
import { createWatchEndpointFunction } from './devices/watchEndpoint';
import {
  downlinkEndpoint,
  MAX_POLL_TIMEOUT_S,
} from './downlink/downlinkEndpoint';
import { deleteGeofence } from './geofences/deleteGeofence';
import { ingestEndpoint } from './ingest/ingestEndpoint';
import { confirmPushReceipt } from './notifications/confirmPushReceipt';
import { createCallableFunction } from './runtime/callable';
import type { DependencyProvider } from './runtime/dependencies';

/** Wires the watch API, command, alert and deadline handlers to their triggers. */
export function createWatchFunctions(
  getDependencies: DependencyProvider,
): Record<string, unknown> {
  return {
    ingestWatchReport: createWatchEndpointFunction(
      getDependencies,
      ingestEndpoint,
      {
        // An SOS must not wait for a cold start.
        minInstances: 1,
        // Requests mostly wait for Firestore, and 80 bodies of 1 MB fit in an instance's memory.
        concurrency: 80,
        // Covers transaction retries and the 10 s timeout of a stalled push or SMS.
        timeoutSeconds: 60,
      },
    ),
    pollWatchDownlink: createWatchEndpointFunction(
      getDependencies,
      downlinkEndpoint,
      {
        // Every watch holds one idle request, so concurrency determines the instance count.
        concurrency: 250,
        memory: '1GiB',
        // The margin covers the reads that follow the longest wait.
        timeoutSeconds: MAX_POLL_TIMEOUT_S + 30,
      },
    ),
    applyCommand: onDocumentCreated(
      // With retry, a transient failure loses neither a setting nor an audit event.
      { document: 'watches/{watchId}/commands/{commandId}', retry: true },
      event => applyCommand(getDependencies(), event.params),
    ),
    processDeadlines: onSchedule(
      // A run waits up to 65 s for its last deadline, and then sends its notifications.
      { schedule: '* * * * *', timeoutSeconds: 120 },
      () => processUpcomingDeadlines(getDependencies()),
    ),
    acknowledgeAlert: createCallableFunction(getDependencies, acknowledgeAlert),
    confirmPushReceipt: createCallableFunction(
      getDependencies,
      confirmPushReceipt,
    ),
    deleteGeofence: createCallableFunction(getDependencies, deleteGeofence),
    sendSosTest: createCallableFunction(getDependencies, sendSosTest),
  };
}
