import type { WatchAlert } from '@pipit/domain/alertFeed';
import { getAlertPosition } from '@pipit/domain/alertPosition';
import { formatAlertTitle } from '@pipit/domain/alertText';
import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { BatteryBadge } from '../../components/BatteryBadge';
import { Button } from '../../components/Button';
import { ConnectionBanner } from '../../components/ConnectionBanner';
import { FixQualityBadge } from '../../components/FixQualityBadge';
import { IconTile } from '../../components/IconTile';
import { MapPanel } from '../../components/map/MapScreen';
import { Text } from '../../components/Text';
import {
  explainAlert,
  formatAlertTime,
  formatPositionOffset,
} from '../../format/alert';
import { useCallWatch } from '../../hooks/useCallWatch';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useWatch } from '../../hooks/useWatch';
import { spacing } from '../../theme/tokens';
import { getAlertAppearance } from './alertAppearance';
import { DelayBanner } from './DelayBanner';

const LONG_TITLE_LENGTH = 25;

export function AlertPanel({ alert }: { alert: WatchAlert }): ReactNode {
  const { watchId, batteryPct } = alert;
  const navigation = useNavigation();
  const watch = useWatch(watchId);
  const callWatch = useCallWatch(watchId);
  const currentTime = useCurrentTime();
  const title = formatAlertTitle(alert, watch.nickname);
  const position = getAlertPosition(alert);
  const positionOffset = formatPositionOffset(alert);
  const explanation = explainAlert(alert, watch.nickname);
  return (
    <MapPanel
      footer={
        <View style={styles.wrappingRow}>
          <Button
            label="Call"
            accessibilityLabel="Call watch"
            icon={Phone}
            variant="tinted"
            onPress={callWatch}
            style={styles.button}
          />
          <Button
            label="Live map"
            icon={MapPin}
            onPress={() => navigation.navigate('MapHome', { watchId })}
            style={styles.button}
          />
        </View>
      }
    >
      <View style={styles.heading}>
        <IconTile {...getAlertAppearance(alert)} />
        <View style={styles.text}>
          <Text
            role="heading"
            variant={title.length > LONG_TITLE_LENGTH ? 'heading' : 'title'}
          >
            {title}
          </Text>
          <Text variant="secondary" color="textSecondary">
            {formatAlertTime(alert, currentTime)}
          </Text>
        </View>
      </View>
      <View style={styles.wrappingRow}>
        {position && <FixQualityBadge fix={position} />}
        <BatteryBadge watch={{ ...watch, batteryPct, isCharging: false }} />
        {positionOffset && <Badge icon={MapPin} label={positionOffset} />}
      </View>
      {explanation && <Text color="textSecondary">{explanation}</Text>}
      <DelayBanner alert={alert} />
      <ConnectionBanner />
    </MapPanel>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, minWidth: '45%' },
});
