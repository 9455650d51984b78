import { AndroidImportance, type AndroidChannel } from '@notifee/react-native';

// Android keeps the importance and sound that a channel was first created
// with. Changing either in a release requires a new id.

export const SOS_CHANNEL: AndroidChannel = {
  id: 'sos',
  name: 'SOS',
  description: 'Your child pressed the SOS key',
  importance: AndroidImportance.HIGH,
  sound: 'sos',
  vibrationPattern: [300, 700, 300, 700],
};

export const ALERT_CHANNEL: AndroidChannel = {
  id: 'alerts',
  name: 'Alerts',
  description: 'Arriving, leaving, low battery and watch off',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

export const MESSAGE_CHANNEL: AndroidChannel = {
  id: 'messages',
  name: 'Messages',
  description: 'Messages from your child’s watch',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

export const SERVICE_CHANNEL: AndroidChannel = {
  id: 'connection',
  name: 'Staying connected',
  description: 'Shown while Pipit can receive alerts in the background',
  importance: AndroidImportance.LOW,
  badge: false,
  vibration: false,
};

export const CHANNELS = [
  SOS_CHANNEL,
  ALERT_CHANNEL,
  MESSAGE_CHANNEL,
  SERVICE_CHANNEL,
];
