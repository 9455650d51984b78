import type { ExpectedArrival } from '@pipit/domain/types/geofence';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { DISCARD_CONFIRMATION } from '../../components/Confirmation';
import { DateField } from '../../components/fields/DateField';
import { TimeField } from '../../components/fields/TimeField';
import { WeekdayField } from '../../components/fields/WeekdayField';
import { Sheet } from '../../components/Sheet';
import { SheetConfirmation } from '../../components/SheetConfirmation';
import { Text } from '../../components/Text';
import { getActivePauseDate } from '../../format/geofence';
import { getPhoneTimeZone } from '../../format/locale';
import { formatTimeZoneCity, getTimeZoneNames } from '../../format/timeZone';
import { SCHOOL_WEEKDAYS } from '../../format/weekdays';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useWatch } from '../../hooks/useWatch';

const DEFAULT_ARRIVAL: ExpectedArrival = {
  minuteOfDay: 8 * 60 + 30,
  weekdays: SCHOOL_WEEKDAYS,
  pausedUntil: null,
};

interface ExpectedArrivalSheetProps {
  watchId: string;
  value: ExpectedArrival | null;
  /** Receives the value to keep. */
  onClose: (value: ExpectedArrival | null) => void;
}

export function ExpectedArrivalSheet({
  watchId,
  value,
  onClose,
}: ExpectedArrivalSheetProps): ReactNode {
  const { nickname, timeZone } = useWatch(watchId);
  const currentTime = useCurrentTime();
  const [phoneTimeZone] = useState(getPhoneTimeZone);
  const [initialArrival] = useState(value ?? DEFAULT_ARRIVAL);
  const [arrival, setArrival] = useState(initialArrival);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const hasChanges = arrival !== initialArrival;
  const hasWeekdays = arrival.weekdays.length > 0;
  const discardChanges = (): void => onClose(value);

  if (isConfirmingDiscard) {
    return (
      <Sheet
        canSwipeToClose={false}
        onClose={() => setIsConfirmingDiscard(false)}
      >
        <SheetConfirmation
          {...DISCARD_CONFIRMATION}
          onConfirm={discardChanges}
          onCancel={() => setIsConfirmingDiscard(false)}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Expected arrival"
      canSwipeToClose={!hasChanges}
      onClose={hasChanges ? () => setIsConfirmingDiscard(true) : discardChanges}
    >
      <Text color="textSecondary">
        We’ll alert the family if {nickname} isn’t here on time.
      </Text>
      <TimeField
        label="Expected here by"
        value={arrival.minuteOfDay}
        hint={
          getTimeZoneNames(timeZone).includes(phoneTimeZone)
            ? undefined
            : `${formatTimeZoneCity(timeZone)} time, as on the watch.`
        }
        onChange={minuteOfDay => setArrival({ ...arrival, minuteOfDay })}
      />
      <WeekdayField
        label="On these days"
        value={arrival.weekdays}
        errorMessage={hasWeekdays ? undefined : 'Choose at least one day.'}
        onChange={weekdays => setArrival({ ...arrival, weekdays })}
      />
      <DateField
        label="Pause through"
        placeholder="Last day of a vacation"
        value={getActivePauseDate(arrival, currentTime)}
        initialDate={new Date(currentTime)}
        minimumDate={new Date(currentTime)}
        onChange={pausedUntil => setArrival({ ...arrival, pausedUntil })}
      />
      <View>
        <Button
          label={value ? 'Done' : 'Turn on'}
          isDisabled={!hasWeekdays}
          onPress={() => onClose(arrival)}
        />
        <Button
          label={value ? 'Turn off' : 'Cancel'}
          variant="plain"
          onPress={() => onClose(null)}
        />
      </View>
    </Sheet>
  );
}
