import { PUSH_CONFIRMATION_TIMEOUT_MS } from '@pipit/domain/limits';
import type { WithId } from '@pipit/domain/types/common';
import type { PushMessage } from '@pipit/domain/types/user';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState } from 'react-native';
import { v4 as createUuid } from 'uuid';
import type { Unsubscribe } from '../platform/adapters';
import type { NotificationPresenter, PushGateway } from '../platform/push';
import { subscribeToUserId } from './authService';
import type { Backend, Session } from './backend';
import { measureClockOffsetMs } from './clockService';
import { subscribeToPushMessages } from './pushService';
import { requestWithRetry, subscribeWithRetry } from './retry';

const TOKEN_STORAGE_KEY = 'pipit/pushToken';

type MessageListener = (message: WithId<PushMessage>) => void;

/**
 * Calls listener once for each new message. One that is older than
 * PUSH_CONFIRMATION_TIMEOUT_MS is skipped, because an alert has gone out by SMS or
 * e-mail by then. A child's message has no such fallback, so it is skipped only
 * while the app is on screen and shows its unread count.
 */
function subscribeToNewMessages(
  session: Session,
  listener: MessageListener,
): Unsubscribe {
  let knownIds: Set<string> | undefined;
  const openSosAlertIds = new Set<string | null>();
  let clockOffsetMs: number | undefined;
  let latestMessages: WithId<PushMessage>[] | undefined;

  function emitNewMessages(): void {
    if (clockOffsetMs === undefined || !latestMessages) {
      return;
    }
    for (const message of latestMessages) {
      const isNew = knownIds
        ? !knownIds.has(message.id)
        : message.confirmedAt === null;
      const isRecent =
        Date.now() + clockOffsetMs - message.createdAt <
        PUSH_CONFIRMATION_TIMEOUT_MS;
      const silencesSos =
        message.kind === 'sos_acknowledged' &&
        openSosAlertIds.delete(message.alertId);
      const isOnlyNotice =
        message.kind === 'message' && AppState.currentState === 'background';
      if ((isNew && (isRecent || isOnlyNotice)) || silencesSos) {
        if (message.kind === 'sos') {
          openSosAlertIds.add(message.alertId);
        }
        listener(message);
      }
    }
    knownIds = new Set(latestMessages.map(message => message.id));
  }

  const cancelClockRequest = requestWithRetry(
    () => measureClockOffsetMs(session),
    offsetMs => {
      clockOffsetMs = offsetMs;
      emitNewMessages();
    },
  );
  const unsubscribe = subscribeWithRetry<WithId<PushMessage>[]>(
    observer => subscribeToPushMessages(session, observer),
    {
      onData(messages) {
        latestMessages = messages;
        emitNewMessages();
      },
    },
  );
  return () => {
    cancelClockRequest();
    unsubscribe();
  };
}

/**
 * Creates the PushGateway that listens to users/{uid}/pushMessages. It follows
 * the Auth session and not the React tree, which Android unmounts when the app
 * is swiped away while the foreground service keeps running.
 */
export function createPushGateway(
  backend: Backend,
  presenter: NotificationPresenter,
): PushGateway {
  const listeners = new Set<MessageListener>();
  let unsubscribe: Unsubscribe | undefined;

  async function displayMessage(message: WithId<PushMessage>): Promise<void> {
    await presenter.displayNotification(message);
    listeners.forEach(listener => listener(message));
  }

  subscribeToUserId(backend, userId => {
    unsubscribe?.();
    if (userId) {
      unsubscribe = subscribeToNewMessages(
        { ...backend, userId },
        displayMessage,
      );
    } else {
      presenter.stopBackgroundService();
    }
  });

  return {
    async register() {
      await presenter.startBackgroundService();
      const token =
        (await AsyncStorage.getItem(TOKEN_STORAGE_KEY)) ?? createUuid();
      await AsyncStorage.setItem(TOKEN_STORAGE_KEY, token);
      return token;
    },
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    onOpen: listener => presenter.onOpen(listener),
  };
}
