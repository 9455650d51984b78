import { formatAlertTitle } from '@pipit/domain/alertText';

it.each([
  ['sos', null, 'Leo sent an SOS'],
  ['fence_enter', null, 'Leo arrived at School'],
  ['fence_leave', null, 'Leo left School'],
  ['low_battery', null, 'Leo’s battery is low'],
  ['watch_off', 'power_off', 'Leo’s watch turned off'],
  ['watch_off', 'wrist_removed', 'Leo’s watch was taken off'],
  ['watch_off', 'report_timeout', 'Leo’s watch went offline'],
  ['arrival_missed', null, 'Leo hasn’t arrived at School'],
  ['arrival_unconfirmed', null, 'Can’t confirm Leo is at School'],
  ['arrival_late', null, 'Leo has now reached School'],
] as const)(
  'formats type %s with reason %s as "%s"',
  (type, reason, expectedTitle) => {
    expect(
      formatAlertTitle({ type, reason, geofenceName: 'School' }, 'Leo'),
    ).toBe(expectedTitle);
  },
);
