import { nativeCamera, nativeNotifee } from './support/nativeModules';
import { AuthorizationStatus } from '@notifee/react-native';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { createPermissions } from '../../src/platform/native/permissions';
import { describeOn } from './support/platform';

function setNotificationStatus(authorizationStatus: AuthorizationStatus) {
  nativeNotifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus,
  });
  nativeNotifee.requestPermission.mockResolvedValue({ authorizationStatus });
}

beforeEach(() => AsyncStorage.clear());

describe.each([
  [
    'camera',
    nativeCamera.getCameraPermissionStatus,
    nativeCamera.requestCameraPermission,
  ],
  [
    'microphone',
    nativeCamera.getMicrophonePermissionStatus,
    nativeCamera.requestMicrophonePermission,
  ],
] as const)('%s', (name, getNativeStatus, requestNativePermission) => {
  async function denyRequest() {
    const permissions = createPermissions();
    getNativeStatus.mockReturnValue('denied');
    requestNativePermission.mockResolvedValue('denied');
    await permissions.requestPermission(name);
    return permissions;
  }

  it('is denied after a denied request', async () => {
    const permissions = await denyRequest();

    expect(await permissions.getStatus(name)).toBe('denied');
  });

  it('is granted when the settings allow it after a denied request', async () => {
    const permissions = await denyRequest();

    getNativeStatus.mockReturnValue('granted');

    expect(await permissions.getStatus(name)).toBe('granted');
  });

  describeOn('android', () => {
    it('is undetermined before the first request', async () => {
      getNativeStatus.mockReturnValue('denied');

      expect(await createPermissions().getStatus(name)).toBe('undetermined');
    });
  });

  describeOn('ios', () => {
    it.each([
      ['not-determined', 'undetermined'],
      ['denied', 'denied'],
      ['restricted', 'denied'],
    ])('maps %s to %s', async (nativeStatus, expectedStatus) => {
      getNativeStatus.mockReturnValue(nativeStatus);

      expect(await createPermissions().getStatus(name)).toBe(expectedStatus);
    });
  });
});

describe('notifications', () => {
  it('is granted when the user accepts', async () => {
    setNotificationStatus(AuthorizationStatus.AUTHORIZED);

    expect(await createPermissions().requestPermission('notifications')).toBe(
      'granted',
    );
  });

  it('stays denied at the launch after a denied request', async () => {
    setNotificationStatus(AuthorizationStatus.DENIED);
    await createPermissions().requestPermission('notifications');

    expect(await createPermissions().getStatus('notifications')).toBe('denied');
  });

  it('is denied when it is revoked in the settings without any request', async () => {
    setNotificationStatus(AuthorizationStatus.AUTHORIZED);
    await createPermissions().getStatus('notifications');

    setNotificationStatus(AuthorizationStatus.DENIED);

    expect(await createPermissions().getStatus('notifications')).toBe('denied');
  });

  it('is undetermined before the first request', async () => {
    setNotificationStatus(
      Platform.OS === 'ios'
        ? AuthorizationStatus.NOT_DETERMINED
        : AuthorizationStatus.DENIED,
    );

    expect(await createPermissions().getStatus('notifications')).toBe(
      'undetermined',
    );
  });
});
