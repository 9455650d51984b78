import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../contexts/DependenciesContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { MapViewProps } from '../../platform/map';

export interface AccessibleMapProps extends Omit<MapViewProps, 'colorScheme'> {
  /** The spoken equivalent of the map's content. */
  description: string;
}

/** The themed map. It fills its parent. */
export function MapView({
  description,
  ...mapProps
}: AccessibleMapProps): ReactNode {
  const { map } = useAdapters();
  const { colorScheme } = useTheme();
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={StyleSheet.absoluteFill}
    >
      <map.View colorScheme={colorScheme} {...mapProps} />
    </View>
  );
}
