/** Reduces levels to at most maxCount values, each the peak of an equal part. It never adds a value. */
export function downsampleLevels(
  levels: readonly number[],
  maxCount: number,
): number[] {
  const count = Math.min(levels.length, maxCount);
  const getStartIndex = (index: number): number =>
    Math.floor((index * levels.length) / count);
  return Array.from({ length: count }, (_, index) =>
    Math.max(...levels.slice(getStartIndex(index), getStartIndex(index + 1))),
  );
}
