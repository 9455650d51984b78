import { layOutLabels, type Rectangle } from '@pipit/domain/track/labelLayout';
import { fitViewport, scaleProjection } from '@pipit/domain/track/viewport';
import fc from 'fast-check';

const BOUNDS = { width: 350, height: 380 };
const MARGIN = { x: 25, y: 50 };

fc.configureGlobal({ seed: 20270108 });

describe('fitViewport', () => {
  it('is narrow for a segment across the antimeridian', () => {
    const { region } = fitViewport(
      [
        { lat: -16.8, lng: 179.9995 },
        { lat: -16.8, lng: -179.9995 },
      ],
      BOUNDS,
      MARGIN,
    );

    expect(Math.abs(region.lng)).toBeCloseTo(180);
    expect(region.lngDelta).toBeLessThan(0.01);
  });

  it('projects the ends of a north-south track onto the margins', () => {
    const coordinates = [
      { lat: 61, lng: 10 },
      { lat: 60, lng: 10 },
    ];

    const { projectCoordinate } = fitViewport(coordinates, BOUNDS, MARGIN);

    expect(coordinates.map(projectCoordinate)).toEqual([
      { x: 175, y: expect.closeTo(50) },
      { x: 175, y: expect.closeTo(330) },
    ]);
  });
});

it.each([
  { scale: 2, expectedWidth: 700, expectedPoint: { x: 150, y: 180 } },
  { scale: 0.5, expectedWidth: 350, expectedPoint: { x: 125, y: 140 } },
])(
  'scaleProjection by $scale moves (75, 90) to $expectedPoint',
  ({ scale, expectedWidth, expectedPoint }) => {
    const projection = {
      size: BOUNDS,
      projectCoordinate: () => ({ x: 75, y: 90 }),
    };

    const { size, projectCoordinate } = scaleProjection(projection, scale);

    expect(size.width).toBe(expectedWidth);
    expect(projectCoordinate({ lat: 0, lng: 0 })).toEqual(expectedPoint);
  },
);

describe('layOutLabels', () => {
  const label = { pin: { x: 175, y: 100 }, size: { width: 100, height: 28 } };
  const framesArbitrary = fc
    .array(
      fc.record({
        pin: fc.record({ x: fc.nat(BOUNDS.width), y: fc.nat(BOUNDS.height) }),
        size: fc.record({
          width: fc.integer({ min: 80, max: 250 }),
          height: fc.constant(28),
        }),
      }),
      { maxLength: 30, size: 'max' },
    )
    .map(labels =>
      layOutLabels(labels, { bounds: BOUNDS }).filter(frame => frame !== null),
    );

  function areDisjoint(first: Rectangle, second: Rectangle) {
    return (
      Math.max(first.x, second.x) >=
        Math.min(first.x + first.width, second.x + second.width) ||
      Math.max(first.y, second.y) >=
        Math.min(first.y + first.height, second.y + second.height)
    );
  }

  it('centers a label below its pin', () => {
    expect(layOutLabels([label], { bounds: BOUNDS })).toEqual([
      { x: 125, y: 113, width: 100, height: 28 },
    ]);
  });

  it('moves a label beside its pin to avoid an obstacle', () => {
    expect(
      layOutLabels([label], {
        bounds: BOUNDS,
        obstacles: [{ x: 167, y: 120, width: 16, height: 16 }],
      }),
    ).toMatchObject([{ x: 188, y: 86 }]);
  });

  it('moves a label off the route', () => {
    const routePoints = [
      { x: 175, y: 125 },
      { x: 200, y: 100 },
    ];

    expect(
      layOutLabels([label], { bounds: BOUNDS, routePoints }),
    ).toMatchObject([{ x: 62, y: 86 }]);
  });

  it('moves an earlier label out of the only frame of a later one', () => {
    const labels = [
      { x: 90, y: 20 },
      { x: 5, y: 5 },
    ].map(pin => ({ ...label, pin }));

    expect(layOutLabels(labels, { bounds: BOUNDS })).toMatchObject([
      { x: 103, y: 6 },
      { x: 0, y: 18 },
    ]);
  });

  it('omits the later label when no frame is free', () => {
    expect(
      layOutLabels([{ ...label }, { ...label }, { ...label }], {
        bounds: BOUNDS,
      }),
    ).toMatchObject([{ y: 113 }, { y: 59 }, null]);
  });

  it('never overlaps two labels', () => {
    fc.assert(
      fc.property(framesArbitrary, frames =>
        frames.every((frame, index) =>
          frames.slice(0, index).every(other => areDisjoint(frame, other)),
        ),
      ),
    );
  });

  it('keeps every label inside the bounds', () => {
    fc.assert(
      fc.property(framesArbitrary, frames =>
        frames.every(
          ({ x, y, width, height }) =>
            x >= 0 && y >= 0 && x + width <= 350 && y + height <= 380,
        ),
      ),
    );
  });
});
