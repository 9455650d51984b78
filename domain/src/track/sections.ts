import { isGap } from './buildTrack';
import type { TrackPoint } from './stops';

/** A part of the line. It shares its last point with the next section. */
export interface TrackSection {
  /** The index of points[0] in the track. */
  startIndex: number;
  points: TrackPoint[];
  isGap: boolean;
}

/** Splits the line at both ends of each gap, and after maxPointCount points. */
export function splitIntoSections(
  points: readonly TrackPoint[],
  maxPointCount: number = Infinity,
): TrackSection[] {
  const sections: TrackSection[] = [];
  for (let index = 0; index < points.length - 1; index += 1) {
    const from = points[index];
    const to = points[index + 1];
    const isGapSegment = isGap(from, to);
    const section = sections.at(-1);
    if (
      section?.isGap === isGapSegment &&
      section.points.length < maxPointCount
    ) {
      section.points.push(to);
    } else {
      sections.push({
        startIndex: index,
        points: [from, to],
        isGap: isGapSegment,
      });
    }
  }
  return sections;
}
