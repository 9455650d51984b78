import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../contexts/ThemeContext';
import { radii, spacing } from '../theme/tokens';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 9;

/** An unread count on the top right corner of its parent, whose label must state the count. */
export function CountBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles();
  if (count === 0) {
    return null;
  }
  return (
    <View aria-hidden style={styles.anchor}>
      <View style={styles.badge}>
        <Text
          variant="caption"
          color="onFill"
          allowFontScaling={false}
          style={styles.count}
        >
          {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  anchor: {
    position: 'absolute',
    top: -8,
    left: 13,
    width: 36,
    alignItems: 'flex-start',
  },
  badge: {
    minWidth: 21,
    height: 21,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.primaryFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { fontWeight: '700' },
}));
