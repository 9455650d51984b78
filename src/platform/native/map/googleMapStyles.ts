import type { MapStyleElement } from 'react-native-maps';
import type { MapViewProps } from '../../map';

const HIDDEN_BUSINESSES: MapStyleElement = {
  featureType: 'poi.business',
  stylers: [{ visibility: 'off' }],
};

function createColorRule(
  featureType: string,
  elementType: string,
  color: string,
): MapStyleElement {
  return { featureType, elementType, stylers: [{ color }] };
}

/** Android only. Apple Maps has its own dark appearance. */
export const GOOGLE_MAP_STYLES: Record<
  MapViewProps['colorScheme'],
  MapStyleElement[]
> = {
  light: [HIDDEN_BUSINESSES],
  dark: [
    createColorRule('all', 'geometry', '#1E2130'),
    createColorRule('all', 'labels.text.fill', '#ABA5BF'),
    createColorRule('all', 'labels.text.stroke', '#1E2130'),
    createColorRule('landscape.man_made', 'geometry.stroke', '#393A50'),
    createColorRule('poi.park', 'geometry', '#1D3733'),
    createColorRule('poi.school', 'geometry', '#33302F'),
    createColorRule('road', 'geometry.fill', '#33374B'),
    createColorRule('road.arterial', 'geometry.fill', '#474B64'),
    createColorRule('road.highway', 'geometry.fill', '#474B64'),
    createColorRule('transit.line', 'geometry', '#393A50'),
    createColorRule('water', 'geometry', '#1B3154'),
    HIDDEN_BUSINESSES,
  ],
};
