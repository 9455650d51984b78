import type { Weekday } from '@pipit/domain/types/common';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { formatWeekday, WEEKDAYS } from '../../format/weekdays';
import { radii, sizes, spacing } from '../../theme/tokens';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';

interface WeekdayFieldProps {
  label: string;
  value: Weekday[];
  errorMessage?: string;
  onChange: (weekdays: Weekday[]) => void;
}

export function WeekdayField({
  label,
  value,
  errorMessage,
  onChange,
}: WeekdayFieldProps): ReactNode {
  const styles = useStyles();
  // On a 320 pt screen, seven touch targets extend into the screen's padding.
  const spareWidth =
    useWindowDimensions().width -
    2 * spacing.screen -
    WEEKDAYS.length * sizes.touchTarget;

  function toggleWeekday(weekday: Weekday): void {
    onChange(
      value.includes(weekday)
        ? value.filter(selected => selected !== weekday)
        : [...value, weekday].sort(),
    );
  }

  return (
    <Field label={label} errorMessage={errorMessage}>
      <View
        style={[styles.row, { marginHorizontal: Math.min(0, spareWidth / 2) }]}
      >
        {WEEKDAYS.map(weekday => {
          const isSelected = value.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={formatWeekday(weekday, 'long')}
              aria-checked={isSelected}
              onPress={() => toggleWeekday(weekday)}
              style={styles.target}
            >
              <View style={[styles.day, isSelected && styles.selectedDay]}>
                <Text variant="label" color={isSelected ? 'surface' : 'text'}>
                  {formatWeekday(weekday, 'narrow')}
                </Text>
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  target: {
    flexGrow: 1,
    maxWidth: 56,
    alignItems: 'center',
    justifyContent: 'center',
  },
  day: {
    minWidth: 40,
    minHeight: 40,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedDay: { borderColor: colors.text, backgroundColor: colors.text },
}));
