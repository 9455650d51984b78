import {
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ErrorState } from '../components/ErrorState';
import { Header } from '../components/Header';
import { Screen } from '../components/Screen';
import { SkeletonList } from '../components/Skeleton';
import { useToast } from '../contexts/ToastContext';
import { useSyncStatus } from '../hooks/useConnection';
import {
  useIsWatchListLoaded,
  useIsWatchLoaded,
  useWatchIds,
} from '../hooks/useWatch';

interface WatchGuardProps {
  watchId: string;
  children: ReactNode;
}

/** Renders children only while the watch is in the store, and closes the screen when access has ended. */
function WatchGuard({ watchId, children }: WatchGuardProps): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const isFocused = useIsFocused();
  const isWatchLoaded = useIsWatchLoaded(watchId);
  const isWatchListLoaded = useIsWatchListLoaded();
  const hasAccess = useWatchIds().includes(watchId);
  const { hasSyncFailed, retrySync } = useSyncStatus();

  useEffect(() => {
    if (isFocused && isWatchListLoaded && !hasAccess) {
      showToast('You’re no longer a guardian of this watch', 'info');
      navigation.dispatch(StackActions.popToTop());
    }
  }, [hasAccess, isFocused, isWatchListLoaded, navigation, showToast]);

  if (isWatchLoaded) {
    return children;
  }
  return (
    <Screen header={<Header title="" />}>
      {hasSyncFailed ? (
        <ErrorState title="Couldn’t load this watch" onRetry={retrySync} />
      ) : (
        <SkeletonList />
      )}
    </Screen>
  );
}

export function renderWatchGuard({
  route,
  children,
}: {
  route: { params?: object };
  children: ReactElement;
}): ReactElement {
  const { watchId } = (route.params ?? {}) as { watchId?: string };
  return watchId ? (
    <WatchGuard key={watchId} watchId={watchId}>
      {children}
    </WatchGuard>
  ) : (
    children
  );
}
