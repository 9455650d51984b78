import type { WithId } from '@pipit/domain/types/common';
import type { Watch } from '@pipit/domain/types/watch';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { formatTimer } from '../../format/time';
import { useClaimProgress } from '../../hooks/pairing/useClaims';

export function ClaimCard({ claim }: { claim: WithId<Watch> }): ReactNode {
  const navigation = useNavigation();
  const { state, remainingMs } = useClaimProgress(claim);
  const openProgress = (): void =>
    navigation.navigate('PairingProgress', { claimId: claim.id });
  const nextStep =
    state === 'confirming' ? 'Confirm on the watch' : 'Waiting for the watch';
  return (
    <ListCard>
      {remainingMs > 0 || state === 'unknown' ? (
        <ListRow
          icon={Hourglass}
          tone="info"
          title={`Pairing ${claim.nickname}’s watch`}
          subtitle={
            state === 'unknown'
              ? 'Go online to see the result'
              : `${nextStep} · ${formatTimer(remainingMs)} left`
          }
          onPress={openProgress}
        />
      ) : (
        <ListRow
          icon={CircleAlert}
          tone="warning"
          title={`${claim.nickname}’s watch wasn’t paired`}
          subtitle="Tap to see why and try again"
          onPress={openProgress}
        />
      )}
    </ListCard>
  );
}
