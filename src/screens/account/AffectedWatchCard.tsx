import type { Guardianship } from '@pipit/domain/types/family';
import Crown from 'lucide-react-native/icons/crown';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WatchAvatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { SkeletonList } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useFamily } from '../../hooks/settings/useFamily';
import { useRoleTransfer } from '../../hooks/settings/useRoleTransfer';
import {
  useIsPrimaryGuardian,
  useIsWatchLoaded,
  useNickname,
} from '../../hooks/useWatch';
import { spacing } from '../../theme/tokens';

/** States what deleting the account does to one watch, and offers to hand it over first. */
export function AffectedWatchCard({ watchId }: { watchId: string }): ReactNode {
  return useIsWatchLoaded(watchId) ? (
    <LoadedCard watchId={watchId} />
  ) : (
    <SkeletonList rowCount={1} />
  );
}

function LoadedCard({ watchId }: { watchId: string }): ReactNode {
  const nickname = useNickname(watchId);
  const isPrimaryGuardian = useIsPrimaryGuardian(watchId);
  const coGuardians = useFamily(watchId).guardians.filter(
    ({ role }) => role === 'co',
  );
  return (
    <Card>
      <View style={styles.row}>
        <WatchAvatar watchId={watchId} />
        <View style={styles.text}>
          <Text variant="bodyStrong">
            {nickname}’s watch{' '}
            {isPrimaryGuardian ? 'will be unpaired' : 'stays paired'}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {isPrimaryGuardian
              ? 'Every guardian loses it, and its history is deleted.'
              : 'You’ll stop being one of its guardians.'}
          </Text>
        </View>
      </View>
      {isPrimaryGuardian &&
        coGuardians.map(guardian => (
          <TransferButton key={guardian.userId} guardian={guardian} />
        ))}
    </Card>
  );
}

function TransferButton({ guardian }: { guardian: Guardianship }): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const transfer = useRoleTransfer(guardian, () => setIsConfirming(false));
  return (
    <>
      <Button
        label={`Hand over to ${guardian.relationship}`}
        variant="tinted"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          icon={Crown}
          title={`Hand over to ${guardian.relationship}?`}
          message="They become the primary guardian, and the watch stays paired."
          confirmLabel="Hand over"
          isPending={transfer.isPending}
          onConfirm={transfer.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
