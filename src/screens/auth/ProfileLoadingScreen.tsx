import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ErrorState } from '../../components/ErrorState';
import { Screen } from '../../components/Screen';
import { useSignOut } from '../../hooks/account/useSignOut';
import { useSyncStatus } from '../../hooks/useConnection';
import { LaunchScreen } from './LaunchScreen';

export function ProfileLoadingScreen(): ReactNode {
  const { hasSyncFailed, retrySync } = useSyncStatus();
  const { signOut, isPending } = useSignOut();
  if (!hasSyncFailed) {
    return <LaunchScreen />;
  }
  return (
    <Screen
      header={null}
      footer={
        <Button
          label="Sign out"
          variant="plain"
          isPending={isPending}
          onPress={signOut}
        />
      }
    >
      <ErrorState title="Couldn’t load your account" onRetry={retrySync} />
    </Screen>
  );
}
