import { PAIRING_TIMEOUT_MS, SECOND_MS } from '@pipit/domain/limits';
import type { WithId } from '@pipit/domain/types/common';
import type { Watch } from '@pipit/domain/types/watch';
import { useState } from 'react';
import { unpairWatch } from '../../services/watchService';
import { removePendingPhoto } from '../../store/slices/pairingSlice';
import { useAction, type Action } from '../useAction';
import { useSyncStatus } from '../useConnection';
import { useCurrentTime } from '../useCurrentTime';
import { useSession } from '../useSession';
import { useAppDispatch, useAppSelector } from '../useStore';

export function useClaims(): WithId<Watch>[] {
  return useAppSelector(state => state.pairing.claims);
}

/** Keeps returning the claim after it leaves the store, which happens just before the bound watch arrives. */
export function useLastKnownClaim(claimId: string): WithId<Watch> | undefined {
  const claim = useClaims().find(({ id }) => id === claimId);
  const [lastKnownClaim, setLastKnownClaim] = useState(claim);
  if (claim && claim !== lastKnownClaim) {
    setLastKnownClaim(claim);
  }
  return claim ?? lastKnownClaim;
}

interface ClaimProgress {
  /** `unknown` is a claim whose time ran out while the phone received no updates. */
  state: 'waiting' | 'confirming' | 'expired' | 'replaced' | 'unknown';
  remainingMs: number;
  cancellation: Action;
}

export function useClaimProgress(claim: WithId<Watch>): ClaimProgress {
  const session = useSession();
  const dispatch = useAppDispatch();
  const { hasSyncFailed } = useSyncStatus();
  const remainingMs = Math.min(
    (claim.pairingExpiresAt ?? 0) - useCurrentTime(SECOND_MS),
    PAIRING_TIMEOUT_MS,
  );
  const cancellation = useAction(async () => {
    await unpairWatch(session, claim.id);
    dispatch(removePendingPhoto(claim.id));
  });

  if (remainingMs <= 0 && claim.bindingState === 'pending' && hasSyncFailed) {
    return { state: 'unknown', remainingMs: 0, cancellation };
  }
  if (remainingMs <= 0) {
    return {
      state: claim.unboundReason === 'replaced' ? 'replaced' : 'expired',
      remainingMs: 0,
      cancellation,
    };
  }
  return {
    state: claim.confirmationCode ? 'confirming' : 'waiting',
    remainingMs,
    cancellation,
  };
}
