import type { Guardianship } from '@pipit/domain/types/family';
import { transferPrimaryRole } from '../../services/guardianService';
import { useAction, type Action } from '../useAction';
import { useSession } from '../useSession';

export function useRoleTransfer(
  { watchId, userId, relationship }: Guardianship,
  onTransferred: () => void,
): Action {
  const session = useSession();
  return useAction(
    async () => {
      await transferPrimaryRole(session, { watchId, userId });
      onTransferred();
    },
    { successMessage: `${relationship} is now the primary guardian` },
  );
}
