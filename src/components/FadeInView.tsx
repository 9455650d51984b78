import { useEffect, type ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { ANIMATION_DURATION_MS } from '../theme/tokens';

export function FadeInView({ style, ...props }: ViewProps): ReactNode {
  const opacity = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.value }));

  useEffect(() => {
    opacity.value = withTiming(1, { duration: ANIMATION_DURATION_MS });
  }, [opacity]);

  return <Animated.View style={[style, animatedStyle]} {...props} />;
}
