import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { EmptyState, Illustration } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SkeletonList } from '../../components/Skeleton';
import { useGeofenceList } from '../../hooks/geofences/useGeofenceList';
import { useBottomPadding } from '../../hooks/useBottomPadding';
import { useSyncStatus } from '../../hooks/useConnection';
import { useNickname } from '../../hooks/useWatch';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';
import { GeofenceCard } from './GeofenceCard';
import { GeofenceLimitBanner } from './GeofenceLimitBanner';

export function GeofenceListScreen({
  navigation,
  route,
}: ScreenProps<'GeofenceList'>): ReactNode {
  const { watchId } = route.params;
  const nickname = useNickname(watchId);
  const paddingBottom = useBottomPadding();
  const { hasSyncFailed, retrySync } = useSyncStatus();
  const { geofences, isLoaded, isFull, containsChild } =
    useGeofenceList(watchId);
  const title = `${nickname}’s fences`;
  const openNewGeofence = (): void =>
    navigation.navigate('GeofenceEditor', { watchId });

  if (!isLoaded) {
    return (
      <Screen header={<Header title={title} />}>
        {hasSyncFailed ? (
          <ErrorState title="Couldn’t load the fences" onRetry={retrySync} />
        ) : (
          <SkeletonList />
        )}
      </Screen>
    );
  }

  if (geofences.length === 0) {
    return (
      <Screen header={<Header title={title} />}>
        <ConnectionBanner />
        <EmptyState
          image={<Illustration name="geofences" />}
          title="No fences yet"
          message={`Draw a circle around home or school, and we’ll tell you when ${nickname} arrives or leaves.`}
        >
          <Button label="Add a fence" icon={Plus} onPress={openNewGeofence} />
        </EmptyState>
      </Screen>
    );
  }

  const addButton = (
    <IconButton
      icon={Plus}
      label="Add a fence"
      variant="primary"
      isDisabled={isFull}
      onPress={openNewGeofence}
    />
  );
  return (
    <Screen
      header={<Header title={title} action={addButton} />}
      isScrollable={false}
    >
      <FlatList
        data={geofences}
        // Each card holds a native map.
        initialNumToRender={6}
        windowSize={3}
        contentContainerStyle={[styles.list, { paddingBottom }]}
        ListHeaderComponent={
          hasSyncFailed || isFull ? (
            <View style={styles.banners}>
              <ConnectionBanner />
              {isFull && <GeofenceLimitBanner />}
            </View>
          ) : null
        }
        renderItem={({ item }) => (
          <GeofenceCard
            watchId={watchId}
            geofence={item}
            containsChild={containsChild(item)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen, paddingTop: spacing.md },
  banners: { marginBottom: spacing.md, gap: spacing.md },
});
