import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { MapPadding } from '../../platform/map';
import { radii, sizes, spacing } from '../../theme/tokens';

/** Returns the edges of MapScreen's map that its header and panel cover. */
export function useMapPadding(): MapPadding {
  const topInset = useSafeAreaInsets().top;
  return useMemo(
    () => ({
      top: topInset + sizes.header,
      right: spacing.screen,
      bottom: radii.sheet + spacing.sm,
      left: spacing.screen,
    }),
    [topInset],
  );
}
