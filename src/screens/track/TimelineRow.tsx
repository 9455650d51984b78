import type { TimelineEntry } from '@pipit/domain/track/timeline';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import RouteOff from 'lucide-react-native/icons/route-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { formatDuration } from '../../format/time';
import { formatEntryTitle, formatTimeRange } from '../../format/track';
import { radii, spacing } from '../../theme/tokens';
import { getStopIcon } from './StopLabel';

interface TimelineRowProps {
  entry: TimelineEntry;
  isSelected: boolean;
  onSelect: () => void;
  /** Adds the button "Add a fence here". */
  onAddGeofence?: () => void;
}

export function TimelineRow({
  entry,
  isSelected,
  onSelect,
  onAddGeofence,
}: TimelineRowProps): ReactNode {
  const styles = useStyles();
  const isStop = entry.kind === 'stop';
  const tone = isStop ? 'info' : 'neutral';
  const title = formatEntryTitle(entry);
  const timeRange = formatTimeRange(entry);
  const duration = formatDuration(entry.endTime - entry.startTime);
  return (
    <View style={[styles.row, isSelected && styles.selected]}>
      <ListRow
        icon={isStop ? getStopIcon(entry) : RouteOff}
        tone={isSelected ? 'primary' : tone}
        title={title}
        subtitle={timeRange}
        value={duration}
        accessibilityLabel={`${title}, ${timeRange}, ${duration}${isSelected ? ', selected' : ''}`}
        onPress={onSelect}
      />
      {onAddGeofence && (
        <Button
          label="Add a fence here"
          icon={MapPinPlus}
          variant="tinted"
          isCompact
          onPress={onAddGeofence}
          style={styles.button}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    borderLeftWidth: spacing.xs,
    borderColor: colors.surface,
    paddingRight: spacing.xs,
  },
  selected: { borderColor: colors.primaryFill, backgroundColor: colors.inset },
  button: {
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    borderRadius: radii.tile,
  },
}));
