import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { createThemedStyles } from '../contexts/ThemeContext';
import type { ColorName } from '../theme/themes';
import { radii, sizes, spacing } from '../theme/tokens';
import { Gradient } from './Gradient';
import { Icon, type IconGlyph } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onFill',
  surface: 'primary',
  tinted: 'primary',
  plain: 'textSecondary',
  link: 'primary',
  danger: 'onFill',
  dangerTinted: 'danger',
} satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: IconGlyph;
  isCompact?: boolean;
  isPending?: boolean;
  isDisabled?: boolean;
  /** Replaces label for screen readers. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isPending = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        isCompact && styles.compact,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {variant === 'primary' && (
        <Gradient name="primary" borderRadius={radii.control} />
      )}
      {isPending ? (
        <Spinner color={color} />
      ) : (
        icon && <Icon glyph={icon} color={color} />
      )}
      <Text
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  button: {
    minHeight: sizes.button,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.lg },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primaryFill, boxShadow: shadows.primary },
  surface: { backgroundColor: colors.raised, boxShadow: shadows.card },
  tinted: { backgroundColor: colors.primaryTint },
  plain: {},
  link: {},
  danger: { backgroundColor: colors.dangerFill },
  dangerTinted: { backgroundColor: colors.dangerTint },
}));
