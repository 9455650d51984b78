import type { WithId } from '@pipit/domain/types/common';
import type { PushMessage } from '@pipit/domain/types/user';
import type { Unsubscribe } from './adapters';

/** The fields of a push message that select the screen to open. */
export type PushTarget = Pick<PushMessage, 'kind' | 'watchId' | 'alertId'>;

export interface PushGateway {
  /** Resolves to this installation's token, which is stable across launches. */
  register(): Promise<string>;
  /**
   * Receives the signed-in user's push messages until unsubscribed. The
   * gateway displays each message and calls listener once for it.
   */
  onMessage(listener: (message: WithId<PushMessage>) => void): Unsubscribe;
  /** Calls listener for each opened notification, including the one that launched the app. */
  onOpen(listener: (target: PushTarget) => void): Unsubscribe;
}

/** The system notification UI that a PushGateway displays messages with. */
export interface NotificationPresenter {
  /** A message of kind sos_acknowledged replaces the SOS notification with the same alertId. */
  displayNotification(message: WithId<PushMessage>): Promise<void>;
  onOpen: PushGateway['onOpen'];
  /** Keeps JavaScript running in the background, where the platform allows it. */
  startBackgroundService(): Promise<void>;
  /** Also removes every displayed notification. */
  stopBackgroundService(): Promise<void>;
}
