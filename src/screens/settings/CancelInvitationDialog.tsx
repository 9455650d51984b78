import type { Guardianship } from '@pipit/domain/types/family';
import MailX from 'lucide-react-native/icons/mail-x';
import type { ReactNode } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { formatShortDate } from '../../format/time';
import { useGuardianRemoval } from '../../hooks/settings/useGuardianRemoval';

interface CancelInvitationDialogProps {
  invitation: Guardianship;
  onClose: () => void;
}

export function CancelInvitationDialog({
  invitation,
  onClose,
}: CancelInvitationDialogProps): ReactNode {
  const removal = useGuardianRemoval(invitation, onClose);
  return (
    <ConfirmDialog
      icon={MailX}
      title="Cancel this invitation?"
      message={`It went to ${invitation.email} on ${formatShortDate(invitation.createdAt)}. To accept, they sign in to Pipit with that address.`}
      confirmLabel="Cancel invitation"
      cancelLabel="Keep waiting"
      isDestructive
      isPending={removal.isPending}
      onConfirm={() => removal.run({ removesNumber: false })}
      onCancel={onClose}
    />
  );
}
