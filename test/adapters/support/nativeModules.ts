import { NativeModules } from 'react-native';

// The libraries' own JavaScript runs against these fakes of their native
// modules. Import this file before the adapter under test.

function createNativeModule<Name extends string>(...methodNames: Name[]) {
  return Object.fromEntries(
    ['addListener', 'removeListeners', ...methodNames].map(name => [
      name,
      jest.fn(async () => {}),
    ]),
  ) as Record<Name, jest.Mock>;
}

export const nativeNotifee = createNativeModule(
  'cancelAllNotificationsWithIds',
  'cancelDisplayedNotification',
  'cancelDisplayedNotifications',
  'createChannels',
  'displayNotification',
  'getInitialNotification',
  'getNotificationSettings',
  'requestPermission',
  'stopForegroundService',
);
export const nativeCamera = createNativeModule(
  'getCameraPermissionStatus',
  'getMicrophonePermissionStatus',
  'requestCameraPermission',
  'requestMicrophonePermission',
);
export const nativeDatePicker = createNativeModule('open', 'dismiss');
export const nativeTimePicker = createNativeModule('open', 'dismiss');
export const nativeImagePicker = createNativeModule('launchImageLibrary');
export const nativeNetInfo = createNativeModule('configure', 'getCurrentState');

Object.assign(NativeModules, {
  CameraDevices: {
    ...createNativeModule(),
    getConstants: () => ({ availableCameraDevices: [] }),
  },
  CameraView: nativeCamera,
  ImagePicker: nativeImagePicker,
  NotifeeApiModule: { ...nativeNotifee, ANDROID_API_LEVEL: 36 },
  RNCDatePicker: nativeDatePicker,
  RNCMaterialDatePicker: createNativeModule(),
  RNCMaterialTimePicker: createNativeModule(),
  RNCNetInfo: nativeNetInfo,
  RNCTimePicker: nativeTimePicker,
  RNMapsAirModule: createNativeModule(),
});

beforeEach(() => {
  jest.clearAllMocks();
});
