import type { WithId } from '@pipit/domain/types/common';
import type { Message } from '@pipit/domain/types/message';

/** Builds a text that the user "sam" is sending. */
export function buildMessage(
  id: string,
  overrides: Partial<Message> = {},
): WithId<Message> {
  return {
    id,
    senderType: 'guardian',
    senderUserId: 'sam',
    kind: 'text',
    text: id,
    status: 'sending',
    createdAt: 1000,
    ...overrides,
  };
}
