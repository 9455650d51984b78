import { shallowEqual } from 'react-redux';
import { endSession } from '../../services/authService';
import { deleteAccount } from '../../services/userService';
import { useAction, type Action } from '../useAction';
import { useSession } from '../useSession';
import { useAppSelector } from '../useStore';

interface AccountDeletion {
  /** The nicknames of the watches that the user is the primary guardian of. */
  unpairedNicknames: string[];
  deletion: Action;
}

export function useAccountDeletion(): AccountDeletion {
  const session = useSession();
  const unpairedNicknames = useAppSelector(
    ({ watches }) =>
      (watches.ownGuardianships ?? [])
        .filter(({ role, state }) => role === 'primary' && state === 'active')
        .map(
          ({ watchId, watchNickname }) =>
            watches.entries[watchId]?.watch?.nickname ?? watchNickname,
        ),
    shallowEqual,
  );
  const deletion = useAction(
    async () => {
      await deleteAccount(session);
      await endSession(session);
    },
    { successMessage: 'Your account has been deleted' },
  );
  return { unpairedNicknames, deletion };
}
