import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactNode } from 'react';
import { Icon } from '../../components/Icon';
import { Spinner } from '../../components/Spinner';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useIsCompactWindow } from '../../hooks/useIsCompactWindow';
import { getRaisedStyle } from '../../theme/raisedStyle';
import { radii, spacing } from '../../theme/tokens';

interface RefreshButtonProps {
  isPending: boolean;
  onPress: () => void;
}

export function RefreshButton({
  isPending,
  onPress,
}: RefreshButtonProps): ReactNode {
  const styles = useStyles();
  const hasLabel = !useIsCompactWindow();
  return (
    <Touchable
      aria-label="Refresh location"
      aria-busy={isPending}
      disabled={isPending}
      onPress={onPress}
      style={[styles.button, hasLabel && styles.labelledButton]}
    >
      {isPending ? <Spinner /> : <Icon glyph={RefreshCw} color="primary" />}
      {hasLabel && (
        <Text variant="bodyStrong" color="primary">
          {isPending ? 'Locating…' : 'Refresh location'}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(theme => ({
  button: {
    borderRadius: radii.pill,
    ...getRaisedStyle(theme),
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  labelledButton: { paddingHorizontal: spacing.lg, gap: spacing.sm },
}));
