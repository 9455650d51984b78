import type { GeofenceIconId } from '@pipit/domain/types/geofence';
import BookOpen from 'lucide-react-native/icons/book-open';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Heart from 'lucide-react-native/icons/heart';
import House from 'lucide-react-native/icons/house';
import MapPin from 'lucide-react-native/icons/map-pin';
import Trees from 'lucide-react-native/icons/trees';
import Volleyball from 'lucide-react-native/icons/volleyball';
import type { IconGlyph } from './Icon';

const GEOFENCE_ICONS: Record<GeofenceIconId, IconGlyph> = {
  home: House,
  school: GraduationCap,
  park: Trees,
  sports: Volleyball,
  library: BookOpen,
  family: Heart,
  pin: MapPin,
};

export function getGeofenceIcon(iconId: GeofenceIconId = 'pin'): IconGlyph {
  return GEOFENCE_ICONS[iconId];
}
