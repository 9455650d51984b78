import type { Guardianship } from '@pipit/domain/types/family';
import type { Timestamp, Transaction } from 'firebase-admin/firestore';
import { queryActiveGuardianships, type WatchRef } from '../runtime/references';

/** watchRef must be bound: a bound watch has exactly one primary guardian. */
export async function readPrimaryGuardian(
  transaction: Transaction,
  watchRef: WatchRef,
): Promise<Guardianship<Timestamp>> {
  const { docs } = await transaction.get(
    queryActiveGuardianships(watchRef).where('role', '==', 'primary'),
  );
  return docs[0].data();
}
