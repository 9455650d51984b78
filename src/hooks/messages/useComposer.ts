import {
  getMessageLength,
  parseMessageText,
} from '@pipit/domain/input/messageText';
import { useEffect, useEffectEvent, useState } from 'react';
import { enqueueText } from '../../store/outboxThunks';
import { setDraft } from '../../store/slices/outboxSlice';
import { useIsScreenVisible } from '../useIsScreenVisible';
import { useAppDispatch, useAppSelector } from '../useStore';

/** Each save rewrites the whole offline copy, so keystrokes are debounced. */
const DRAFT_SAVE_DELAY_MS = 300;

export interface ComposerState {
  text: string;
  setText: (text: string) => void;
  /** The length that counts towards MAX_MESSAGE_LENGTH. */
  length: number;
  /** Set while text is too long. */
  errorMessage?: string;
  submitText: () => void;
  sendQuickReply: (text: string) => void;
}

/** Returns the composer's text, which is saved to the offline copy. */
function useDraft(watchId: string): [string, (text: string) => void] {
  const dispatch = useAppDispatch();
  const isScreenVisible = useIsScreenVisible();
  const [text, setText] = useState(
    useAppSelector(state => state.outbox[watchId]?.draft ?? ''),
  );
  const saveDraft = useEffectEvent(() => {
    dispatch(setDraft({ watchId, draft: text }));
  });

  useEffect(() => {
    const timer = setTimeout(() => saveDraft(), DRAFT_SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  // The timer does not outlive the screen, and may not fire in the background.
  useEffect(() => () => saveDraft(), [isScreenVisible]);

  return [text, setText];
}

export function useComposer(watchId: string): ComposerState {
  const dispatch = useAppDispatch();
  const [text, setText] = useDraft(watchId);
  const length = getMessageLength(text);
  const parsedText = parseMessageText(text);

  function submitText(): void {
    if (parsedText.isValid) {
      dispatch(enqueueText(watchId, parsedText.value));
      dispatch(setDraft({ watchId, draft: '' }));
      setText('');
    }
  }

  return {
    text,
    setText,
    length,
    errorMessage:
      parsedText.isValid || length === 0 ? undefined : parsedText.message,
    submitText,
    sendQuickReply: quickReply => dispatch(enqueueText(watchId, quickReply)),
  };
}
