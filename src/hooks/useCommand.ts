import { COMMAND_TIMEOUT_MS } from '@pipit/domain/limits';
import type {
  ActionCommandType,
  Command,
  CommandState,
} from '@pipit/domain/types/command';
import { useEffect, useEffectEvent, useState } from 'react';
import { createCommand, subscribeToCommand } from '../services/commandService';
import { subscribeWithRetry } from '../services/retry';
import { useAction } from './useAction';
import { useIsAppActive } from './useIsAppActive';
import { useSession } from './useSession';

export type CommandResult = Exclude<CommandState, 'queued' | 'sent'>;

export interface CommandProgress {
  sendCommand: () => Promise<boolean>;
  isPending: boolean;
  /** True between delivery to the watch and the result. */
  isDelivered: boolean;
}

/** Sends a locate, listen or ring command and reports its result once. */
export function useCommand(
  watchId: string,
  type: ActionCommandType,
  onResult: (result: CommandResult) => void,
): CommandProgress {
  const session = useSession();
  const isAppActive = useIsAppActive();
  const [commandId, setCommandId] = useState<string | null>(null);
  const [isDelivered, setIsDelivered] = useState(false);
  const creation = useAction(async () =>
    setCommandId(await createCommand(session, watchId, { type, payload: {} })),
  );

  const handleState = useEffectEvent((state: CommandState) => {
    setIsDelivered(state === 'sent');
    if (state !== 'queued' && state !== 'sent') {
      setCommandId(null);
      onResult(state);
    }
  });

  useEffect(() => {
    if (!commandId) {
      return;
    }
    return subscribeWithRetry<Command | null>(
      observer => subscribeToCommand(session, watchId, commandId, observer),
      {
        onData: command => command && handleState(command.state),
      },
    );
  }, [commandId, session, watchId]);

  // The server's timeout does not reach a phone that has lost its connection. In the
  // background, as during a Listen call, the result may only be waiting for the app to resume.
  useEffect(() => {
    if (!commandId || !isAppActive) {
      return;
    }
    const timer = setTimeout(() => handleState('timeout'), COMMAND_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [commandId, isAppActive]);

  return {
    sendCommand: creation.run,
    isPending: creation.isPending || commandId !== null,
    isDelivered,
  };
}
