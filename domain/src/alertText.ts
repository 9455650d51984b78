import type { Alert, WatchOffReason } from './types/alert';

const WATCH_OFF_PHRASES: Record<WatchOffReason, string> = {
  power_off: 'turned off',
  wrist_removed: 'was taken off',
  report_timeout: 'went offline',
};

/** Returns the headline of an alert, as shown in the app, a push message and an SMS. */
export function formatAlertTitle(
  alert: Pick<Alert, 'type' | 'geofenceName' | 'reason'>,
  nickname: string,
): string {
  const geofenceName = alert.geofenceName ?? 'a saved place';
  switch (alert.type) {
    case 'sos':
      return `${nickname} sent an SOS`;
    case 'fence_enter':
      return `${nickname} arrived at ${geofenceName}`;
    case 'fence_leave':
      return `${nickname} left ${geofenceName}`;
    case 'low_battery':
      return `${nickname}’s battery is low`;
    case 'watch_off':
      return `${nickname}’s watch ${WATCH_OFF_PHRASES[alert.reason ?? 'report_timeout']}`;
    case 'arrival_missed':
      return `${nickname} hasn’t arrived at ${geofenceName}`;
    case 'arrival_unconfirmed':
      return `Can’t confirm ${nickname} is at ${geofenceName}`;
    case 'arrival_late':
      // It also follows arrival_unconfirmed, where the child may have been on time.
      return `${nickname} has now reached ${geofenceName}`;
  }
}
