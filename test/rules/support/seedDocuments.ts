import {
  buildCommand,
  buildGeofence,
  buildPhoto,
  buildTextMessage,
  buildVoiceClip,
} from './clientDocuments';

export const PAST_TIME = new Date('2026-01-01T00:00:00Z');

const USER = {
  displayName: '',
  email: 'sam@example.com',
  phoneE164: null,
  notificationSettings: { geofences: true, watchStatus: true, messages: true },
  alertsReadAt: null,
  messagesReadAt: { leo: PAST_TIME },
};

const WATCH = {
  nickname: 'Mia',
  birthdate: null,
  simE164: '+15415550142',
  photoUri: null,
  avatarId: 'fox',
  timeZone: 'America/Los_Angeles',
  bindingState: 'bound',
  claimantId: null,
};

function buildGuardianship(userId: string, role: string, state: string) {
  return { watchId: 'mia', userId, role, state };
}

/** Documents by path, with the fields that the rules read. `unrelated` is the primary of another watch. */
export const SEED_DOCUMENTS: Record<string, object> = {
  'users/primary': { ...USER, phoneE164: '+15415550117' },
  'users/co': USER,
  'users/co/pushTokens/1': { updatedAt: PAST_TIME },
  'users/co/pushMessages/1': { watchId: 'mia' },

  'guardianships/mia_primary': buildGuardianship(
    'primary',
    'primary',
    'active',
  ),
  'guardianships/mia_co': buildGuardianship('co', 'co', 'active'),
  'guardianships/mia_invited': buildGuardianship('invited', 'co', 'invited'),
  'guardianships/mia_removed': buildGuardianship('removed', 'co', 'removed'),
  'guardianships/leo_unrelated': {
    ...buildGuardianship('unrelated', 'primary', 'active'),
    watchId: 'leo',
  },
  'accessRequests/mia_unrelated': { watchId: 'mia', requesterId: 'unrelated' },

  'watches/claim': {
    ...WATCH,
    bindingState: 'pending',
    claimantId: 'claimant',
  },
  'watches/claim/commands/1': buildCommand('claimant'),
  'watches/mia': WATCH,
  'watches/mia/fixBuckets/1': { fixes: {} },
  'watches/mia/alerts/1': { type: 'sos' },
  'watches/mia/sosTests/1': { requestedBy: 'co' },
  'watches/mia/emergencyContacts/1': { phoneE164: '+15415550163' },
  'watches/mia/auditEvents/1': { actorId: 'co' },
  'watches/mia/geofences/byCo': buildGeofence('co'),
  'watches/mia/messages/byCo': buildTextMessage('co'),
  'watches/mia/commands/byCo': buildCommand('co'),
  'watches/mia/media/voiceByCo': buildVoiceClip('co'),
  'watches/mia/media/photo': buildPhoto('primary'),
  'watches/mia/notifications/1': { dueAt: PAST_TIME },
  'watches/mia/deliveries/1': { dueAt: PAST_TIME },

  'devices/1': { watchId: 'mia' },
  'verificationCodes/1': { attemptCount: 0 },
  'rateLimits/1': { requestTimes: [] },
  'transactionReceipts/1': {},
  'voiceClipTokens/1': { userId: 'co' },
  'pendingTasks/1': { userId: 'co' },
};
