import type { ReactNode } from 'react';
import { useAlertSync } from './hooks/alerts/useAlertSync';
import { useMessageSync } from './hooks/messages/useMessageSync';
import { useAccountSync } from './hooks/sync/useAccountSync';
import { useConnectionSync } from './hooks/sync/useConnectionSync';
import { useDeviceSync } from './hooks/sync/useDeviceSync';
import { usePushSync } from './hooks/sync/usePushSync';
import { useWatchSync } from './hooks/sync/useWatchSync';
import { useAppSelector } from './hooks/useStore';
import { useWatchIds } from './hooks/useWatch';

/** Holds the subscriptions that feed the store. They end with the session or with access to their watch. */
export function SessionSync(): ReactNode {
  useDeviceSync();
  const userId = useAppSelector(state => state.account.userId);
  return userId && <AccountSync key={userId} />;
}

function AccountSync(): ReactNode {
  useAccountSync();
  useConnectionSync();
  usePushSync();
  return useWatchIds().map(watchId => (
    <WatchSync key={watchId} watchId={watchId} />
  ));
}

function WatchSync({ watchId }: { watchId: string }): ReactNode {
  useWatchSync(watchId);
  useAlertSync(watchId);
  useMessageSync(watchId);
  return null;
}
