import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { radii } from '../../theme/tokens';

const PULSE_DURATION_MS = 800;
const PULSE_SCALE = 1.1;

interface SosRingsProps {
  ringWidth: number;
  isPulsing: boolean;
  children: ReactNode;
}

/** Two translucent rings around a circular image. */
export function SosRings({
  ringWidth,
  isPulsing,
  children,
}: SosRingsProps): ReactNode {
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.value }],
  }));

  useEffect(() => {
    if (isPulsing && !isMotionReduced) {
      scale.value = withRepeat(
        withTiming(PULSE_SCALE, { duration: PULSE_DURATION_MS }),
        -1,
        true,
      );
      return () => {
        cancelAnimation(scale);
        scale.value = 1;
      };
    }
  }, [isMotionReduced, isPulsing, scale]);

  return (
    <View style={{ padding: 2 * ringWidth }}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.ring,
          { padding: ringWidth },
          animatedStyle,
        ]}
      >
        <View style={styles.ring} />
      </Animated.View>
      <View style={styles.outline}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: {
    flex: 1,
    borderRadius: radii.pill,
    backgroundColor: colors.onFillTint,
  },
  outline: {
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.onFill,
  },
}));
