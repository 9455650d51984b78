import type { Region } from '@pipit/domain/geo';
import type { Coordinate } from '@pipit/domain/types/common';
import type { LatLng, Region as NativeRegion } from 'react-native-maps';

export function convertToLatLng({ lat, lng }: Coordinate): LatLng {
  return { latitude: lat, longitude: lng };
}

export function convertToCoordinate({
  latitude,
  longitude,
}: LatLng): Coordinate {
  return { lat: latitude, lng: longitude };
}

export function convertToNativeRegion(region: Region): NativeRegion {
  return {
    ...convertToLatLng(region),
    latitudeDelta: region.latDelta,
    longitudeDelta: region.lngDelta,
  };
}
