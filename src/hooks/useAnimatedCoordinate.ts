import { interpolateCoordinate } from '@pipit/domain/geo';
import type { Coordinate } from '@pipit/domain/types/common';
import { useEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const MOVE_DURATION_MS = 600;

/** Interpolates in JavaScript, because Apple Maps rounds a marker animation under 1 s to 0. */
export function useAnimatedCoordinate({ lat, lng }: Coordinate): Coordinate {
  const isMotionReduced = useReducedMotion();
  const [coordinate, setCoordinate] = useState({ lat, lng });
  const coordinateRef = useRef(coordinate);

  useEffect(() => {
    const origin = coordinateRef.current;
    if (isMotionReduced || (origin.lat === lat && origin.lng === lng)) {
      return;
    }
    const startTime = Date.now();
    let frameId = requestAnimationFrame(function drawFrame() {
      const progress = (Date.now() - startTime) / MOVE_DURATION_MS;
      coordinateRef.current =
        progress < 1
          ? interpolateCoordinate(origin, { lat, lng }, 1 - (1 - progress) ** 3)
          : { lat, lng };
      setCoordinate(coordinateRef.current);
      if (progress < 1) {
        frameId = requestAnimationFrame(drawFrame);
      }
    });
    return () => cancelAnimationFrame(frameId);
  }, [isMotionReduced, lat, lng]);

  return isMotionReduced ? { lat, lng } : coordinate;
}
