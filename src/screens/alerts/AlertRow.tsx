import type { WatchAlert } from '@pipit/domain/alertFeed';
import { formatAlertTitle } from '@pipit/domain/alertText';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { formatAlertSummary } from '../../format/alert';
import { useOpenAlert } from '../../hooks/alerts/useOpenAlert';
import { useNickname } from '../../hooks/useWatch';
import { radii } from '../../theme/tokens';
import { getAlertAppearance } from './alertAppearance';

interface AlertRowProps {
  alert: WatchAlert;
  timeLabel: string;
  isUnread: boolean;
}

export function AlertRow({
  alert,
  timeLabel,
  isUnread,
}: AlertRowProps): ReactNode {
  const styles = useStyles();
  const openAlert = useOpenAlert();
  const title = formatAlertTitle(alert, useNickname(alert.watchId));
  const subtitle = `${alert.isDelayed ? 'Delayed · ' : ''}${formatAlertSummary(alert)}`;
  return (
    <ListRow
      {...getAlertAppearance(alert)}
      title={title}
      subtitle={subtitle}
      accessibilityLabel={`${title}, ${subtitle}, ${timeLabel}${isUnread ? ', unread' : ''}`}
      accessory={
        <View style={styles.accessory}>
          <Text variant="caption" color="textSecondary">
            {timeLabel}
          </Text>
          {isUnread && <View style={styles.unreadDot} />}
        </View>
      }
      onPress={() => openAlert(alert)}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  accessory: { maxWidth: '30%', alignItems: 'flex-end', gap: 6 },
  unreadDot: {
    width: 8,
    height: 8,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
