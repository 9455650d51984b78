import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { createThemedStyles } from '../../contexts/ThemeContext';
import type { Tone } from '../../theme/themes';
import { radii, spacing } from '../../theme/tokens';
import { Icon, type IconGlyph } from '../Icon';
import { Text } from '../Text';

interface MapCaptionProps {
  icon: IconGlyph;
  tone: Tone;
  label: string;
  style?: StyleProp<ViewStyle>;
}

/** A line of text that floats above a map. Touches pass through it. */
export function MapCaption({
  icon,
  tone,
  label,
  style,
}: MapCaptionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.caption, style]}>
      <Icon glyph={icon} size={16} color={tone} />
      <Text variant="badge" style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  caption: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
    boxShadow: shadows.floating,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    pointerEvents: 'none',
  },
  label: { flexShrink: 1 },
}));
