import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../contexts/ThemeContext';
import { radii, sizes, spacing } from '../theme/tokens';
import { ListCard } from './ListCard';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  width?: DimensionValue;
  height: DimensionValue;
  borderRadius?: number;
}

export function Skeleton({
  width = '100%',
  height,
  borderRadius = radii.tile,
}: SkeletonProps): ReactNode {
  const backgroundColor = useTheme().colors.border;
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withRepeat(
      withTiming(0.5, { duration: PULSE_DURATION_MS }),
      -1,
      true,
    );
  }, [opacity]);

  return (
    <Animated.View
      style={[{ width, height, borderRadius, backgroundColor }, animatedStyle]}
    />
  );
}

export function SkeletonRow(): ReactNode {
  return (
    <View style={styles.row}>
      <Skeleton width={sizes.iconTile} height={sizes.iconTile} />
      <View style={styles.lines}>
        <Skeleton width="62%" height={14} />
        <Skeleton width="38%" height={12} />
      </View>
    </View>
  );
}

export function SkeletonList({
  rowCount = 4,
}: {
  rowCount?: number;
}): ReactNode {
  return (
    <View accessible role="progressbar" aria-label="Loading">
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <SkeletonRow key={index} />
        ))}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: spacing.lg,
    paddingVertical: 11,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
