import type { WithId } from '@pipit/domain/types/common';
import type { Geofence } from '@pipit/domain/types/geofence';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { IconButton } from '../../components/IconButton';
import { useGeofenceDeletion } from '../../hooks/geofences/useGeofenceActions';
import { useNickname } from '../../hooks/useWatch';

interface DeleteGeofenceButtonProps {
  watchId: string;
  geofence: WithId<Geofence>;
}

export function DeleteGeofenceButton({
  watchId,
  geofence,
}: DeleteGeofenceButtonProps): ReactNode {
  const nickname = useNickname(watchId);
  const deletion = useGeofenceDeletion(watchId, geofence.id);
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <IconButton
        icon={Trash}
        label="Delete fence"
        variant="dangerTinted"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon={Trash}
          title={`Delete ${geofence.name}?`}
          message={`No one will be told when ${nickname} arrives at or leaves this place. Past alerts stay.`}
          confirmLabel="Delete"
          isDestructive
          isPending={deletion.isPending}
          onConfirm={deletion.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
