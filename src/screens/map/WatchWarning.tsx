import { LOW_BATTERY_PCT } from '@pipit/domain/limits';
import type { Watch } from '@pipit/domain/types/watch';
import { isFixCoarse } from '@pipit/domain/watchStatus';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import WatchIcon from 'lucide-react-native/icons/watch';
import type { ReactNode } from 'react';
import { Banner } from '../../components/Banner';

/** Shows the most important of the watch's current problems, if it has any. */
export function WatchWarning({ watch }: { watch: Watch }): ReactNode {
  const { isOnWrist, batteryPct, isCharging, latestFix } = watch;
  if (!isOnWrist) {
    return <Banner icon={WatchIcon} title="The watch has been taken off" />;
  }
  if (batteryPct !== null && batteryPct <= LOW_BATTERY_PCT && !isCharging) {
    return <Banner icon={BatteryLow} title="Battery is low. Charge it soon." />;
  }
  if (latestFix && isFixCoarse(latestFix)) {
    return (
      <Banner
        icon={RadioTower}
        tone="info"
        title="Weak signal. This is a rough position."
      />
    );
  }
  return null;
}
