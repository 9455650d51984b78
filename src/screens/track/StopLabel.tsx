import type { StopGroup } from '@pipit/domain/track/stopGroups';
import type { Size } from '@pipit/domain/track/viewport';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { getGeofenceIcon } from '../../components/geofenceIcons';
import { Icon, type IconGlyph } from '../../components/Icon';
import { Text } from '../../components/Text';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { formatDuration } from '../../format/time';
import { radii, spacing } from '../../theme/tokens';

const LABEL_HEIGHT = 28;
const MAX_LABEL_WIDTH = 250;
/** The icon, gaps, padding and border. */
const NON_TEXT_WIDTH = 45;

export function getStopIcon({
  geofence,
}: Pick<StopGroup, 'geofence'>): IconGlyph {
  return geofence ? getGeofenceIcon(geofence.iconId) : Clock;
}

function formatLabelDuration({ geofence, totalDurationMs }: StopGroup): string {
  return `${geofence ? '· ' : ''}${formatDuration(totalDurationMs)}`;
}

function estimateCharacterWidth(character: string): number {
  if (/[ ·.,'’ijl]/.test(character)) {
    return 4;
  }
  if (/[a-ln-vx-z0-9]/.test(character)) {
    return 8.5;
  }
  return /[A-LN-VX-Z]/.test(character) ? 10 : 14;
}

/** Returns an upper bound. A native marker needs its size before its text can be measured. */
export function estimateLabelSize(group: StopGroup): Size {
  const text = `${group.geofence?.name ?? ''}${formatLabelDuration(group)}`;
  const width = Array.from(text).reduce(
    (sum, character) => sum + estimateCharacterWidth(character),
    NON_TEXT_WIDTH,
  );
  return {
    width: Math.min(Math.ceil(width), MAX_LABEL_WIDTH),
    height: LABEL_HEIGHT,
  };
}

/** A name that exceeds the width is truncated; the duration never is. */
export function StopLabel({
  group,
  isSelected,
}: {
  group: StopGroup;
  isSelected: boolean;
}): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'onFill' : 'text';
  return (
    <View
      style={[styles.label, isSelected ? styles.selected : styles.unselected]}
    >
      <Icon
        glyph={getStopIcon(group)}
        size={15}
        color={isSelected ? 'onFill' : 'info'}
      />
      {group.geofence && (
        <Text
          variant="badge"
          color={color}
          allowFontScaling={false}
          numberOfLines={1}
          style={styles.name}
        >
          {group.geofence.name}
        </Text>
      )}
      <Text
        variant="badge"
        color={color}
        allowFontScaling={false}
        style={styles.duration}
      >
        {formatLabelDuration(group)}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  label: {
    alignSelf: 'center',
    maxWidth: '100%',
    height: LABEL_HEIGHT,
    paddingHorizontal: 10,
    borderRadius: radii.pill,
    borderWidth: 1,
    boxShadow: shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  unselected: {
    borderColor: colors.raisedBorder,
    backgroundColor: colors.raised,
  },
  selected: {
    borderColor: colors.primaryFill,
    backgroundColor: colors.primaryFill,
  },
  name: { flexShrink: 1 },
  duration: { flexShrink: 0 },
}));
