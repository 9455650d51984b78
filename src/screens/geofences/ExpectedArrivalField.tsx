import type { ExpectedArrival } from '@pipit/domain/types/geofence';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatExpectedArrival } from '../../format/geofence';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { spacing } from '../../theme/tokens';
import { ExpectedArrivalSheet } from './ExpectedArrivalSheet';

interface ExpectedArrivalFieldProps {
  watchId: string;
  value: ExpectedArrival | null;
  onChange: (value: ExpectedArrival | null) => void;
}

export function ExpectedArrivalField({
  watchId,
  value,
  onChange,
}: ExpectedArrivalFieldProps): ReactNode {
  const currentTime = useCurrentTime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const valueText = value ? formatExpectedArrival(value, currentTime) : 'Off';
  return (
    <>
      <Touchable
        aria-label={`Expected arrival, ${valueText}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetOpen(true);
        }}
        style={styles.row}
      >
        <Text variant="label" color="textSecondary" style={styles.label}>
          Expected arrival
        </Text>
        <Text
          variant="label"
          color={value ? 'text' : 'textSecondary'}
          style={styles.value}
        >
          {valueText}
        </Text>
        <Icon glyph={ChevronRight} size={18} color="textSecondary" />
      </Touchable>
      {isSheetOpen && (
        <ExpectedArrivalSheet
          watchId={watchId}
          value={value}
          onClose={arrival => {
            setIsSheetOpen(false);
            onChange(arrival);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    marginVertical: -6,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  label: { maxWidth: '50%' },
  value: { flex: 1, textAlign: 'right' },
});
