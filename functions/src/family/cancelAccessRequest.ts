import { z } from 'zod';
import { createAuthenticatedHandler } from '../runtime/callable';
import { documentIdSchema } from '../runtime/documentIdSchemas';
import { createFailure } from '../runtime/failure';
import { getCollection } from '../runtime/references';

export const cancelAccessRequest =
  createAuthenticatedHandler<'cancelAccessRequest'>(
    z.object({ requestId: documentIdSchema }),
    async ({ firestore }, callerId, { requestId }) => {
      const request = await getCollection(firestore, 'accessRequests')
        .doc(requestId)
        .get();
      if (request.get('requesterId') !== callerId) {
        throw createFailure(
          'access_request_not_found',
          `The caller has no access request ${requestId}`,
        );
      }
      await request.ref.delete();
    },
  );
