import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme/tokens';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface SegmentedControlProps<Value> {
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  isDisabled?: boolean;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  isDisabled = false,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.control}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <Text
                variant="label"
                color={isSelected ? 'primary' : 'textSecondary'}
                isCentered
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  control: {
    borderRadius: radii.control,
    backgroundColor: colors.inset,
    flexDirection: 'row',
  },
  target: { flex: 1, padding: spacing.xs },
  segment: { flexGrow: 1, borderRadius: radii.tile, justifyContent: 'center' },
  selectedSegment: {
    backgroundColor: colors.selectedSegment,
    boxShadow: shadows.floating,
  },
}));
