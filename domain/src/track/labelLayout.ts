import type { ScreenPoint, Size } from './viewport';

/** The distance from a pin's center to the near edge of its label. */
const LABEL_OFFSET = 13;
/** The fallback beside a pin. It clears the child's marker when that is on the pin. */
const FAR_LABEL_OFFSET = 27;
const MIN_LABEL_SPACING = 2;

export type Rectangle = ScreenPoint & Size;

interface Label {
  pin: ScreenPoint;
  size: Size;
}

function areOverlapping(first: Rectangle, second: Rectangle): boolean {
  return (
    first.x < second.x + second.width + MIN_LABEL_SPACING &&
    second.x < first.x + first.width + MIN_LABEL_SPACING &&
    first.y < second.y + second.height + MIN_LABEL_SPACING &&
    second.y < first.y + first.height + MIN_LABEL_SPACING
  );
}

function countCoveredPoints(
  frame: Rectangle,
  points: readonly ScreenPoint[],
): number {
  return points.filter(({ x, y }) =>
    areOverlapping(frame, { x, y, width: 0, height: 0 }),
  ).length;
}

/** Returns the frames around pin that lie inside bounds, in order of preference. */
function listCandidateFrames(
  { pin, size: { width, height } }: Label,
  sideOffset: number,
  bounds: Size,
): Rectangle[] {
  const maxX = bounds.width - width;
  const maxY = bounds.height - height;
  const listOriginsAtY = (y: number): ScreenPoint[] =>
    [width / 2, LABEL_OFFSET, width - LABEL_OFFSET].map(pinInset => ({
      x: Math.max(0, Math.min(maxX, pin.x - pinInset)),
      y,
    }));
  const listSideOriginsAtY = (y: number): ScreenPoint[] => [
    { x: pin.x + sideOffset, y },
    { x: pin.x - sideOffset - width, y },
  ];
  return [
    ...listOriginsAtY(pin.y + LABEL_OFFSET),
    ...listSideOriginsAtY(pin.y - height / 2),
    ...listOriginsAtY(pin.y - LABEL_OFFSET - height),
    ...listSideOriginsAtY(pin.y - height),
  ]
    .filter(({ x, y }) => x >= 0 && x <= maxX && y >= 0 && y <= maxY)
    .map(origin => ({ ...origin, width, height }));
}

interface LayoutConstraints {
  bounds: Size;
  /** No label covers these. */
  obstacles?: readonly Rectangle[];
  /** A label covers as few of these as it can. */
  routePoints?: readonly ScreenPoint[];
}

/** Gives each label in turn its best free frame. A label without one is not in the result. */
function assignFrames(
  labels: readonly Label[],
  { bounds, obstacles = [], routePoints = [] }: LayoutConstraints,
): Map<Label, Rectangle> {
  const frames = new Map<Label, Rectangle>();
  for (const label of labels) {
    const occupiedFrames = [...obstacles, ...frames.values()];
    const [nearFrames, farFrames] = [LABEL_OFFSET, FAR_LABEL_OFFSET].map(
      sideOffset =>
        listCandidateFrames(label, sideOffset, bounds).filter(
          frame =>
            !occupiedFrames.some(occupied => areOverlapping(occupied, frame)),
        ),
    );
    const [bestCandidate] = (nearFrames.length > 0 ? nearFrames : farFrames)
      .map(frame => ({
        frame,
        coveredCount: countCoveredPoints(frame, routePoints),
      }))
      .sort((first, second) => first.coveredCount - second.coveredCount);
    if (bestCandidate) {
      frames.set(label, bestCandidate.frame);
    }
  }
  return frames;
}

/** Returns disjoint frames inside bounds. If not all labels fit, the earlier ones are kept and the rest get null. */
export function layOutLabels(
  labels: readonly Label[],
  constraints: LayoutConstraints,
): (Rectangle | null)[] {
  let frames = assignFrames(labels, constraints);
  const omittedLabels = labels.filter(label => !frames.has(label));
  if (omittedLabels.length > 0) {
    // An earlier label may have taken the only frame of a later one, although it had others.
    const reorderedFrames = assignFrames(
      [...omittedLabels, ...frames.keys()],
      constraints,
    );
    if ([...frames.keys()].every(label => reorderedFrames.has(label))) {
      frames = reorderedFrames;
    }
  }
  return labels.map(label => frames.get(label) ?? null);
}
