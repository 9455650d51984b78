import type { EpochMs } from '@pipit/domain/types/common';
import type { Guardianship } from '@pipit/domain/types/family';
import type { User } from '@pipit/domain/types/user';
import { Timestamp } from 'firebase-admin/firestore';

type NamedGuardian = Pick<Guardianship, 'userId' | 'displayName' | 'email'>;

interface NewGuardianship extends Pick<
  Guardianship,
  'watchId' | 'watchNickname' | 'role' | 'state' | 'relationship'
> {
  user: Pick<User, 'authSubject' | 'email' | 'displayName' | 'phoneE164'>;
  inviter?: NamedGuardian;
  createdAt: EpochMs;
}

/** Returns displayName, or email while the user has not entered a name. */
export function getDisplayName({
  displayName,
  email,
}: Pick<User, 'displayName' | 'email'>): string {
  return displayName || email;
}

export function buildGuardianship({
  user,
  inviter,
  createdAt,
  ...fields
}: NewGuardianship): Guardianship<Timestamp> {
  const isActive = fields.state === 'active';
  return {
    ...fields,
    userId: user.authSubject,
    email: user.email,
    // The inviter reads the row, so an invitation must not reveal the invitee's profile.
    displayName: isActive ? user.displayName : '',
    phoneE164: isActive ? user.phoneE164 : null,
    invitedBy: inviter?.userId ?? null,
    invitedByName: inviter ? getDisplayName(inviter) : null,
    createdAt: Timestamp.fromMillis(createdAt),
  };
}
