import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import type { Tone } from '../theme/themes';
import { radii } from '../theme/tokens';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  icon?: IconGlyph;
  tone?: Tone;
  /** Replaces label for screen readers. */
  accessibilityLabel?: string;
}

export function Badge({
  label,
  icon,
  tone = 'neutral',
  accessibilityLabel,
}: BadgeProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon glyph={icon} size={15} color={tone} />}
      <Text
        variant="badge"
        color={tone}
        aria-label={accessibilityLabel}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
  },
  label: { flexShrink: 1 },
});
