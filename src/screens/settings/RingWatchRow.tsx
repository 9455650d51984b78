import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { ListRow } from '../../components/ListRow';
import { Spinner } from '../../components/Spinner';
import { useRingWatch } from '../../hooks/settings/useRingWatch';
import { useNickname } from '../../hooks/useWatch';

export function RingWatchRow({ watchId }: { watchId: string }): ReactNode {
  const nickname = useNickname(watchId);
  const { sendCommand, isPending, isDelivered } = useRingWatch(watchId);
  const [isConfirming, setIsConfirming] = useState(false);
  const progressText = isDelivered
    ? 'Starting to ring…'
    : 'Reaching the watch…';
  return (
    <>
      <ListRow
        icon={BellRing}
        tone="warning"
        title="Ring the watch"
        subtitle={isPending ? progressText : 'Find it by its sound'}
        accessory={isPending ? <Spinner /> : undefined}
        onPress={isPending ? undefined : () => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon={BellRing}
          title={`Ring ${nickname}’s watch?`}
          message="It rings out loud, even in school mode, until someone presses its call key."
          confirmLabel="Ring"
          onConfirm={() => {
            setIsConfirming(false);
            sendCommand();
          }}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
