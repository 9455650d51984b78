import LogOut from 'lucide-react-native/icons/log-out';
import Unlink from 'lucide-react-native/icons/unlink';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import {
  useLeaveWatch,
  useUnpairWatch,
} from '../../hooks/settings/useEndAccess';
import type { Action } from '../../hooks/useAction';
import { useNickname } from '../../hooks/useWatch';

export function UnpairCard({ watchId }: { watchId: string }): ReactNode {
  return (
    <EndAccessCard
      icon={Unlink}
      label="Unpair watch"
      title={`Unpair ${useNickname(watchId)}’s watch?`}
      message="Its SOS key will alert no one, and every guardian loses access. All tracks, messages, fences and alerts are deleted for good."
      confirmLabel="Unpair and delete"
      action={useUnpairWatch(watchId)}
    />
  );
}

export function LeaveCard({ watchId }: { watchId: string }): ReactNode {
  const nickname = useNickname(watchId);
  return (
    <EndAccessCard
      icon={LogOut}
      label="Leave this family"
      title={`Stop being ${nickname}’s guardian?`}
      message={`You’ll lose ${nickname}’s location, messages and alerts, SOS included. Only the primary guardian can let you back in.`}
      confirmLabel="Leave"
      action={useLeaveWatch(watchId)}
    />
  );
}

interface EndAccessCardProps extends Pick<
  ComponentProps<typeof ConfirmDialog>,
  'icon' | 'title' | 'message' | 'confirmLabel'
> {
  label: string;
  action: Action;
}

function EndAccessCard({
  label,
  action,
  ...dialogProps
}: EndAccessCardProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          icon={dialogProps.icon}
          title={label}
          accessory={null}
          isDestructive
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && (
        <ConfirmDialog
          {...dialogProps}
          isDestructive
          isPending={action.isPending}
          onConfirm={action.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
