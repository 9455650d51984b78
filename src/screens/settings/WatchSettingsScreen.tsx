import type { ReactNode } from 'react';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useIsPrimaryGuardian } from '../../hooks/useWatch';
import type { ScreenProps } from '../../navigation/types';
import { EmergencyContactSection } from './EmergencyContactSection';
import { LeaveCard, UnpairCard } from './EndAccessCards';
import { FamilyLoader } from './FamilyLoader';
import { GuardianSection } from './GuardianSection';
import { LocationIntervalSection } from './LocationIntervalSection';
import { WatchFeatureSection } from './WatchFeatureSection';
import { WatchProfileCard } from './WatchProfileCard';

export function WatchSettingsScreen({
  route,
}: ScreenProps<'WatchSettings'>): ReactNode {
  const { watchId } = route.params;
  const isPrimary = useIsPrimaryGuardian(watchId);
  return (
    <Screen header={<Header title="Watch settings" />}>
      <FamilyLoader watchId={watchId}>
        <WatchProfileCard watchId={watchId} />
        <LocationIntervalSection watchId={watchId} />
        <EmergencyContactSection watchId={watchId} />
        <GuardianSection watchId={watchId} />
        <WatchFeatureSection watchId={watchId} />
        {isPrimary ? (
          <UnpairCard watchId={watchId} />
        ) : (
          <LeaveCard watchId={watchId} />
        )}
      </FamilyLoader>
    </Screen>
  );
}
