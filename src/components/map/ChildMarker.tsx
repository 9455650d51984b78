import type { Coordinate } from '@pipit/domain/types/common';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../contexts/DependenciesContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useWatchAvatar, type WatchAvatarSource } from '../../hooks/useWatch';
import { radii } from '../../theme/tokens';
import { Avatar } from '../Avatar';

const MARKER_SIZE = { width: 76, height: 84 };
const SHADOW_MARGIN = 8;
const MARKER_ANCHOR = { x: 0.5, y: 1 - SHADOW_MARGIN / MARKER_SIZE.height };
const CHILD_Z_INDEX = 10;

interface ChildMarkerProps {
  watchId: string;
  coordinate: Coordinate;
  isSmall?: boolean;
}

/** The child's picture in a pin whose tip lies on coordinate. */
export function ChildMarker({
  watchId,
  coordinate,
  isSmall = false,
}: ChildMarkerProps): ReactNode {
  const { map } = useAdapters();
  const avatar = useWatchAvatar(watchId);
  return (
    <map.Marker
      coordinate={coordinate}
      size={MARKER_SIZE}
      anchor={MARKER_ANCHOR}
      contentKey={avatar.photoDataUri ?? avatar.avatarId}
      zIndex={CHILD_Z_INDEX}
    >
      <AvatarPin {...avatar} size={isSmall ? 38 : 48} />
    </map.Marker>
  );
}

const AvatarPin = memo(function AvatarPinContent(
  avatarProps: WatchAvatarSource & { size: number },
): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.pin}>
      <View style={styles.head}>
        <View style={styles.tip} />
        <Avatar {...avatarProps} />
      </View>
    </View>
  );
});

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  pin: {
    ...MARKER_SIZE,
    paddingBottom: SHADOW_MARGIN + 9,
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  head: {
    padding: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.onFill,
    boxShadow: shadows.floating,
    alignItems: 'center',
  },
  tip: {
    position: 'absolute',
    bottom: -6,
    width: 20,
    height: 20,
    borderRadius: 3,
    backgroundColor: colors.onFill,
    transform: [{ rotate: '45deg' }],
  },
}));
