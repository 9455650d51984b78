import type { WithId } from '@pipit/domain/types/common';
import type { Message } from '@pipit/domain/types/message';
import { v4 as generateUuid } from 'uuid';
import type { RecordedClip } from '../platform/audio';
import { deleteClip, listClipIds, saveClip } from '../services/clipStorage';
import type { AppDispatch, RootState } from './createStore';
import { selectUnsentMessageIds } from './messageSelectors';
import { enqueueMessage } from './slices/outboxSlice';

type Thunk<Result> = (
  dispatch: AppDispatch,
  getState: () => RootState,
) => Result;

export interface Recording {
  clip: RecordedClip;
  durationS: number;
  levels: number[];
}

type MessageContent = Omit<
  WithId<Message>,
  'senderType' | 'senderUserId' | 'status' | 'createdAt'
>;

function buildOutgoingMessage(
  { account, device }: RootState,
  content: MessageContent,
): WithId<Message> {
  return {
    ...content,
    senderType: 'guardian',
    senderUserId: account.userId,
    status: 'sending',
    createdAt: Date.now() + device.clockOffsetMs,
  };
}

export function enqueueText(watchId: string, text: string): Thunk<void> {
  return (dispatch, getState) => {
    const message = buildOutgoingMessage(getState(), {
      id: generateUuid(),
      kind: 'text',
      text,
    });
    dispatch(enqueueMessage({ watchId, message }));
  };
}

/** Stores the clip first, so that the outbox never refers to a missing one. */
export function enqueueRecording(
  watchId: string,
  { clip, durationS, levels }: Recording,
): Thunk<Promise<void>> {
  return async (dispatch, getState) => {
    const id = generateUuid();
    await saveClip(id, clip);
    const message = buildOutgoingMessage(getState(), {
      id,
      kind: 'voice',
      audioUri: `media/${id}`,
      durationS,
      levels,
    });
    dispatch(enqueueMessage({ watchId, message }));
  };
}

/** Deletes each stored clip whose message is in no outbox. */
export function deleteUnreferencedClips(): Thunk<Promise<void>> {
  return async (_dispatch, getState) => {
    const clipIds = await listClipIds();
    const unsentIds = selectUnsentMessageIds(getState());
    await Promise.all(
      clipIds.filter(id => !unsentIds.includes(id)).map(deleteClip),
    );
  };
}
