const NUMBER_FORMAT = new Intl.NumberFormat(undefined, {
  maximumFractionDigits: 1,
});

export function formatNumber(value: number): string {
  return NUMBER_FORMAT.format(value);
}

/** "350 m" or "3.4 km" */
export function formatDistance(distanceM: number): string {
  const roundedDistanceM = Math.round(distanceM);
  return roundedDistanceM < 1000
    ? `${formatNumber(roundedDistanceM)} m`
    : `${formatNumber(distanceM / 1000)} km`;
}
