import type { EpochMs } from '@pipit/domain/types/common';
import type { User } from '@pipit/domain/types/user';
import { Timestamp } from 'firebase-admin/firestore';
import { getUserId } from './userId';

/** Returns the User document of a first sign-in. */
export function buildUser(email: string, createdAt: EpochMs): User<Timestamp> {
  return {
    authSubject: getUserId(email),
    email,
    displayName: '',
    phoneE164: null,
    notificationSettings: {
      geofences: true,
      watchStatus: true,
      messages: true,
    },
    alertsReadAt: null,
    messagesReadAt: {},
    createdAt: Timestamp.fromMillis(createdAt),
  };
}
