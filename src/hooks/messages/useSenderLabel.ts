import type { Message } from '@pipit/domain/types/message';
import { useUserId } from '../useSession';
import { useGuardianships, useNickname } from '../useWatch';

/** Returns "Mia" or "Dad", or null for the user's own message. */
export function useSenderLabel(
  watchId: string,
  { senderType, senderUserId }: Message,
): string | null {
  const ownUserId = useUserId();
  const nickname = useNickname(watchId);
  const guardianships = useGuardianships(watchId);
  if (senderUserId === ownUserId) {
    return null;
  }
  if (senderType === 'watch') {
    return nickname;
  }
  return (
    guardianships.find(({ userId }) => userId === senderUserId)?.relationship ??
    'Guardian'
  );
}
