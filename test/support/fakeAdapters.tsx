import { View } from 'react-native';
import { createScriptedPushGateway } from '../../dev/scriptedPushGateway';
import type {
  PermissionName,
  PermissionStatus,
} from '../../src/platform/adapters';
import { fakePlaceSearch } from './fakePlaceSearch';

export type PermissionStatuses = Partial<
  Record<PermissionName, PermissionStatus>
>;

/** Creates a component that exposes its props on a view with testID. */
function createFakeComponent(testID: string) {
  return (props: object) => <View testID={testID} {...props} />;
}

function createFakeConnectivity(isInitiallyConnected: boolean) {
  const listeners = new Set<(isConnected: boolean) => void>();
  let isCurrentlyConnected = isInitiallyConnected;
  return {
    onChange(listener: (isConnected: boolean) => void) {
      listeners.add(listener);
      listener(isCurrentlyConnected);
      return () => listeners.delete(listener);
    },
    setConnected(isConnected: boolean) {
      isCurrentlyConnected = isConnected;
      listeners.forEach(listener => listener(isConnected));
    },
  };
}

/** A permission is granted unless statuses says otherwise; a request grants an undetermined one. */
function createFakePermissions(statuses: PermissionStatuses) {
  return {
    statuses,
    getStatus: async (name: PermissionName) => statuses[name] ?? 'granted',
    requestPermission: jest.fn(async (name: PermissionName) => {
      statuses[name] = statuses[name] === 'denied' ? 'denied' : 'granted';
      return statuses[name];
    }),
    openSettings: jest.fn(async () => {}),
  };
}

export function createFakeAdapters(
  permissions: PermissionStatuses,
  isConnected: boolean,
) {
  return {
    map: {
      View: createFakeComponent('map'),
      Marker: createFakeComponent('map-marker'),
      Circle: createFakeComponent('map-circle'),
      Polyline: createFakeComponent('map-polyline'),
    },
    QrScanner: createFakeComponent('qr-scanner'),
    DateTimePicker: createFakeComponent('date-time-picker'),
    photoPicker: {
      pickPhoto: jest.fn().mockResolvedValue({
        mimeType: 'image/jpeg',
        contentBase64: 'cGhvdG8=',
      }),
    },
    voiceRecorder: {
      startRecording: jest.fn().mockResolvedValue(undefined),
      stopRecording: jest.fn().mockResolvedValue({
        mimeType: 'audio/mp4',
        contentBase64: 'Y2xpcA==',
      }),
    },
    voicePlayer: {
      startPlayback: jest.fn().mockResolvedValue(undefined),
      stopPlayback: jest.fn().mockResolvedValue(undefined),
    },
    permissions: createFakePermissions(permissions),
    connectivity: createFakeConnectivity(isConnected),
    dialer: { dialNumber: jest.fn().mockResolvedValue(undefined) },
    shareSheet: { shareText: jest.fn().mockResolvedValue(undefined) },
    pushGateway: createScriptedPushGateway(),
    placeSearch: fakePlaceSearch,
  };
}
