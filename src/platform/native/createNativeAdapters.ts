import { Platform } from 'react-native';
import type { Backend } from '../../services/backend';
import { createPushGateway } from '../../services/pushGateway';
import type { PlatformAdapters } from '../adapters';
import { CITIES } from '../cities';
import { createPlaceSearch } from '../placeSearch';
import { createConnectivity } from './connectivity';
import { AndroidDateTimePicker } from './dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from './dateTimePicker/IosDateTimePicker';
import { dialer } from './dialer';
import { MapMarker } from './map/MapMarker';
import { MapCircle, MapPolyline } from './map/MapShapes';
import { MapView } from './map/MapView';
import { createNotificationPresenter } from './notifications/notificationPresenter';
import { createPermissions } from './permissions';
import { photoPicker } from './photoPicker';
import { QrScanner } from './QrScanner';
import { shareSheet } from './shareSheet';
import { createVoicePlayer } from './voicePlayer';
import { createVoiceRecorder } from './voiceRecorder';

export function createNativeAdapters(backend: Backend): PlatformAdapters {
  return {
    map: {
      View: MapView,
      Marker: MapMarker,
      Circle: MapCircle,
      Polyline: MapPolyline,
    },
    QrScanner,
    DateTimePicker:
      Platform.OS === 'android' ? AndroidDateTimePicker : IosDateTimePicker,
    photoPicker,
    voiceRecorder: createVoiceRecorder(),
    voicePlayer: createVoicePlayer(),
    permissions: createPermissions(),
    connectivity: createConnectivity(),
    dialer,
    shareSheet,
    pushGateway: createPushGateway(backend, createNotificationPresenter()),
    placeSearch: createPlaceSearch(CITIES),
  };
}
