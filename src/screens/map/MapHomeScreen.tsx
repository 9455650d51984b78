import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { MapPanel } from '../../components/map/MapScreen';
import { SchoolModeBanner } from '../../components/SchoolModeBanner';
import { useListen } from '../../hooks/map/useListen';
import { useLocationRefresh } from '../../hooks/map/useLocationRefresh';
import { useWatch } from '../../hooks/useWatch';
import { useWatchStatus } from '../../hooks/useWatchStatus';
import type { ScreenProps } from '../../navigation/types';
import { ListenSheet } from './ListenSheet';
import { NoPositionLayout } from './NoPositionLayout';
import { PositionLayout } from './PositionLayout';
import { RefreshButton } from './RefreshButton';
import { SetupCard } from './SetupCard';
import { WatchActions } from './WatchActions';
import { WatchSummary } from './WatchSummary';
import { WatchWarning } from './WatchWarning';

export function MapHomeScreen({ route }: ScreenProps<'MapHome'>): ReactNode {
  const { watchId } = route.params;
  const watch = useWatch(watchId);
  const refresh = useLocationRefresh(watchId);
  const listen = useListen(watchId);
  const status = useWatchStatus(watchId, refresh.failureMessage !== undefined);

  const refreshButton = (
    <RefreshButton
      isPending={refresh.isPending}
      onPress={refresh.refreshLocation}
    />
  );
  const panel = (
    <MapPanel>
      <ConnectionBanner message="Showing the last saved position." />
      {refresh.failureMessage ? (
        <Banner icon={CloudOff} title={refresh.failureMessage} />
      ) : (
        status.isOnline && <WatchWarning watch={watch} />
      )}
      <WatchSummary watch={watch} status={status} />
      <SchoolModeBanner watchId={watchId} />
      <WatchActions watchId={watchId} onListen={listen.openSheet} />
      <SetupCard watchId={watchId} />
    </MapPanel>
  );

  return (
    <>
      {watch.latestFix ? (
        <PositionLayout
          watchId={watchId}
          fix={watch.latestFix}
          status={status}
          refreshButton={refreshButton}
          panel={panel}
        />
      ) : (
        <NoPositionLayout refreshButton={refreshButton} panel={panel} />
      )}
      {listen.isOpen && (
        <ListenSheet nickname={watch.nickname} listen={listen} />
      )}
    </>
  );
}
