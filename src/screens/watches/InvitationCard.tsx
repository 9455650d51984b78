import type { Guardianship } from '@pipit/domain/types/family';
import MailOpen from 'lucide-react-native/icons/mail-open';
import type { ReactNode } from 'react';
import { useInvitationResponse } from '../../hooks/watches/useRequestResponses';
import { RequestCard, ResponseButtons } from './RequestCard';

export function InvitationCard({
  invitation,
}: {
  invitation: Guardianship;
}): ReactNode {
  const { invitedByName, watchNickname, relationship } = invitation;
  return (
    <RequestCard
      icon={MailOpen}
      tone="primary"
      title={`${invitedByName} invited you`}
      subtitle={`Join as ${watchNickname}’s ${relationship}`}
      message={`Guardians share ${watchNickname}’s location history and alerts, and can call, message and use Listen.`}
    >
      <ResponseButtons
        acceptLabel="Accept"
        {...useInvitationResponse(invitation)}
      />
    </RequestCard>
  );
}
