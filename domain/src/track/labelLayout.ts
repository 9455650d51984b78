import type { ScreenPoint, Size } from './viewport';

/** The distance from a pin's center to the near edge of its label. */
const LABEL_OFFSET = 13;
const MIN_LABEL_SPACING = 2;

export type Rectangle = ScreenPoint & Size;

function areOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width + MIN_LABEL_SPACING &&
    second.x < first.x + first.width + MIN_LABEL_SPACING &&
    first.y < second.y + second.height + MIN_LABEL_SPACING &&
    second.y < first.y + first.height + MIN_LABEL_SPACING
  );
}

/** Returns the frames below, right of, left of and above pin that lie inside bounds. */
function listCandidateFrames(
  pin: ScreenPoint,
  { width, height }: Size,
  bounds: Size,
): Rectangle[] {
  const maxX = bounds.width - width;
  const maxY = bounds.height - height;
  const centeredX = Math.max(0, Math.min(maxX, pin.x - width / 2));
  const centeredY = pin.y - height / 2;
  return [
    { x: centeredX, y: pin.y + LABEL_OFFSET },
    { x: pin.x + LABEL_OFFSET, y: centeredY },
    { x: pin.x - LABEL_OFFSET - width, y: centeredY },
    { x: centeredX, y: pin.y - LABEL_OFFSET - height },
  ]
    .filter(({ x, y }) => x >= 0 && x <= maxX && y >= 0 && y <= maxY)
    .map(origin => ({ ...origin, width, height }));
}

/**
 * Returns a frame for each label, inside bounds and clear of the labels before
 * it, or null if there is none. A frame that is also clear of obstacles is preferred.
 */
export function layOutLabels(
  labels: readonly { pin: ScreenPoint; size: Size }[],
  bounds: Size,
  obstacles: readonly Rectangle[],
): (Rectangle | null)[] {
  const frames: (Rectangle | null)[] = [];
  for (const { pin, size } of labels) {
    const freeFrames = listCandidateFrames(pin, size, bounds).filter(
      candidate =>
        !frames.some(frame => frame && areOverlapping(frame, candidate)),
    );
    const preferredFrame = freeFrames.find(
      candidate =>
        !obstacles.some(obstacle => areOverlapping(obstacle, candidate)),
    );
    frames.push(preferredFrame ?? freeFrames.at(0) ?? null);
  }
  return frames;
}
