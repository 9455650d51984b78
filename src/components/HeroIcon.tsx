import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import { useIsCompactWindow } from '../hooks/useIsCompactWindow';
import type { Tone } from '../theme/themes';
import { radii } from '../theme/tokens';
import { Icon, type IconGlyph } from './Icon';

const COMPACT_SCALE = 0.625;

interface HeroIconProps {
  icon: IconGlyph;
  tone?: Tone;
  size?: number;
}

/** The large circled icon above the title of a sheet, dialog or step. */
export function HeroIcon({
  icon,
  tone = 'primary',
  size: regularSize = 96,
}: HeroIconProps): ReactNode {
  const size = useIsCompactWindow() ? regularSize * COMPACT_SCALE : regularSize;
  const tint = { backgroundColor: useTheme().colors[`${tone}Tint`] };
  return (
    <View
      style={[
        styles.container,
        { width: size, height: size, padding: size / 10 },
      ]}
    >
      <View style={[StyleSheet.absoluteFill, styles.outerCircle, tint]} />
      <View style={[styles.innerCircle, tint]}>
        <Icon glyph={icon} color={tone} size={size * 0.36} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
  outerCircle: { borderRadius: radii.pill, opacity: 0.5 },
  innerCircle: {
    flex: 1,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
