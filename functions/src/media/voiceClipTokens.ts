import type {
  CollectionReference,
  Firestore,
  Timestamp,
} from 'firebase-admin/firestore';

/** voiceClipTokens/{SHA-256 of the token} */
interface VoiceClipToken {
  userId: string;
  watchId: string;
  /** `media/{id}`, relative to the watch document. */
  audioUri: string;
  expiresAt: Timestamp;
}

export function getVoiceClipTokenCollection(
  firestore: Firestore,
): CollectionReference<VoiceClipToken> {
  return firestore.collection(
    'voiceClipTokens',
  ) as CollectionReference<VoiceClipToken>;
}
