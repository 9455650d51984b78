import type { WithId } from '@pipit/domain/types/common';
import type { PushMessage } from '@pipit/domain/types/user';
import type { PushGateway, PushTarget } from '../src/platform/push';

interface ScriptedPushGateway extends PushGateway {
  emitMessage(message: WithId<PushMessage>): void;
  /** With no listener yet, target is delivered to the first one, as on a cold start. */
  emitOpen(target: PushTarget): void;
}

/** Creates a fake PushGateway that emits only what its caller scripts. */
export function createScriptedPushGateway(
  token: string = 'scripted-push-token',
): ScriptedPushGateway {
  const messageListeners = new Set<(message: WithId<PushMessage>) => void>();
  const openListeners = new Set<(target: PushTarget) => void>();
  const launchTargets: PushTarget[] = [];

  return {
    register: async () => token,
    onMessage(listener) {
      messageListeners.add(listener);
      return () => messageListeners.delete(listener);
    },
    onOpen(listener) {
      openListeners.add(listener);
      launchTargets.splice(0).forEach(target => listener(target));
      return () => openListeners.delete(listener);
    },
    emitMessage(message) {
      messageListeners.forEach(listener => listener(message));
    },
    emitOpen(target) {
      if (openListeners.size === 0) {
        launchTargets.push(target);
      }
      openListeners.forEach(listener => listener(target));
    },
  };
}
