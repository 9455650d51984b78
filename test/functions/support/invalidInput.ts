import fc from 'fast-check';

/** Generates any JSON value, any string, and the edge cases of ids, times and numbers. */
export const fieldValueArbitrary = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    undefined,
    '',
    '.',
    '..',
    'a/b',
    '__name__',
    'unknown',
    '\0',
    '\ud800',
    'x'.repeat(200),
    'x'.repeat(2000),
    'x'.repeat(100_000),
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '2027-02-30T00:00:00Z',
    1e308,
    -1e308,
    -1,
    0.5,
  ),
);

/** Generates copies of validItem in which one field is replaced. */
export function corruptField(validItem: object) {
  return fc
    .tuple(fc.constantFrom(...Object.keys(validItem)), fieldValueArbitrary)
    .map(([key, value]) => ({ ...validItem, [key]: value }));
}
