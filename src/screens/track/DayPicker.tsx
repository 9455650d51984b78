import { getDayRange } from '@pipit/domain/track/dayRange';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAdapters } from '../../contexts/DependenciesContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { formatTrackDay } from '../../format/track';
import type { DaySelection } from '../../hooks/track/useDaySelection';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { getRaisedStyle } from '../../theme/raisedStyle';
import { radii } from '../../theme/tokens';

export function DayPicker({
  selectedDay,
  firstDay,
  today,
  selectDay,
}: DaySelection): ReactNode {
  const styles = useStyles();
  const { DateTimePicker } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isNarrow = useIsNarrowWindow();
  const dayLabel = formatTrackDay(selectedDay, today);
  return (
    <View style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        label="Previous day"
        variant="plain"
        isDisabled={selectedDay <= firstDay}
        onPress={() => selectDay(selectedDay, -1)}
      />
      <Touchable
        aria-label={`Choose a day, ${dayLabel}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.day}
      >
        {!isNarrow && <Icon glyph={Calendar} size={18} color="primary" />}
        <Text variant="bodyStrong" isCentered style={styles.label}>
          {dayLabel}
        </Text>
      </Touchable>
      <IconButton
        icon={ChevronRight}
        label="Next day"
        variant="plain"
        isDisabled={selectedDay >= today}
        onPress={() => selectDay(selectedDay, 1)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title="Choose a day"
          value={new Date(selectedDay)}
          minimumDate={new Date(firstDay)}
          maximumDate={new Date(getDayRange(today).endTime - 1)}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={date => {
            setIsPickerOpen(false);
            selectDay(date.getTime());
          }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(theme => ({
  bar: {
    flex: 1,
    borderRadius: radii.pill,
    ...getRaisedStyle(theme),
    flexDirection: 'row',
    alignItems: 'center',
  },
  day: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  label: { flexShrink: 1 },
}));
