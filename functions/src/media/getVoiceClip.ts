import type { Media } from '@pipit/domain/types/message';
import type { HttpsFunction, Request } from 'firebase-functions/https';
import type { Dependencies } from '../runtime/dependencies';
import { getGuardianshipRef, getWatchRef } from '../runtime/references';
import { computeSha256 } from '../runtime/sha256';
import { getVoiceClipTokenCollection } from './voiceClipTokens';

type Response = Parameters<HttpsFunction>[1];
type VoiceClip = Pick<Media, 'mimeType' | 'contentBase64'>;

/** Excludes `+xml` subtypes and lists of types, which a browser could render as a document. */
const AUDIO_TYPE_PATTERN = /^audio\/[a-z\d.-]+(?=;|$)/;

/** Returns undefined if token is unknown or expired, or if its user is no longer an active guardian. */
async function findVoiceClip(
  { firestore, getCurrentTime }: Dependencies,
  token: string,
): Promise<VoiceClip | undefined> {
  const tokens = getVoiceClipTokenCollection(firestore);
  const grant = (await tokens.doc(computeSha256(token)).get()).data();
  if (!grant || grant.expiresAt.toMillis() <= getCurrentTime()) {
    return undefined;
  }
  const watchRef = getWatchRef(firestore, grant.watchId);
  const [guardianship, media] = await Promise.all([
    getGuardianshipRef(watchRef, grant.userId).get(),
    firestore.doc(`${watchRef.path}/${grant.audioUri}`).get(),
  ]);
  return guardianship.get('state') === 'active'
    ? (media.data() as VoiceClip | undefined)
    : undefined;
}

export async function getVoiceClip(
  dependencies: Dependencies,
  request: Request,
  response: Response,
): Promise<void> {
  const { token } = request.query;
  const clip =
    typeof token === 'string' && (await findVoiceClip(dependencies, token));
  if (!clip) {
    response.status(403).json({ error: 'token is invalid or expired' });
    return;
  }

  const content = Buffer.from(clip.contentBase64, 'base64');
  response.set({
    'Content-Type':
      AUDIO_TYPE_PATTERN.exec(clip.mimeType)?.[0] ?? 'application/octet-stream',
    'X-Content-Type-Options': 'nosniff',
    'Cache-Control': 'private, no-store',
    'Accept-Ranges': 'bytes',
  });

  // request.range returns -1 for an unsatisfiable range and -2 for a malformed header.
  const ranges = request.range(content.length, { combine: true });
  if (ranges === -1) {
    response
      .status(416)
      .set('Content-Range', `bytes */${content.length}`)
      .end();
  } else if (Array.isArray(ranges) && ranges.length === 1) {
    const [{ start, end }] = ranges;
    response
      .status(206)
      .set('Content-Range', `bytes ${start}-${end}/${content.length}`)
      .send(content.subarray(start, end + 1));
  } else {
    response.send(content);
  }
}
