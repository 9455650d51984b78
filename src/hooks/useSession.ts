import type { User } from '@pipit/domain/types/user';
import { useMemo } from 'react';
import { useBackend } from '../contexts/DependenciesContext';
import type { Session } from '../services/backend';
import { useAppSelector } from './useStore';

export type SessionStage =
  'starting' | 'signedOut' | 'loadingProfile' | 'needsName' | 'ready';

/** A stored userId counts as signed in before Auth confirms it, so the offline copy shows at once. */
export function useSessionStage(): SessionStage {
  return useAppSelector(({ account, device }) => {
    if (!account.userId) {
      return device.isAuthResolved ? 'signedOut' : 'starting';
    }
    if (!account.profile) {
      return 'loadingProfile';
    }
    return account.profile.displayName === '' ? 'needsName' : 'ready';
  });
}

export function useUserId(): string {
  const userId = useAppSelector(state => state.account.userId);
  if (!userId) {
    throw new Error('useUserId requires a signed-in user');
  }
  return userId;
}

export function useSession(): Session {
  const backend = useBackend();
  const userId = useUserId();
  return useMemo(() => ({ ...backend, userId }), [backend, userId]);
}

export function useProfile(): User {
  const profile = useAppSelector(state => state.account.profile);
  if (!profile) {
    throw new Error('useProfile requires a loaded profile');
  }
  return profile;
}
