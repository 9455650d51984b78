import { HOUR_MS } from '@pipit/domain/limits';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { Timestamp } from 'firebase-admin/firestore';
import { buildUser } from '../../functions/src/account/buildUser';
import { provisionDevice } from '../../functions/src/devices/provisionDevice';
import { ingestReport } from '../../functions/src/ingest/ingestReport';
import type { Dependencies } from '../../functions/src/runtime/dependencies';
import {
  getCollection,
  getWatchCollection,
  type WatchRef,
} from '../../functions/src/runtime/references';
import type { WatchCredentials } from '../simulator/watchApiClient';
import type { WatchHardware } from '../simulator/watchState';
import { TOWN, type LandmarkId } from '../town/coordinates';
import { CHILDREN, type SeedChild } from './children';
import { claimWatch } from './claimWatch';
import { GUARDIANS, type SeedGuardian } from './guardians';
import {
  createPastDependencies,
  resolvePastTime,
  seedHistory,
} from './seedHistory';
import { seedWatchSettings } from './seedWatchSettings';
import { simulateDay } from './simulateDay';

export const UNPAIRED_IMEI = '358240053333332';
const PAIRING_TIME = { daysAgo: 7, time: '18:05' };
const MESSAGES_READ_TIME = { daysAgo: 1, time: '17:22' };

export interface SeededWatch {
  name: string;
  credentials: WatchCredentials;
  hardware: Partial<WatchHardware>;
  /** Set when the child is in the middle of a walk. */
  destinationId: LandmarkId | null;
}

async function seedUser(
  { firestore }: Dependencies,
  { userId, email, displayName, phoneE164 }: SeedGuardian,
): Promise<void> {
  await getCollection(firestore, 'users')
    .doc(userId)
    .set({
      ...buildUser(email, resolvePastTime(PAIRING_TIME)),
      displayName,
      phoneE164,
      alertsReadAt: Timestamp.fromMillis(Date.now() - HOUR_MS),
    });
}

async function seedTexts(
  watchRef: WatchRef,
  texts: SeedChild['texts'],
): Promise<void> {
  const batch = watchRef.firestore.batch();
  for (const { sender, text, ...pastTime } of texts) {
    batch.set(getWatchCollection(watchRef, 'messages').doc(), {
      senderType: 'guardian',
      senderUserId: sender.userId,
      kind: 'text',
      text,
      status: 'delivered',
      createdAt: Timestamp.fromMillis(resolvePastTime(pastTime)),
    });
  }
  for (const { userId } of GUARDIANS) {
    batch.update(
      getCollection(watchRef.firestore, 'users').doc(userId),
      `messagesReadAt.${watchRef.id}`,
      Timestamp.fromMillis(resolvePastTime(MESSAGES_READ_TIME)),
    );
  }
  await batch.commit();
}

async function seedChild(
  dependencies: Dependencies,
  { profile, routine, incidents, texts }: SeedChild,
): Promise<SeededWatch> {
  const pairedAt = resolvePastTime(PAIRING_TIME);
  const samples = eachDayOfInterval({ start: pairedAt, end: Date.now() })
    .flatMap(day => simulateDay(routine, day))
    .filter(({ time }) => time >= pairedAt && time <= Date.now());

  const watch = await claimWatch(dependencies.firestore, profile, pairedAt);
  await ingestReport(createPastDependencies(dependencies, pairedAt), watch, {});
  await seedWatchSettings(watch.watchRef, profile.nickname, pairedAt);
  await seedHistory(dependencies, watch, samples, incidents);
  await seedTexts(watch.watchRef, texts);

  const { position, steps, batteryPct, isCharging, destinationId } =
    samples.at(-1)!;
  return {
    name: profile.nickname,
    credentials: watch,
    hardware: { position, steps, batteryPct, isCharging },
    destinationId,
  };
}

/** Seeds two guardians, two children with a week of history up to now, and one unpaired watch. */
export async function seedFamily(
  dependencies: Dependencies,
): Promise<SeededWatch[]> {
  await Promise.all(
    GUARDIANS.map(guardian => seedUser(dependencies, guardian)),
  );
  const pairedWatches = await Promise.all(
    CHILDREN.map(child => seedChild(dependencies, child)),
  );
  const unpairedWatch = {
    name: 'New watch',
    credentials: await provisionDevice(dependencies.firestore, UNPAIRED_IMEI),
    hardware: { position: TOWN.home, steps: 0, batteryPct: 96 },
    destinationId: null,
  };
  return [...pairedWatches, unpairedWatch];
}
