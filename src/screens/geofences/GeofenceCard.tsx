import type { WithId } from '@pipit/domain/types/common';
import type { Geofence } from '@pipit/domain/types/geofence';
import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pause from 'lucide-react-native/icons/pause';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Toggle } from '../../components/fields/Toggle';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  formatExpectedArrival,
  formatGeofenceSummary,
} from '../../format/geofence';
import { useGeofenceToggle } from '../../hooks/geofences/useGeofenceActions';
import { useGeofenceOwner } from '../../hooks/geofences/useGeofenceOwner';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useNickname } from '../../hooks/useWatch';
import { spacing } from '../../theme/tokens';
import { GeofenceThumbnail } from './GeofenceThumbnail';

interface GeofenceCardProps {
  watchId: string;
  geofence: WithId<Geofence>;
  containsChild: boolean;
}

export function GeofenceCard({
  watchId,
  geofence,
  containsChild,
}: GeofenceCardProps): ReactNode {
  const navigation = useNavigation();
  const nickname = useNickname(watchId);
  const currentTime = useCurrentTime();
  const { isOwn, ownerLabel } = useGeofenceOwner(watchId, geofence);
  const [enabled, setEnabled] = useGeofenceToggle(watchId, geofence);
  const { id: geofenceId, name, expectedArrival } = geofence;
  const summary = formatGeofenceSummary(geofence);

  const badges: ComponentProps<typeof Badge>[] = [];
  if (!enabled) {
    badges.push({ icon: Pause, label: 'Paused' });
  }
  if (enabled && containsChild) {
    badges.push({
      icon: MapPin,
      tone: 'success',
      label: `${nickname} is here`,
    });
  }
  if (!isOwn) {
    badges.push({ icon: Lock, label: `Added by ${ownerLabel}` });
  }

  return (
    <Card isPadded={false} style={styles.card}>
      <View style={styles.row}>
        <Touchable
          aria-label={[name, summary, ...badges.map(({ label }) => label)].join(
            ', ',
          )}
          onPress={() =>
            navigation.navigate('GeofenceEditor', { watchId, geofenceId })
          }
          style={styles.content}
        >
          <GeofenceThumbnail geofence={{ ...geofence, enabled }} />
          <View style={styles.details}>
            <View style={styles.text}>
              <Text variant="heading">{name}</Text>
              <Text variant="secondary" color="textSecondary">
                {summary}
              </Text>
            </View>
            {badges.map(badge => (
              <Badge key={badge.label} {...badge} />
            ))}
          </View>
        </Touchable>
        <Toggle
          label={`${name} alerts`}
          value={enabled}
          isDisabled={!isOwn}
          onChange={setEnabled}
        />
      </View>
      {enabled && expectedArrival && (
        <View style={styles.arrival}>
          <Badge
            icon={Clock}
            tone="info"
            label={`Expected ${formatExpectedArrival(expectedArrival, currentTime)}`}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: spacing.md },
  row: { paddingRight: spacing.md, flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    padding: spacing.md,
    paddingRight: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  details: { flex: 1, alignItems: 'flex-start', gap: 6 },
  text: { alignSelf: 'stretch' },
  arrival: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
