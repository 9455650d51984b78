import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../contexts/ThemeContext';
import type { Theme } from '../theme/themes';

type GradientName = keyof Theme['gradients'];

const END_X: Record<GradientName, number> = {
  backdrop: 0.25,
  primary: 1,
  danger: 0.2,
};

interface GradientProps {
  name: GradientName;
  borderRadius?: number;
}

/** Fills its parent, behind the siblings that follow it. */
export function Gradient({ name, borderRadius }: GradientProps): ReactNode {
  const stopColors = useTheme().gradients[name];
  const gradientId = useId();
  return (
    <View
      aria-hidden
      style={[StyleSheet.absoluteFill, styles.container, { borderRadius }]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 100 100"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={END_X[name]} y2={1}>
            {stopColors.map((color, index) => (
              <Stop
                key={color}
                offset={index / (stopColors.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={100} height={100} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
});
