import type { Watch } from '@pipit/domain/types/watch';

export function formatSpokenBattery({ batteryPct, isCharging }: Watch): string {
  if (batteryPct === null) {
    return 'Battery unknown';
  }
  return `Battery ${batteryPct}%${isCharging ? ', charging' : ''}`;
}
