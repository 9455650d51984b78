import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../contexts/ThemeContext';
import type { Tone } from '../theme/themes';
import { radii, spacing } from '../theme/tokens';
import { Icon, type IconGlyph } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The action wraps below the text when less than this width, times the font scale, would remain. */
const MIN_CONTENT_WIDTH = 152;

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
  const flexBasis = MIN_CONTENT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Tint`] }]}>
      <View style={[styles.content, { flexBasis }]}>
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
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  content: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  text: { flex: 1, paddingVertical: spacing.md },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
