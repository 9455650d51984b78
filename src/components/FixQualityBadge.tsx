import type { FixSource, LocationFix } from '@pipit/domain/types/fix';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Satellite from 'lucide-react-native/icons/satellite';
import Wifi from 'lucide-react-native/icons/wifi';
import type { ReactNode } from 'react';
import { formatFixQuality } from '../format/position';
import { Badge } from './Badge';
import type { IconGlyph } from './Icon';

const SOURCE_ICONS: Record<FixSource, IconGlyph> = {
  gps: Satellite,
  indoor: Wifi,
  cell: RadioTower,
};

interface FixQualityBadgeProps {
  fix: Pick<LocationFix, 'source' | 'accuracyM'>;
}

export function FixQualityBadge({ fix }: FixQualityBadgeProps): ReactNode {
  return (
    <Badge
      icon={SOURCE_ICONS[fix.source]}
      tone="info"
      label={formatFixQuality(fix)}
    />
  );
}
