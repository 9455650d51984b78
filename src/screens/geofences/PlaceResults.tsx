import MapPin from 'lucide-react-native/icons/map-pin';
import Search from 'lucide-react-native/icons/search';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { getGeofenceIcon } from '../../components/geofenceIcons';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useAdapters } from '../../contexts/DependenciesContext';
import { useFamilyPlaces } from '../../hooks/geofences/useFamilyPlaces';
import { usePlaceSearch } from '../../hooks/geofences/usePlaceSearch';
import type { Place } from '../../platform/adapters';
import { createPlaceFilter } from '../../platform/placeSearch';
import { spacing } from '../../theme/tokens';

interface PlaceResultsProps {
  query: string;
  onSelect: (place: Place) => void;
}

/** Lists the family's own geofences first. An empty query lists all of them. */
export function PlaceResults({
  query,
  onSelect,
}: PlaceResultsProps): ReactNode {
  const { attribution } = useAdapters().placeSearch;
  const allFamilyPlaces = useFamilyPlaces();
  const { places, isSearching } = usePlaceSearch(query);
  const familyPlaces =
    query === '' ? allFamilyPlaces : createPlaceFilter(allFamilyPlaces)(query);

  if (familyPlaces.length + places.length === 0) {
    return (
      <Card isPadded={false} aria-live="polite">
        <ListRow
          icon={Search}
          tone="neutral"
          title={query === '' || isSearching ? 'Find a city' : 'No place found'}
          subtitle="Type the nearest big city, then move the circle on the map."
        />
      </Card>
    );
  }
  return (
    <ListCard>
      {familyPlaces.map(place => (
        <ListRow
          key={place.id}
          icon={getGeofenceIcon(place.iconId)}
          tone="success"
          title={place.name}
          subtitle={place.description}
          accessory={null}
          onPress={() => onSelect(place)}
        />
      ))}
      {places.map(place => (
        <ListRow
          key={`${place.name} ${place.lat} ${place.lng}`}
          icon={MapPin}
          tone="info"
          title={place.name}
          subtitle={place.description}
          accessory={null}
          onPress={() => onSelect(place)}
        />
      ))}
      {places.length > 0 && (
        <Text
          variant="caption"
          color="textSecondary"
          isCentered
          style={styles.attribution}
        >
          {attribution}
        </Text>
      )}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  attribution: { padding: spacing.md },
});
