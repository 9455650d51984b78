import { MINUTE_MS } from '@pipit/domain/limits';
import { Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { requireActiveGuardian } from '../family/authorization';
import { createAuthenticatedHandler } from '../runtime/callable';
import {
  clientDocumentIdSchema,
  documentIdSchema,
} from '../runtime/documentIdSchemas';
import { getWatchCollection, getWatchRef } from '../runtime/references';
import { computeSha256 } from '../runtime/sha256';
import { getVoiceClipTokenCollection } from './voiceClipTokens';

const TOKEN_TTL_MS = 5 * MINUTE_MS;

/** The token is in the URL because the iOS audio player sends no custom headers. */
export const createVoiceClipUrl =
  createAuthenticatedHandler<'createVoiceClipUrl'>(
    z.object({ watchId: documentIdSchema, messageId: clientDocumentIdSchema }),
    ({ firestore, getCurrentTime }, callerId, { watchId, messageId }) =>
      firestore.runTransaction(async transaction => {
        const watchRef = getWatchRef(firestore, watchId);
        await requireActiveGuardian(transaction, watchRef, callerId);
        const message = await transaction.get(
          getWatchCollection(watchRef, 'messages').doc(messageId),
        );
        const audioUri = message.data()?.audioUri;
        if (!audioUri) {
          throw new HttpsError(
            'not-found',
            `messageId ${messageId} is not a voice message`,
          );
        }

        const token = randomUUID();
        transaction.create(
          getVoiceClipTokenCollection(firestore).doc(computeSha256(token)),
          {
            userId: callerId,
            watchId,
            audioUri,
            expiresAt: Timestamp.fromMillis(getCurrentTime() + TOKEN_TTL_MS),
          },
        );
        return { url: `getVoiceClip?token=${token}` };
      }),
  );
