import type { TimelineEntry } from '@pipit/domain/track/timeline';
import { useState } from 'react';
import { useObservedValue } from '../useObservableValue';
import { useDaySelection, type DaySelection } from './useDaySelection';
import { useDayTrack, type DayTrack } from './useDayTrack';
import { usePlayback, type Playback } from './usePlayback';

export interface TrackReplay extends DayTrack {
  daySelection: DaySelection;
  playback: Playback;
  /** Undefined once playback has left the entry's point. */
  selectedEntry?: TimelineEntry;
  selectEntry: (entry: TimelineEntry) => void;
}

export function useTrackReplay(watchId: string): TrackReplay {
  const daySelection = useDaySelection();
  const dayTrack = useDayTrack(watchId, daySelection.selectedDay);
  const playback = usePlayback(Math.max(0, dayTrack.track.points.length - 1));
  const [selectedId, setSelectedId] = useState<string>();
  const selectedEntry = useObservedValue(playback.position, position =>
    dayTrack.timeline.find(
      ({ id, pointIndex }) => pointIndex === position && id === selectedId,
    ),
  );

  return {
    ...dayTrack,
    playback,
    selectedEntry,
    selectEntry(entry) {
      setSelectedId(entry.id);
      playback.pauseAt(entry.pointIndex);
    },
    daySelection: {
      ...daySelection,
      selectDay(time, dayOffset) {
        playback.pauseAt(0);
        daySelection.selectDay(time, dayOffset);
      },
    },
  };
}
