import type { ReactNode } from 'react';
import { createThemedStyles } from '../contexts/ThemeContext';
import { getRaisedStyle } from '../theme/raisedStyle';
import type { ColorName } from '../theme/themes';
import { radii, sizes } from '../theme/tokens';
import { Gradient } from './Gradient';
import { Icon, type IconGlyph } from './Icon';
import { Touchable } from './Touchable';

const ICON_COLORS = {
  raised: 'text',
  primary: 'onFill',
  tinted: 'primary',
  plain: 'text',
  dangerTinted: 'danger',
  onFill: 'onFill',
} satisfies Record<string, ColorName>;

interface IconButtonProps {
  icon: IconGlyph;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  variant?: keyof typeof ICON_COLORS;
  size?: number;
  isIconFilled?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'raised',
  size = sizes.touchTarget,
  isIconFilled,
  isDisabled = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[variant],
        { width: size, height: size },
        isDisabled && styles.disabled,
      ]}
    >
      {variant === 'primary' && (
        <Gradient name="primary" borderRadius={radii.pill} />
      )}
      <Icon
        glyph={icon}
        size={22}
        color={ICON_COLORS[variant]}
        isFilled={isIconFilled}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(theme => ({
  button: {
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.35 },
  raised: getRaisedStyle(theme),
  primary: {
    backgroundColor: theme.colors.primaryFill,
    boxShadow: theme.shadows.primary,
  },
  tinted: { backgroundColor: theme.colors.primaryTint },
  plain: {},
  dangerTinted: { backgroundColor: theme.colors.dangerTint },
  onFill: { backgroundColor: theme.colors.onFillTint },
}));
