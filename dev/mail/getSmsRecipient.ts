import { SMS_GATEWAY_DOMAIN } from '../environments';
import type { CaughtMessage } from './startMailServer';

/** Returns the E.164 number that message is addressed to, or null for an e-mail. */
export function getSmsRecipient({ to }: CaughtMessage): string | null {
  const [digits, domain] = to.split('@');
  return domain === SMS_GATEWAY_DOMAIN ? `+${digits}` : null;
}
