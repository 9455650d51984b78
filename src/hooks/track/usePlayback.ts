import {
  advancePosition,
  type PlaybackSpeed,
} from '@pipit/domain/track/playback';
import { useEffect, useState } from 'react';
import { useIsScreenVisible } from '../useIsScreenVisible';
import {
  useObservableValue,
  type ObservableValue,
} from '../useObservableValue';

export interface Playback {
  /** A fractional point index. It changes on every frame, so it is not React state. */
  position: ObservableValue<number>;
  isPlaying: boolean;
  speed: PlaybackSpeed;
  setSpeed: (speed: PlaybackSpeed) => void;
  /** At the last point, it plays from the start. */
  togglePlayback: () => void;
  pauseAt: (position: number) => void;
  /** Playback is suspended while isScrubbing is true. */
  setIsScrubbing: (isScrubbing: boolean) => void;
}

export function usePlayback(lastIndex: number): Playback {
  const position = useObservableValue(0);
  const [isPlaying, setIsPlaying] = useState(false);
  const [isScrubbing, setIsScrubbing] = useState(false);
  const [speed, setSpeed] = useState<PlaybackSpeed>(1);
  const isAdvancing = useIsScreenVisible() && isPlaying && !isScrubbing;

  useEffect(() => {
    if (!isAdvancing) {
      return;
    }
    let previousFrameTime: number | undefined;
    let frameId = requestAnimationFrame(function drawFrame(frameTime) {
      const elapsedMs = frameTime - (previousFrameTime ?? frameTime);
      const nextPosition = advancePosition(
        position.getValue(),
        elapsedMs,
        speed,
      );
      previousFrameTime = frameTime;
      position.setValue(Math.min(nextPosition, lastIndex));
      if (nextPosition < lastIndex) {
        frameId = requestAnimationFrame(drawFrame);
      } else {
        setIsPlaying(false);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [isAdvancing, lastIndex, position, speed]);

  function togglePlayback(): void {
    if (!isPlaying && position.getValue() >= lastIndex) {
      position.setValue(0);
    }
    setIsPlaying(!isPlaying);
  }

  function pauseAt(nextPosition: number): void {
    setIsPlaying(false);
    position.setValue(nextPosition);
  }

  return {
    position,
    isPlaying,
    speed,
    setSpeed,
    togglePlayback,
    pauseAt,
    setIsScrubbing,
  };
}
