import type { WatchAlert } from '@pipit/domain/alertFeed';
import { formatAlertTitle } from '@pipit/domain/alertText';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { capitalizeText } from '../../format/text';
import { formatTimeWithDay } from '../../format/time';
import { useOpenAlert } from '../../hooks/alerts/useOpenAlert';
import { useStoredAlerts } from '../../hooks/alerts/useStoredAlerts';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useNickname } from '../../hooks/useWatch';
import { radii, sizes, spacing } from '../../theme/tokens';

/** One red card per watch with an unacknowledged SOS. */
export function OpenSosCards(): ReactNode {
  const alerts = useStoredAlerts('openSosAlerts');
  const watchIds = [...new Set(alerts.map(({ watchId }) => watchId))];
  return watchIds.map(watchId => (
    <OpenSosCard
      key={watchId}
      alerts={alerts.filter(alert => alert.watchId === watchId)}
    />
  ));
}

/** Opens the newest of alerts, whose acknowledgement also closes the older ones. */
function OpenSosCard({ alerts }: { alerts: WatchAlert[] }): ReactNode {
  const [newestAlert] = alerts;
  const styles = useStyles();
  const openAlert = useOpenAlert();
  const nickname = useNickname(newestAlert.watchId);
  const time = capitalizeText(
    formatTimeWithDay(newestAlert.occurredAt, useCurrentTime()),
  );
  const title = `${formatAlertTitle(newestAlert, nickname)}${alerts.length > 1 ? ` ${alerts.length} times` : ''}`;
  return (
    <Touchable
      aria-label={`${title}, ${time}, not acknowledged`}
      onPress={() => openAlert(newestAlert)}
      style={styles.card}
    >
      <View style={styles.tile}>
        <Icon glyph={Siren} color="dangerFill" />
      </View>
      <View style={styles.text}>
        <Text variant="heading" color="onFill">
          {title}
        </Text>
        <Text variant="secondary" color="onFill">
          {time} · not acknowledged
        </Text>
      </View>
      <Icon glyph={ChevronRight} color="onFill" />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.dangerFill,
    boxShadow: shadows.card,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    borderRadius: radii.tile,
    backgroundColor: colors.onFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
}));
