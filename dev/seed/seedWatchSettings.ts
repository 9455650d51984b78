import { MINUTE_MS } from '@pipit/domain/limits';
import type { EpochMs } from '@pipit/domain/types/common';
import { Timestamp } from 'firebase-admin/firestore';
import { recordAuditEvent } from '../../functions/src/family/auditLog';
import { buildGuardianship } from '../../functions/src/family/guardianship';
import {
  getGuardianshipRef,
  getWatchCollection,
  type WatchRef,
} from '../../functions/src/runtime/references';
import { TOWN } from '../town/coordinates';
import { CO_GUARDIAN, PRIMARY_GUARDIAN } from './guardians';

const EMERGENCY_CONTACT = { phoneE164: '+15415550186', order: 1 };
const GEOFENCES = [
  { name: 'Home', iconId: 'home', radiusM: 150, trigger: 'both' },
  { name: 'School', iconId: 'school', radiusM: 200, trigger: 'both' },
  { name: 'Park', iconId: 'park', radiusM: 150, trigger: 'leave' },
] as const;
const AUDIT_EVENTS = [
  { delayMin: 6, type: 'contacts_changed', actor: PRIMARY_GUARDIAN },
  { delayMin: 25, type: 'guardian_joined', actor: CO_GUARDIAN },
  { delayMin: 4190, type: 'listen_requested', actor: PRIMARY_GUARDIAN },
] as const;

/** Writes the co-guardian, the emergency contact, the geofences and the audit events that follow pairedAt. */
export function seedWatchSettings(
  watchRef: WatchRef,
  watchNickname: string,
  pairedAt: EpochMs,
): Promise<void> {
  return watchRef.firestore.runTransaction(async transaction => {
    transaction.set(
      getGuardianshipRef(watchRef, CO_GUARDIAN.userId),
      buildGuardianship({
        watchId: watchRef.id,
        watchNickname,
        user: { ...CO_GUARDIAN, authSubject: CO_GUARDIAN.userId },
        inviter: PRIMARY_GUARDIAN,
        role: 'co',
        state: 'active',
        relationship: CO_GUARDIAN.relationship,
        createdAt: pairedAt,
      }),
    );
    transaction.set(
      getWatchCollection(watchRef, 'emergencyContacts').doc(
        String(EMERGENCY_CONTACT.order),
      ),
      EMERGENCY_CONTACT,
    );
    for (const geofence of GEOFENCES) {
      transaction.set(getWatchCollection(watchRef, 'geofences').doc(), {
        ...geofence,
        centerLat: TOWN[geofence.iconId].lat,
        centerLng: TOWN[geofence.iconId].lng,
        enabled: true,
        ownerId: PRIMARY_GUARDIAN.userId,
        insideState: 'unknown',
        updatedAt: Timestamp.fromMillis(pairedAt),
      });
    }
    for (const { delayMin, ...event } of AUDIT_EVENTS) {
      const createdAt = pairedAt + delayMin * MINUTE_MS;
      recordAuditEvent(transaction, watchRef, { ...event, createdAt });
    }
  });
}
