import { SECOND_MS } from '@pipit/domain/limits';
import { useState } from 'react';
import { endSession } from '../../services/authService';
import { deletePushToken } from '../../services/pushService';
import { enforceTimeout } from '../../services/timeout';
import { useSession } from '../useSession';
import { useAppSelector } from '../useStore';

const TOKEN_DELETION_TIMEOUT_MS = 5 * SECOND_MS;

export function useSignOut(): {
  signOut: () => Promise<void>;
  isPending: boolean;
} {
  const session = useSession();
  const pushToken = useAppSelector(state => state.account.pushToken);
  const [isPending, setIsPending] = useState(false);

  async function signOut(): Promise<void> {
    setIsPending(true);
    if (pushToken) {
      // Signing out must work offline too. The gateway stops listening in either case.
      await enforceTimeout(
        deletePushToken(session, pushToken),
        TOKEN_DELETION_TIMEOUT_MS,
      ).catch(() => {});
    }
    await endSession(session);
  }

  return { signOut, isPending };
}
