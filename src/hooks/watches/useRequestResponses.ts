import type { WithId } from '@pipit/domain/types/common';
import type { AccessRequest, Guardianship } from '@pipit/domain/types/family';
import { useCallback } from 'react';
import {
  cancelAccessRequest,
  respondToAccessRequest,
  subscribeToPendingAccessRequests,
} from '../../services/accessRequestService';
import { respondToInvitation } from '../../services/guardianService';
import { useAction, type Action } from '../useAction';
import { useSession } from '../useSession';
import { useSubscription } from '../useSubscription';

export interface ResponseActions {
  acceptance: Action;
  refusal: Action;
}

export function useInvitationResponse({
  watchId,
  watchNickname,
}: Guardianship): ResponseActions {
  const session = useSession();
  return {
    acceptance: useAction(
      () => respondToInvitation(session, { watchId, isAccepted: true }),
      { successMessage: `You’re now a guardian of ${watchNickname}` },
    ),
    refusal: useAction(
      () => respondToInvitation(session, { watchId, isAccepted: false }),
      { successMessage: 'Invitation declined' },
    ),
  };
}

export function usePendingAccessRequests(
  watchId: string,
): WithId<AccessRequest>[] {
  const session = useSession();
  const { data } = useSubscription<WithId<AccessRequest>[]>(
    useCallback(
      observer => subscribeToPendingAccessRequests(session, watchId, observer),
      [session, watchId],
    ),
  );
  return data ?? [];
}

export function useAccessRequestResponse({
  id: requestId,
  requesterName,
}: WithId<AccessRequest>): ResponseActions {
  const session = useSession();
  return {
    acceptance: useAction(
      () => respondToAccessRequest(session, { requestId, isApproved: true }),
      { successMessage: `${requesterName} is now a guardian` },
    ),
    refusal: useAction(
      () => respondToAccessRequest(session, { requestId, isApproved: false }),
      { successMessage: 'Request declined' },
    ),
  };
}

export function useAccessRequestCancellation(requestId: string): Action {
  const session = useSession();
  return useAction(() => cancelAccessRequest(session, requestId), {
    successMessage: 'Request removed',
  });
}
