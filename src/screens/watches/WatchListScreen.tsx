import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { EmptyState, Illustration } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { LargeHeader } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { formatFullDay } from '../../format/time';
import { useSyncStatus } from '../../hooks/useConnection';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { useWatchList } from '../../hooks/watches/useWatchList';
import { LatestAlertSection } from '../alerts/LatestAlertSection';
import { OpenSosCards } from '../alerts/OpenSosCards';
import { AccessRequestCards, OwnAccessRequestCard } from './AccessRequestCards';
import { ClaimCard } from './ClaimCard';
import { InvitationCard } from './InvitationCard';
import { NotificationBanner, SosNumberBanner } from './SafetyBanners';
import { WatchCard } from './WatchCard';
import { WatchCardSkeleton } from './WatchCardSkeleton';

export function WatchListScreen(): ReactNode {
  const navigation = useNavigation();
  const {
    isLoaded,
    isEmpty,
    watchIds,
    claims,
    invitations,
    ownAccessRequests,
  } = useWatchList();
  const { hasSyncFailed, retrySync } = useSyncStatus();
  const currentTime = useCurrentTime();
  const isCompact = useIsCompactWindow();
  const openPairing = (): void => navigation.navigate('PairWatch');

  return (
    <Screen
      header={
        <LargeHeader
          title="Watches"
          caption={formatFullDay(currentTime)}
          action={
            !isEmpty && (
              <IconButton
                icon={Plus}
                label="Pair a watch"
                variant="primary"
                onPress={openPairing}
              />
            )
          }
        />
      }
    >
      <OpenSosCards />
      {isLoaded && <ConnectionBanner />}
      <NotificationBanner hasWatch={watchIds.length > 0} />
      <SosNumberBanner />
      {!isLoaded &&
        (hasSyncFailed ? (
          <ErrorState title="Couldn’t load your watches" onRetry={retrySync} />
        ) : (
          <WatchCardSkeleton />
        ))}
      {isEmpty && (
        <EmptyState
          image={<Illustration name="watches" />}
          title="No watch yet"
          message="Switch on your child’s watch and scan the code on its screen."
        >
          <Button label="Pair a watch" icon={ScanLine} onPress={openPairing} />
        </EmptyState>
      )}
      {invitations.map(invitation => (
        <InvitationCard key={invitation.id} invitation={invitation} />
      ))}
      {watchIds.map(watchId => (
        <AccessRequestCards key={watchId} watchId={watchId} />
      ))}
      {claims.map(claim => (
        <ClaimCard key={claim.id} claim={claim} />
      ))}
      {ownAccessRequests.map(request => (
        <OwnAccessRequestCard key={request.id} request={request} />
      ))}
      {watchIds.map(watchId => (
        <WatchCard
          key={watchId}
          watchId={watchId}
          hasLargeMap={watchIds.length === 1 && !isCompact}
        />
      ))}
      {isLoaded && !isEmpty && watchIds.length === 0 && (
        <EmptyState
          image={<Illustration name="watches" />}
          title="Almost there"
          message="The watch and its position will show up here."
        />
      )}
      <LatestAlertSection />
    </Screen>
  );
}
