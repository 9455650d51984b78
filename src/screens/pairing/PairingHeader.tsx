import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Header } from '../../components/Header';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { radii, spacing } from '../../theme/tokens';

const STEP_NUMBERS = [1, 2, 3] as const;

export function PairingHeader({
  stepNumber,
}: {
  stepNumber: (typeof STEP_NUMBERS)[number];
}): ReactNode {
  const styles = useStyles();
  return (
    <>
      <Header title="Pair a watch" />
      <View
        accessible
        role="progressbar"
        aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
        style={styles.steps}
      >
        {STEP_NUMBERS.map(number => (
          <View
            key={number}
            style={[styles.step, number <= stepNumber && styles.reachedStep]}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  steps: {
    marginHorizontal: spacing.screen,
    marginVertical: spacing.sm,
    flexDirection: 'row',
    gap: 6,
  },
  step: {
    flex: 1,
    height: 4,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  reachedStep: { backgroundColor: colors.primaryFill },
}));
