import { LOW_BATTERY_PCT } from '@pipit/domain/limits';
import type { Watch } from '@pipit/domain/types/watch';
import BatteryCharging from 'lucide-react-native/icons/battery-charging';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import type { ReactNode } from 'react';
import { formatSpokenBattery } from '../format/battery';
import { Badge } from './Badge';
import type { IconGlyph } from './Icon';

const FULL_BATTERY_PCT = 80;

function getLevelIcon(batteryPct: number): IconGlyph {
  if (batteryPct <= LOW_BATTERY_PCT) {
    return BatteryLow;
  }
  return batteryPct < FULL_BATTERY_PCT ? BatteryMedium : BatteryFull;
}

export function BatteryBadge({ watch }: { watch: Watch }): ReactNode {
  const { batteryPct, isCharging } = watch;
  if (batteryPct === null) {
    return null;
  }
  return (
    <Badge
      icon={isCharging ? BatteryCharging : getLevelIcon(batteryPct)}
      label={`${batteryPct}%`}
      tone={batteryPct <= LOW_BATTERY_PCT ? 'warning' : 'success'}
      accessibilityLabel={formatSpokenBattery(watch)}
    />
  );
}
