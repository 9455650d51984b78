import { layOutLabels, type Rectangle } from '@pipit/domain/track/labelLayout';
import { fitViewport } from '@pipit/domain/track/viewport';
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
      layOutLabels(labels, BOUNDS, []).filter(frame => frame !== null),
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
    expect(layOutLabels([label], BOUNDS, [])).toEqual([
      { x: 125, y: 113, width: 100, height: 28 },
    ]);
  });

  it('moves a label beside its pin to avoid an obstacle', () => {
    expect(
      layOutLabels([label], BOUNDS, [
        { x: 130, y: 120, width: 16, height: 16 },
      ]),
    ).toMatchObject([{ x: 188, y: 86 }]);
  });

  it('omits the later label when no frame is free', () => {
    expect(layOutLabels([label, label, label], BOUNDS, [])).toMatchObject([
      { y: 113 },
      { y: 59 },
      null,
    ]);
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
