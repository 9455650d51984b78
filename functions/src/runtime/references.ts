import type { Alert, SosTest } from '@pipit/domain/types/alert';
import type { Command } from '@pipit/domain/types/command';
import type {
  AccessRequest,
  AuditEvent,
  Guardianship,
} from '@pipit/domain/types/family';
import type { FixBucket } from '@pipit/domain/types/fix';
import type { Geofence } from '@pipit/domain/types/geofence';
import type { Media, Message } from '@pipit/domain/types/message';
import type { PushMessage, User } from '@pipit/domain/types/user';
import type { EmergencyContact } from '@pipit/domain/types/watch';
import type {
  CollectionGroup,
  CollectionReference,
  DocumentReference,
  Firestore,
  Query,
  Timestamp,
} from 'firebase-admin/firestore';
import type { Delivery, Notification, StoredWatch } from './serverDocuments';

/** devices/{imei} */
export interface Device {
  secretHash: string;
  pairingToken: string;
  /** The pending or bound watch document. */
  watchId: string | null;
}

interface RootCollections {
  users: User<Timestamp>;
  devices: Device;
  watches: StoredWatch;
  guardianships: Guardianship<Timestamp>;
  accessRequests: AccessRequest<Timestamp>;
}

interface WatchCollections {
  fixBuckets: FixBucket<Timestamp>;
  geofences: Geofence<Timestamp>;
  messages: Message<Timestamp>;
  media: Media<Timestamp>;
  commands: Command<Timestamp>;
  alerts: Alert<Timestamp>;
  sosTests: SosTest<Timestamp>;
  emergencyContacts: EmergencyContact;
  auditEvents: AuditEvent<Timestamp>;
  notifications: Notification;
  deliveries: Delivery;
}

export type WatchRef = DocumentReference<RootCollections['watches']>;

export function getCollection<Name extends keyof RootCollections>(
  firestore: Firestore,
  name: Name,
): CollectionReference<RootCollections[Name]> {
  return firestore.collection(name) as CollectionReference<
    RootCollections[Name]
  >;
}

export function getWatchRef(firestore: Firestore, watchId: string): WatchRef {
  return getCollection(firestore, 'watches').doc(watchId);
}

export function getWatchCollection<Name extends keyof WatchCollections>(
  watchRef: WatchRef,
  name: Name,
): CollectionReference<WatchCollections[Name]> {
  return watchRef.collection(name) as CollectionReference<
    WatchCollections[Name]
  >;
}

/** Queries one subcollection across all watches. */
export function getCollectionGroup<Name extends keyof WatchCollections>(
  firestore: Firestore,
  name: Name,
): Query<WatchCollections[Name]> {
  return firestore.collectionGroup(name) as CollectionGroup<
    WatchCollections[Name]
  >;
}

/** Returns the watch of a document at watches/{watchId}/{collection}/{id}. */
export function getParentWatchRef({
  firestore,
  path,
}: DocumentReference): WatchRef {
  const [, watchId] = path.split('/');
  return getWatchRef(firestore, watchId);
}

export function getGuardianshipRef(
  watchRef: WatchRef,
  userId: string,
): DocumentReference<Guardianship<Timestamp>> {
  return getCollection(watchRef.firestore, 'guardianships').doc(
    `${watchRef.id}_${userId}`,
  );
}

export function queryActiveGuardianships(
  watchRef: WatchRef,
): Query<Guardianship<Timestamp>> {
  return getCollection(watchRef.firestore, 'guardianships')
    .where('watchId', '==', watchRef.id)
    .where('state', '==', 'active');
}

export function queryOpenSosAlerts(
  watchRef: WatchRef,
): Query<Alert<Timestamp>> {
  return getWatchCollection(watchRef, 'alerts')
    .where('type', '==', 'sos')
    .where('acknowledgedBy', '==', null);
}

export function getPushMessageCollection(
  firestore: Firestore,
  userId: string,
): CollectionReference<PushMessage<Timestamp>> {
  return firestore.collection(
    `users/${userId}/pushMessages`,
  ) as CollectionReference<PushMessage<Timestamp>>;
}
