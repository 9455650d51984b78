import type { WatchAlert } from '@pipit/domain/alertFeed';
import { acknowledgeAlert } from '../../services/alertService';
import { useAction, type Action } from '../useAction';
import { useSession } from '../useSession';

export function useSosAcknowledgement(alert: WatchAlert): Action {
  const session = useSession();
  return useAction(() => acknowledgeAlert(session, alert));
}
