import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { radii, sizes } from '../../theme/tokens';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ChipProps {
  label: string;
  role?: 'button' | 'radio' | 'checkbox';
  /** Leave unset for the button role. */
  isSelected?: boolean;
  /** An icon or avatar before the label. */
  leading?: ReactNode;
  accessibilityLabel?: string;
  onPress: () => void;
}

export function Chip({
  label,
  role = 'button',
  isSelected,
  leading,
  accessibilityLabel = label,
  onPress,
}: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {leading}
        <Text
          variant="label"
          color={isSelected ? 'surface' : 'text'}
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  target: { justifyContent: 'center' },
  chip: {
    minWidth: sizes.touchTarget,
    minHeight: 38,
    paddingHorizontal: 13,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
}));
