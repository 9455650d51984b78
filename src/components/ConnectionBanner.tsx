import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useIsConnected, useSyncStatus } from '../hooks/useConnection';
import { Banner } from './Banner';

interface ConnectionBannerProps {
  message?: string;
}

/** Shown while the phone is offline or a listener has failed; otherwise renders nothing. */
export function ConnectionBanner({
  message = 'Showing what was last saved.',
}: ConnectionBannerProps): ReactNode {
  const isConnected = useIsConnected();
  const { hasSyncFailed, retrySync } = useSyncStatus();
  if (!isConnected) {
    return <Banner icon={WifiOff} title="You’re offline" message={message} />;
  }
  if (hasSyncFailed) {
    return (
      <Banner
        icon={CloudOff}
        title="Can’t reach Pipit"
        message={message}
        action={{ label: 'Retry', onPress: retrySync }}
      />
    );
  }
  return null;
}
