import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import type { Tone } from '../theme/themes';
import { radii, spacing } from '../theme/tokens';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: IconGlyph;
  tone?: Tone;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

export function Banner({
  icon,
  tone = 'warning',
  title,
  message,
  action,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <Icon glyph={icon} color={tone} />
      <View accessible aria-live="polite" style={styles.text}>
        <Text variant="label" color={tone}>
          {title}
        </Text>
        {message !== undefined && (
          <Text variant="secondary" color={tone}>
            {message}
          </Text>
        )}
      </View>
      {action && (
        <Touchable onPress={() => action.onPress()} style={styles.action}>
          <Text variant="label" color={tone}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingHorizontal: spacing.lg,
    borderRadius: radii.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1, paddingVertical: spacing.md },
  action: { maxWidth: '35%', alignItems: 'flex-end', justifyContent: 'center' },
});
