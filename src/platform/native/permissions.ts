import notifee, { AuthorizationStatus } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Linking, Platform } from 'react-native';
import {
  Camera,
  type CameraPermissionRequestResult,
  type CameraPermissionStatus,
} from 'react-native-vision-camera';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from '../adapters';

/** Set once the notification permission was requested or granted. */
const IS_DETERMINED_KEY = 'pipit/isNotificationPermissionDetermined';

interface Permission {
  getStatus(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
}

/**
 * Android reports a permission that was never requested as denied, and it
 * resets a one-time grant. There, only a request denied in this launch counts.
 */
function createCapturePermission(
  getNativeStatus: () => CameraPermissionStatus,
  requestNativePermission: () => Promise<CameraPermissionRequestResult>,
): Permission {
  let wasRequestDenied = false;
  return {
    async getStatus() {
      const nativeStatus = getNativeStatus();
      if (nativeStatus === 'granted') {
        return 'granted';
      }
      const isDenied =
        Platform.OS === 'android'
          ? wasRequestDenied
          : nativeStatus !== 'not-determined';
      return isDenied ? 'denied' : 'undetermined';
    },
    async requestPermission() {
      const status = await requestNativePermission();
      wasRequestDenied = status === 'denied';
      return status;
    },
  };
}

async function getNotificationStatus(): Promise<PermissionStatus> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  if (authorizationStatus >= AuthorizationStatus.AUTHORIZED) {
    await AsyncStorage.setItem(IS_DETERMINED_KEY, 'true');
    return 'granted';
  }
  // Android reports DENIED before the first request too.
  const isDenied =
    Platform.OS === 'android'
      ? (await AsyncStorage.getItem(IS_DETERMINED_KEY)) !== null
      : authorizationStatus === AuthorizationStatus.DENIED;
  return isDenied ? 'denied' : 'undetermined';
}

async function requestNotificationPermission(): Promise<PermissionStatus> {
  await notifee.requestPermission();
  await AsyncStorage.setItem(IS_DETERMINED_KEY, 'true');
  return getNotificationStatus();
}

export function createPermissions(): Permissions {
  const permissionsByName: Record<PermissionName, Permission> = {
    camera: createCapturePermission(
      () => Camera.getCameraPermissionStatus(),
      () => Camera.requestCameraPermission(),
    ),
    microphone: createCapturePermission(
      () => Camera.getMicrophonePermissionStatus(),
      () => Camera.requestMicrophonePermission(),
    ),
    notifications: {
      getStatus: getNotificationStatus,
      requestPermission: requestNotificationPermission,
    },
  };
  return {
    getStatus: name => permissionsByName[name].getStatus(),
    requestPermission: name => permissionsByName[name].requestPermission(),
    openSettings: () => Linking.openSettings(),
  };
}
