import { removeGuardian } from '../../services/guardianService';
import { unpairWatch } from '../../services/watchService';
import { useAction, type Action } from '../useAction';
import { useSession } from '../useSession';
import { useNickname } from '../useWatch';

// WatchGuard closes the watch's screens and shows a toast when access ends. Unpairing
// responds only after it has deleted the history, so its own toast replaces that one.

export function useUnpairWatch(watchId: string): Action {
  const session = useSession();
  return useAction(() => unpairWatch(session, watchId), {
    successMessage: `${useNickname(watchId)}’s watch was unpaired`,
  });
}

export function useLeaveWatch(watchId: string): Action {
  const session = useSession();
  return useAction(() =>
    removeGuardian(session, { watchId, userId: session.userId }),
  );
}
