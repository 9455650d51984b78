import { LOOPBACK_HOST, type Environment } from '../environments';
import type { CaughtMessage } from './startMailServer';

/** Returns the mail and SMS that the local mail server has received, oldest first. */
export async function fetchCaughtMessages({
  ports,
}: Environment): Promise<CaughtMessage[]> {
  const response = await fetch(
    `http://${LOOPBACK_HOST}:${ports.inbox}/messages`,
  );
  return response.json();
}
