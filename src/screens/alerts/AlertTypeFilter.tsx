import type { AlertType } from '@pipit/domain/types/alert';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from '../../components/fields/Chip';
import { spacing } from '../../theme/tokens';

const OPTIONS: { label: string; types?: readonly AlertType[] }[] = [
  { label: 'All' },
  { label: 'SOS', types: ['sos'] },
  {
    label: 'Fences',
    types: [
      'fence_enter',
      'fence_leave',
      'arrival_missed',
      'arrival_unconfirmed',
      'arrival_late',
    ],
  },
  { label: 'Battery', types: ['low_battery'] },
  { label: 'Watch off', types: ['watch_off'] },
];

interface AlertTypeFilterProps {
  /** Undefined selects all types. */
  value?: readonly AlertType[];
  onChange: (types?: readonly AlertType[]) => void;
}

export function AlertTypeFilter({
  value,
  onChange,
}: AlertTypeFilterProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Type of alert">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {OPTIONS.map(({ label, types }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={types === value}
            onPress={() => onChange(types)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.xs,
    gap: 6,
  },
});
