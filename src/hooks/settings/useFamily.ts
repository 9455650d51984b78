import type { Guardianship } from '@pipit/domain/types/family';
import { useAppSelector } from '../useStore';
import { useEmergencyContacts, useGuardianships } from '../useWatch';

export interface Family {
  /** False until the first snapshots; the lists are empty until then. */
  isLoaded: boolean;
  /** The active guardians: the primary, then the others by createdAt. */
  guardians: Guardianship[];
  invitations: Guardianship[];
  emergencyPhonesE164: string[];
}

function compareGuardianships(
  first: Guardianship,
  second: Guardianship,
): number {
  if (first.role !== second.role) {
    return first.role === 'primary' ? -1 : 1;
  }
  return first.createdAt - second.createdAt;
}

export function useFamily(watchId: string): Family {
  const guardianships = [...useGuardianships(watchId)].sort(
    compareGuardianships,
  );
  const contacts = useEmergencyContacts(watchId);
  const isLoaded = useAppSelector(state => {
    const entry = state.watches.entries[watchId];
    return Boolean(entry?.guardianships && entry.emergencyContacts);
  });
  return {
    isLoaded,
    guardians: guardianships.filter(({ state }) => state === 'active'),
    invitations: guardianships.filter(({ state }) => state === 'invited'),
    emergencyPhonesE164: contacts.map(contact => contact.phoneE164),
  };
}
