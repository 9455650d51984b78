import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { createThemedStyles } from '../contexts/ThemeContext';
import { radii, spacing } from '../theme/tokens';

interface CardProps extends ViewProps {
  isPadded?: boolean;
  /** For a card inside a sheet, dialog or panel. */
  isInset?: boolean;
}

export function Card({
  isPadded = true,
  isInset = false,
  style,
  ...props
}: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[
        isInset ? styles.inset : styles.raised,
        isPadded && styles.padded,
        style,
      ]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  raised: {
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  inset: { borderRadius: radii.card, backgroundColor: colors.inset },
  padded: { padding: spacing.lg, gap: spacing.md },
}));
