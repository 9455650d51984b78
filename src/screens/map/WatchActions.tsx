import { useNavigation } from '@react-navigation/native';
import CircleDotDashed from 'lucide-react-native/icons/circle-dot-dashed';
import Ear from 'lucide-react-native/icons/ear';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { CountBadge } from '../../components/CountBadge';
import { Gradient } from '../../components/Gradient';
import { Icon, type IconGlyph } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useUnreadMessageCount } from '../../hooks/messages/useUnreadMessageCount';
import { useCallWatch } from '../../hooks/useCallWatch';
import { radii, spacing } from '../../theme/tokens';

const MIN_TILE_WIDTH = 86;

interface WatchActionsProps {
  watchId: string;
  onListen: () => void;
}

export function WatchActions({
  watchId,
  onListen,
}: WatchActionsProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const callWatch = useCallWatch(watchId);
  const unreadCount = useUnreadMessageCount(watchId);
  return (
    <View style={styles.grid}>
      <View style={styles.row}>
        <ContactTile icon={Phone} label="Call" isPrimary onPress={callWatch} />
        <ContactTile
          icon={MessageCircle}
          label="Message"
          unreadCount={unreadCount}
          onPress={() => navigation.navigate('Messages', { watchId })}
        />
        <ContactTile icon={Ear} label="Listen" onPress={onListen} />
      </View>
      <View style={styles.row}>
        <LinkTile
          icon={Route}
          label="Track"
          onPress={() => navigation.navigate('TrackReplay', { watchId })}
        />
        <LinkTile
          icon={CircleDotDashed}
          label="Fences"
          onPress={() => navigation.navigate('GeofenceList', { watchId })}
        />
        <LinkTile
          icon={Settings}
          label="Settings"
          onPress={() => navigation.navigate('WatchSettings', { watchId })}
        />
      </View>
    </View>
  );
}

/** Three tiles fit in a row at the default text size; larger text wraps them. */
function useTileBasis(): { flexBasis: number } {
  return { flexBasis: MIN_TILE_WIDTH * useWindowDimensions().fontScale };
}

interface TileProps {
  icon: IconGlyph;
  label: string;
  onPress: () => void;
}

function ContactTile({
  icon,
  label,
  isPrimary = false,
  unreadCount = 0,
  onPress,
}: TileProps & { isPrimary?: boolean; unreadCount?: number }): ReactNode {
  const styles = useStyles();
  const color = isPrimary ? 'onFill' : 'primary';
  return (
    <Touchable
      aria-label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      onPress={onPress}
      style={[
        styles.tile,
        useTileBasis(),
        styles.contactTile,
        isPrimary && styles.primaryTile,
      ]}
    >
      {isPrimary && <Gradient name="primary" borderRadius={radii.control} />}
      <View>
        <Icon glyph={icon} size={24} color={color} />
        <CountBadge count={unreadCount} />
      </View>
      <Text variant="label" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

function LinkTile({ icon, label, onPress }: TileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, useTileBasis(), styles.linkTile]}
    >
      <Icon glyph={icon} size={18} />
      <Text variant="label">{label}</Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  grid: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 2,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  contactTile: {
    paddingVertical: 11,
    gap: 2,
    backgroundColor: colors.primaryTint,
  },
  primaryTile: {
    backgroundColor: colors.primaryFill,
    boxShadow: shadows.primary,
  },
  linkTile: {
    minHeight: 48,
    flexDirection: 'row',
    gap: 5,
    backgroundColor: colors.inset,
  },
}));
