import type { ReactNode } from 'react';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/Skeleton';
import { useLastKnownClaim } from '../../hooks/pairing/useClaims';
import { useIsWatchLoaded } from '../../hooks/useWatch';
import type { ScreenProps } from '../../navigation/types';
import { ClaimStep } from './ClaimStep';
import { PairingHeader } from './PairingHeader';
import { SuccessStep } from './SuccessStep';

export function PairingProgressScreen({
  navigation,
  route,
}: ScreenProps<'PairingProgress'>): ReactNode {
  const { claimId } = route.params;
  const claim = useLastKnownClaim(claimId);
  const isBound = useIsWatchLoaded(claimId);

  if (isBound) {
    return (
      <SuccessStep
        watchId={claimId}
        onContinue={() => navigation.replace('MapHome', { watchId: claimId })}
      />
    );
  }
  if (claim) {
    return (
      <ClaimStep
        claim={claim}
        onRestart={() => navigation.replace('PairWatch')}
      />
    );
  }
  return (
    <Screen header={<PairingHeader stepNumber={3} />}>
      <ConnectionBanner message="Pairing continues without you." />
      <SkeletonList rowCount={2} />
    </Screen>
  );
}
