import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { ANIMATION_DURATION_MS, radii } from '../../theme/tokens';
import { Touchable } from '../Touchable';

const THUMB_TRAVEL = 20;

interface ToggleProps {
  /** Read by screen readers. */
  label: string;
  value: boolean;
  isDisabled?: boolean;
  onChange: (value: boolean) => void;
}

export function Toggle({
  label,
  value,
  isDisabled = false,
  onChange,
}: ToggleProps): ReactNode {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: ANIMATION_DURATION_MS,
        }),
      },
    ],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={[styles.target, isDisabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { justifyContent: 'center' },
  disabled: { opacity: 0.5 },
  track: {
    width: 50,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.controlTrack,
  },
  activeTrack: { backgroundColor: colors.primaryFill },
  thumb: {
    width: 26,
    height: 26,
    borderRadius: radii.pill,
    backgroundColor: colors.onFill,
  },
}));
