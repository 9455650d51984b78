import type { Rectangle } from '@pipit/domain/track/labelLayout';
import type { StopGroup } from '@pipit/domain/track/stopGroups';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAdapters } from '../../contexts/DependenciesContext';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { radii, sizes } from '../../theme/tokens';
import { StopLabel } from './StopLabel';

export const DOT_RADIUS = 8;
const TARGET_RADIUS = sizes.touchTarget / 2;
/** Android clips a marker's shadows to its size. */
const SHADOW_MARGIN = 10;
const EMPTY_FRAME: Rectangle = { x: 0, y: 0, width: 0, height: 0 };

interface StopPinProps {
  group: StopGroup;
  /** Relative to the dot's center. Null shows only the dot. */
  labelFrame: Rectangle | null;
  isSelected: boolean;
  onPress: () => void;
}

/** Returns the box around the dot's touch target and the label, relative to the dot's center. */
function getMarkerFrame(labelFrame: Rectangle): Rectangle {
  const x = Math.min(-TARGET_RADIUS, labelFrame.x - SHADOW_MARGIN);
  const y = Math.min(-TARGET_RADIUS, labelFrame.y - SHADOW_MARGIN);
  const right = Math.max(
    TARGET_RADIUS,
    labelFrame.x + labelFrame.width + SHADOW_MARGIN,
  );
  const bottom = Math.max(
    TARGET_RADIUS,
    labelFrame.y + labelFrame.height + SHADOW_MARGIN,
  );
  return { x, y, width: right - x, height: bottom - y };
}

export function StopPin({
  group,
  labelFrame,
  isSelected,
  onPress,
}: StopPinProps): ReactNode {
  const { map } = useAdapters();
  const { colorScheme } = useTheme();
  const styles = useStyles();
  const { x, y, width, height } = getMarkerFrame(labelFrame ?? EMPTY_FRAME);
  const { coordinate, geofence, totalDurationMs } = group;
  return (
    <map.Marker
      coordinate={coordinate}
      size={{ width, height }}
      anchor={{ x: -x / width, y: -y / height }}
      contentKey={[
        colorScheme,
        isSelected,
        geofence?.name,
        geofence?.iconId,
        totalDurationMs,
        x,
        y,
        width,
      ].join()}
      zIndex={labelFrame ? 4 : 3}
      onPress={onPress}
    >
      <View
        style={[
          styles.dot,
          isSelected && styles.selectedDot,
          { left: -x - DOT_RADIUS, top: -y - DOT_RADIUS },
        ]}
      />
      {labelFrame && (
        <View
          style={[
            styles.labelFrame,
            {
              left: labelFrame.x - x,
              top: labelFrame.y - y,
              width: labelFrame.width,
            },
          ]}
        >
          <StopLabel group={group} isSelected={isSelected} />
        </View>
      )}
    </map.Marker>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  dot: {
    position: 'absolute',
    width: 2 * DOT_RADIUS,
    height: 2 * DOT_RADIUS,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.trackPlayed,
    backgroundColor: colors.onFill,
    boxShadow: shadows.floating,
  },
  selectedDot: { borderColor: colors.primaryFill },
  labelFrame: { position: 'absolute' },
}));
