import LogOut from 'lucide-react-native/icons/log-out';
import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useUnsentMessageCount } from '../../hooks/messages/useUnsentMessageCount';

export function SignOutDialog({
  onCancel,
}: {
  onCancel: () => void;
}): ReactNode {
  const { signOut, isPending } = useSignOut();
  const unsentCount = useUnsentMessageCount();
  return (
    <ConfirmDialog
      icon={LogOut}
      title="Sign out?"
      message="This phone will stop showing Pipit alerts. They’ll still reach you by SMS or email."
      confirmLabel="Yes, sign out"
      isDestructive={unsentCount > 0}
      isPending={isPending}
      onConfirm={signOut}
      onCancel={onCancel}
    >
      {unsentCount > 0 && (
        <Banner
          icon={MessageSquareWarning}
          title={`${unsentCount} unsent ${unsentCount === 1 ? 'message' : 'messages'} will be deleted`}
        />
      )}
    </ConfirmDialog>
  );
}
