import type { WithId } from '@pipit/domain/types/common';
import type { AccessRequest } from '@pipit/domain/types/family';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import {
  useIsPrimaryGuardian,
  useIsWatchLoaded,
  useNickname,
} from '../../hooks/useWatch';
import {
  useAccessRequestCancellation,
  useAccessRequestResponse,
  usePendingAccessRequests,
} from '../../hooks/watches/useRequestResponses';
import { RequestCard, ResponseButtons } from './RequestCard';

interface RequestProps {
  request: WithId<AccessRequest>;
}

/** The requests that wait for this user's decision as the watch's primary guardian. */
export function AccessRequestCards({
  watchId,
}: {
  watchId: string;
}): ReactNode {
  const isPrimaryGuardian = useIsPrimaryGuardian(watchId);
  return (
    useIsWatchLoaded(watchId) &&
    isPrimaryGuardian && <PendingRequestCards watchId={watchId} />
  );
}

function PendingRequestCards({ watchId }: { watchId: string }): ReactNode {
  return usePendingAccessRequests(watchId).map(request => (
    <PendingRequestCard key={request.id} request={request} />
  ));
}

function PendingRequestCard({ request }: RequestProps): ReactNode {
  const nickname = useNickname(request.watchId);
  return (
    <RequestCard
      icon={UserPlus}
      tone="info"
      title={`${request.requesterName} asks to join`}
      subtitle={request.requesterEmail}
      message={`They say they’re ${nickname}’s ${request.relationship}. Approve only if you know this address: guardians see the location history and can use Listen.`}
    >
      <ResponseButtons
        acceptLabel="Approve"
        {...useAccessRequestResponse(request)}
      />
    </RequestCard>
  );
}

export function OwnAccessRequestCard({ request }: RequestProps): ReactNode {
  const cancellation = useAccessRequestCancellation(request.id);
  const isDeclined = request.state === 'declined';
  return (
    <RequestCard
      icon={isDeclined ? CircleAlert : Hourglass}
      tone={isDeclined ? 'warning' : 'info'}
      title={isDeclined ? 'Your request was declined' : 'Access requested'}
      subtitle={`Watch ending in ${request.imei.slice(-4)}`}
      message={
        isDeclined
          ? 'If that’s a mistake, ask the primary guardian to invite you.'
          : 'The watch will appear here once its primary guardian approves.'
      }
    >
      <Button
        label={isDeclined ? 'Dismiss' : 'Cancel request'}
        variant="tinted"
        isCompact
        isPending={cancellation.isPending}
        onPress={cancellation.run}
      />
    </RequestCard>
  );
}
