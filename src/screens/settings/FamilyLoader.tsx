import type { ReactNode } from 'react';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { ErrorState } from '../../components/ErrorState';
import { SkeletonList } from '../../components/Skeleton';
import { useFamily } from '../../hooks/settings/useFamily';
import { useSyncStatus } from '../../hooks/useConnection';

interface FamilyLoaderProps {
  watchId: string;
  children: ReactNode;
}

/** Renders children, under the connection banner, once the guardians and contacts are in the store. */
export function FamilyLoader({
  watchId,
  children,
}: FamilyLoaderProps): ReactNode {
  const { isLoaded } = useFamily(watchId);
  const { hasSyncFailed, retrySync } = useSyncStatus();
  if (isLoaded) {
    return (
      <>
        <ConnectionBanner />
        {children}
      </>
    );
  }
  return hasSyncFailed ? (
    <ErrorState title="Couldn’t load the settings" onRetry={retrySync} />
  ) : (
    <SkeletonList rowCount={6} />
  );
}
