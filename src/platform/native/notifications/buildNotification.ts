import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type AndroidChannel,
  type Notification,
  type NotificationAndroid,
} from '@notifee/react-native';
import type { WithId } from '@pipit/domain/types/common';
import type { PushKind, PushMessage } from '@pipit/domain/types/user';
import { Platform } from 'react-native';
import type { PushTarget } from '../../push';
import {
  ALERT_CHANNEL,
  MESSAGE_CHANNEL,
  SERVICE_CHANNEL,
  SOS_CHANNEL,
} from './channels';

/** Notifee rejects null in data, so target is a PushTarget as JSON. */
export type NotificationData = { pushId: string; target: string };

const CHANNELS_BY_KIND: Record<PushKind, AndroidChannel> = {
  sos: SOS_CHANNEL,
  sos_test: SOS_CHANNEL,
  sos_acknowledged: ALERT_CHANNEL,
  alert: ALERT_CHANNEL,
  message: MESSAGE_CHANNEL,
};

const ANDROID_DEFAULTS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: '#C72F73',
  pressAction: { id: 'default' },
};

const ANDROID_ALARM: NotificationAndroid = {
  category: AndroidCategory.ALARM,
  visibility: AndroidVisibility.PUBLIC,
  loopSound: true,
  ongoing: true,
  // MainActivity is never shown over the lock screen: it would expose the whole app.
  fullScreenAction: { id: 'sos', launchActivity: 'app.pipit.SosActivity' },
};

export const SERVICE_NOTIFICATION: Notification = {
  id: 'connection',
  title: 'Pipit is ready for alerts',
  android: {
    ...ANDROID_DEFAULTS,
    channelId: SERVICE_CHANNEL.id,
    importance: AndroidImportance.LOW,
    asForegroundService: true,
    autoCancel: false,
    ongoing: true,
  },
};

/** Notifee parses title and body as HTML on Android. */
function escapeText(text: string): string {
  return Platform.OS === 'android'
    ? text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')
    : text;
}

/** An SOS, its repeats and its acknowledgement share one notification. */
export function getNotificationId(message: WithId<PushMessage>): string {
  return message.alertId ? `${message.watchId}/${message.alertId}` : message.id;
}

export function buildNotification(
  message: WithId<PushMessage>,
  isAppActive: boolean,
): Notification {
  const { kind, watchId, alertId } = message;
  const target: PushTarget = { kind, watchId, alertId };
  const data: NotificationData = {
    pushId: message.id,
    target: JSON.stringify(target),
  };
  const channel = CHANNELS_BY_KIND[kind];
  const body = escapeText(message.body);
  return {
    id: getNotificationId(message),
    title: escapeText(message.title),
    body,
    data,
    android: {
      ...ANDROID_DEFAULTS,
      channelId: channel.id,
      // Android 7 has no channels and reads importance and sound from the notification.
      importance: channel.importance,
      sound: channel.sound,
      timestamp: message.createdAt,
      showTimestamp: true,
      ...(body !== '' && { style: { type: AndroidStyle.BIGTEXT, text: body } }),
      // The active app opens the SOS screen itself.
      ...(kind === 'sos' && !isAppActive && ANDROID_ALARM),
    },
    ios: {
      threadId: watchId,
      ...(channel === SOS_CHANNEL
        ? { sound: 'sos.wav', interruptionLevel: 'timeSensitive' }
        : { sound: 'default' }),
    },
  };
}
