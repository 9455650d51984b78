export interface PairingCredentials {
  imei: string;
  /** URL-safe: letters, digits, `_` and `-`. */
  pairingToken: string;
}

const PAIRING_URI_PATTERN = /^pipit:\/\/pair\?imei=(\d{15})&token=([\w-]+)$/;

export function formatPairingUri({
  imei,
  pairingToken,
}: PairingCredentials): string {
  return `pipit://pair?imei=${imei}&token=${pairingToken}`;
}

/** Returns null when uri is not a Pipit pairing URI. */
export function parsePairingUri(uri: string): PairingCredentials | null {
  const match = PAIRING_URI_PATTERN.exec(uri.trim());
  return match && { imei: match[1], pairingToken: match[2] };
}
