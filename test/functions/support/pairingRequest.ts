/** Builds a valid pairWatch request for a typed IMEI. */
export function buildPairingRequest(imei: string, overrides: object = {}) {
  return {
    imei,
    nickname: 'Leo',
    simE164: '+15415550188',
    relationship: 'Mom',
    timeZone: 'America/Los_Angeles',
    ...overrides,
  };
}
