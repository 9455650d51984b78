import type { Place, PlatformAdapters } from '../../../src/platform/adapters';
import { CITIES } from '../../../src/platform/cities';
import { createPlaceSearch } from '../../../src/platform/placeSearch';
import type { Backend } from '../../../src/services/backend';
import { createPushGateway } from '../../../src/services/pushGateway';
import { getFeatures } from '../map/features';
import { MapMarker } from '../map/MapMarker';
import { MapCircle, MapPolyline } from '../map/MapShapes';
import { MapView } from '../map/MapView';
import { DateTimePicker } from '../picker/DateTimePicker';
import { createVoicePlayer, createVoiceRecorder } from './audio';
import { createNotificationPresenter } from './notificationPresenter';
import { photoPicker } from './photoPicker';
import { QrScanner } from './QrScanner';
import { connectivity, dialer, permissions, shareSheet } from './system';

const LANDMARKS: Place[] = getFeatures('landmark').map(({ name, lines }) => ({
  name,
  description: 'Maple Grove',
  ...lines[0][0],
}));

export function createPreviewAdapters(backend: Backend): PlatformAdapters {
  return {
    map: {
      View: MapView,
      Marker: MapMarker,
      Circle: MapCircle,
      Polyline: MapPolyline,
    },
    QrScanner,
    DateTimePicker,
    photoPicker,
    voiceRecorder: createVoiceRecorder(),
    voicePlayer: createVoicePlayer(),
    permissions,
    connectivity,
    dialer,
    shareSheet,
    pushGateway: createPushGateway(backend, createNotificationPresenter()),
    placeSearch: createPlaceSearch([...LANDMARKS, ...CITIES]),
  };
}
