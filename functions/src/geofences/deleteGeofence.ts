import { HttpsError } from 'firebase-functions/https';
import { z } from 'zod';
import { requireActiveGuardian } from '../family/authorization';
import { createAuthenticatedHandler } from '../runtime/callable';
import {
  clientDocumentIdSchema,
  documentIdSchema,
} from '../runtime/documentIdSchemas';
import { getWatchCollection, getWatchRef } from '../runtime/references';

/** The primary guardian deletes any geofence; a co-guardian only their own. */
export const deleteGeofence = createAuthenticatedHandler<'deleteGeofence'>(
  z.object({ watchId: documentIdSchema, geofenceId: clientDocumentIdSchema }),
  async ({ firestore }, callerId, { watchId, geofenceId }) => {
    const watchRef = getWatchRef(firestore, watchId);
    const geofenceRef = getWatchCollection(watchRef, 'geofences').doc(
      geofenceId,
    );
    await firestore.runTransaction(async transaction => {
      const { role } = await requireActiveGuardian(
        transaction,
        watchRef,
        callerId,
      );
      const geofence = (await transaction.get(geofenceRef)).data();
      if (geofence && role !== 'primary' && geofence.ownerId !== callerId) {
        throw new HttpsError(
          'permission-denied',
          `The caller is neither the primary guardian nor the owner of geofence ${geofenceId}`,
        );
      }
      transaction.delete(geofenceRef);
    });
  },
);
