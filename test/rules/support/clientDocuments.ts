import { serverTimestamp } from 'firebase/firestore';

// Each builder returns a document that the rules let the given guardian create.

export function buildGeofence(ownerId: string) {
  return {
    ownerId,
    name: 'School',
    centerLat: 44.05,
    centerLng: -123.09,
    radiusM: 200,
    trigger: 'both',
    enabled: true,
    insideState: 'unknown',
    updatedAt: serverTimestamp(),
  };
}

export function buildTextMessage(senderUserId: string) {
  return {
    senderType: 'guardian',
    senderUserId,
    kind: 'text',
    text: 'On my way',
    status: 'sent',
    createdAt: serverTimestamp(),
  };
}

export function buildVoiceClip(ownerId: string) {
  return {
    ownerId,
    kind: 'voice',
    mimeType: 'audio/mp4',
    contentBase64: 'AAEC',
    createdAt: serverTimestamp(),
  };
}

export function buildPhoto(ownerId: string) {
  return { ...buildVoiceClip(ownerId), kind: 'photo', mimeType: 'image/jpeg' };
}

export function buildCommand(ownerId: string) {
  return {
    ownerId,
    type: 'locate',
    payload: {},
    state: 'queued',
    createdAt: serverTimestamp(),
  };
}
