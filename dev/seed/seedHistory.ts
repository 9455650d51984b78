import { MINUTE_MS } from '@pipit/domain/limits';
import type { EpochMs } from '@pipit/domain/types/common';
import type { WatchReport } from '@pipit/domain/types/watchApi';
import { subDays } from 'date-fns/subDays';
import { acknowledgeAlert } from '../../functions/src/alerts/acknowledgeAlert';
import { ingestReport } from '../../functions/src/ingest/ingestReport';
import type { Dependencies } from '../../functions/src/runtime/dependencies';
import {
  getWatchCollection,
  type WatchRef,
} from '../../functions/src/runtime/references';
import { measureFix } from '../simulator/positioning';
import { MAX_FIXES_PER_REPORT } from '../simulator/reportQueue';
import type { PastTime, SeedChild } from './children';
import type { ClaimedWatch } from './claimWatch';
import { CO_GUARDIAN, GUARDIANS } from './guardians';
import { getTimeOnDay, type Sample } from './simulateDay';

export function resolvePastTime({ daysAgo, time }: PastTime): EpochMs {
  return getTimeOnDay(subDays(Date.now(), daysAgo), time);
}

/** Returns dependencies whose clock reads time, and which discard pushes, mail and SMS. */
export function createPastDependencies(
  dependencies: Dependencies,
  time: EpochMs,
): Dependencies {
  const discardMessage = async (): Promise<void> => {};
  return {
    ...dependencies,
    pushSender: { sendPush: discardMessage },
    mailer: { sendEmail: discardMessage, sendSms: discardMessage },
    getCurrentTime: () => time,
  };
}

/** Groups samples into few reports, since each costs a transaction. A report ends at an incident or when it is full. */
function buildReports(
  samples: Sample[],
  incidents: SeedChild['incidents'],
): { time: EpochMs; report: WatchReport }[] {
  const endTimes = [
    ...samples
      .filter(
        (_, index) => (samples.length - 1 - index) % MAX_FIXES_PER_REPORT === 0,
      )
      .map(({ time }) => time),
    ...incidents.map(resolvePastTime),
  ];
  return [...new Set(endTimes)]
    .sort((first, second) => first - second)
    .map((endTime, index, sortedEndTimes) => {
      const startTime = sortedEndTimes[index - 1] ?? 0;
      const { batteryPct, isCharging } = findSampleAt(samples, endTime);
      const fixes = samples
        .filter(({ time }) => time > startTime && time <= endTime)
        .map(({ position, steps, time }) => measureFix(position, steps, time));
      const incident = incidents.find(
        candidate => resolvePastTime(candidate) === endTime,
      );
      return {
        time: endTime,
        report: {
          batteryPct,
          isCharging,
          fixes,
          ...incident?.buildReport(endTime),
        },
      };
    });
}

function findSampleAt(samples: Sample[], time: EpochMs): Sample {
  return samples.findLast(sample => sample.time <= time) ?? samples[0];
}

/** Sets each alert's createdAt to occurredAt, marks it received, and acknowledges each SOS. */
async function backdateAlerts(
  dependencies: Dependencies,
  watchRef: WatchRef,
  samples: Sample[],
): Promise<void> {
  const batch = dependencies.firestore.batch();
  const alerts = await getWatchCollection(watchRef, 'alerts').get();
  for (const snapshot of alerts.docs) {
    const { type, occurredAt, isDelayed, batteryPct } = snapshot.data();
    const time = occurredAt.toMillis();
    batch.update(snapshot.ref, {
      createdAt: occurredAt,
      isDelayed: false,
      batteryPct: isDelayed
        ? findSampleAt(samples, time).batteryPct
        : batteryPct,
      receivedByUserIds: GUARDIANS.map(({ userId }) => userId),
    });
    if (type === 'sos') {
      await acknowledgeAlert(
        createPastDependencies(dependencies, time + MINUTE_MS),
        {
          data: { watchId: watchRef.id, alertId: snapshot.id },
          auth: {
            uid: CO_GUARDIAN.userId,
            token: { firebase: { sign_in_provider: 'custom' } },
          },
        },
      );
    }
  }
  await batch.commit();
}

/** Passes samples and incidents through ingestReport, so that the alerts match the track. */
export async function seedHistory(
  dependencies: Dependencies,
  watch: ClaimedWatch,
  samples: Sample[],
  incidents: SeedChild['incidents'],
): Promise<void> {
  for (const { time, report } of buildReports(samples, incidents)) {
    await ingestReport(
      createPastDependencies(dependencies, time),
      watch,
      report,
    );
  }
  await backdateAlerts(dependencies, watch.watchRef, samples);
  // Otherwise the unconfirmed pushes of past alerts would fall back to SMS.
  await Promise.all(
    (['notifications', 'deliveries'] as const).map(name =>
      dependencies.firestore.recursiveDelete(
        getWatchCollection(watch.watchRef, name),
      ),
    ),
  );
}
